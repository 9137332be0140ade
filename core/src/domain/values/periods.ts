import type {Day, Instant} from '../records/fields';
import {addDays, addMonths, daysBetween, instantAt, weekdayOf} from './days';

/** Both ends are included. */
export interface Period {
  from: Day;
  to: Day;
}

export const PERIOD_PRESETS = [
  'today',
  'thisWeek',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

/** A null period means all time. */
export function isWithin(day: Day, period: Period | null): boolean {
  return period === null || (day >= period.from && day <= period.to);
}

export function monthOf(day: Day): Period {
  const from = `${day.slice(0, 7)}-01`;
  return {from, to: addDays(addMonths(from, 1), -1)};
}

function yearOf(day: Day): Period {
  const year = day.slice(0, 4);
  return {from: `${year}-01-01`, to: `${year}-12-31`};
}

export function weekOf(day: Day, firstWeekday: number): Period {
  const from = addDays(day, -((weekdayOf(day) - firstWeekday + 7) % 7));
  return {from, to: addDays(from, 6)};
}

export function daysIn({from, to}: Period): Day[] {
  return Array.from({length: daysBetween(from, to) + 1}, (_, index) =>
    addDays(from, index),
  );
}

/** `firstWeekday` is 0 where the week starts on Sunday. */
export function presetPeriod(
  preset: PeriodPreset,
  today: Day,
  firstWeekday: number,
): Period {
  switch (preset) {
    case 'today':
      return {from: today, to: today};
    case 'thisWeek':
      return weekOf(today, firstWeekday);
    case 'thisMonth':
      return monthOf(today);
    case 'lastMonth':
      return monthOf(addMonths(today, -1));
    case 'thisYear':
      return yearOf(today);
    case 'lastYear':
      return yearOf(addMonths(today, -12));
  }
}

/** The local midnights around a period. `end` is the first moment after it. */
export function boundsOf(period: Period): {start: Instant; end: Instant} {
  return {
    start: instantAt(period.from, '00:00'),
    end: instantAt(addDays(period.to, 1), '00:00'),
  };
}
