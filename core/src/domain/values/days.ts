import type {Day, Instant} from '../records/fields';

/** A time on the device's clock, `HH:mm`. */
export type Time = string;

// Days are counted in UTC, where each is as long as the next.
const DAY_MS = 24 * 60 * 60 * 1000;

function twoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

function utcDay(milliseconds: number): Day {
  return new Date(milliseconds).toISOString().slice(0, 10);
}

/** The device's local day at that moment. */
export function dayOf(moment: Date | number | Instant): Day {
  const date = new Date(moment);
  const month = twoDigits(date.getMonth() + 1);
  return `${date.getFullYear()}-${month}-${twoDigits(date.getDate())}`;
}

export function timeOf(instant: Instant): Time {
  const date = new Date(instant);
  return `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}

/** The device's offsets from UTC in a January and a July, which differ when its time zone does. */
export function timeZoneOffsets(): string {
  return [0, 6].map(month => new Date(2027, month).getTimezoneOffset()).join();
}

/** `month` counts from 0, as in `Date`. */
export function partsOf(day: Day): {year: number; month: number; date: number} {
  return {
    year: Number(day.slice(0, 4)),
    month: Number(day.slice(5, 7)) - 1,
    date: Number(day.slice(8)),
  };
}

/** The moment when the device's clock shows that day and time. */
export function instantAt(day: Day, time: Time): Instant {
  const {year, month, date} = partsOf(day);
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(year, month, date, hours, minutes).toISOString();
}

export function addDays(day: Day, count: number): Day {
  return utcDay(Date.parse(day) + count * DAY_MS);
}

/** Keeps the day of the month, or takes the last day of a shorter month. */
export function addMonths(day: Day, count: number): Day {
  const {year, month, date} = partsOf(day);
  const sameDate = Date.UTC(year, month + count, date);
  const lastDate = Date.UTC(year, month + count + 1, 0);
  return utcDay(Math.min(sameDate, lastDate));
}

/** Negative when `to` is the earlier day. */
export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** From the month of one day to that of the other, whatever their dates. */
export function monthsBetween(from: Day, to: Day): number {
  const [first, last] = [partsOf(from), partsOf(to)];
  return (last.year - first.year) * 12 + last.month - first.month;
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay();
}
