import {enUS} from 'date-fns/locale/en-US';
import {tr} from 'date-fns/locale/tr';

import type {Day, Instant} from '../domain/records/fields';
import type {Language} from '../domain/records/records';
import {dayOf, partsOf, timeOf, weekdayOf} from '../domain/values/days';
import {conventionsOf} from './conventions';

interface DateNames {
  monthNames: string[];
  shortMonthNames: string[];
  /** Starting with Sunday. */
  weekdayNames: string[];
  shortWeekdayNames: string[];
}

export interface DateFormatter extends DateNames {
  /** 0 is Sunday, 1 Monday. */
  firstWeekday: number;
  hasTwelveHours: boolean;
  /** 10 Mar 2027, or Mar 10, 2027 */
  day: (day: Day) => string;
  /** Wednesday, 10 March 2027 */
  longDay: (day: Day) => string;
  /** March 2027, from any of its days. */
  month: (day: Day) => string;
  /** Such as "Mar". */
  shortMonth: (day: Day) => string;
  /** 2:30 PM, or 14:30 */
  time: (instant: Instant) => string;
  dateTime: (instant: Instant) => string;
}

const LOCALES = {en: enUS, tr};
const MONTHS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11] as const;
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;

function dateNames(language: Language): DateNames {
  const {localize} = LOCALES[language];
  const wide = {width: 'wide'} as const;
  const short = {width: 'abbreviated'} as const;
  return {
    monthNames: MONTHS.map(month => localize.month(month, wide)),
    shortMonthNames: MONTHS.map(month => localize.month(month, short)),
    weekdayNames: WEEKDAYS.map(weekday => localize.day(weekday, wide)),
    shortWeekdayNames: WEEKDAYS.map(weekday => localize.day(weekday, short)),
  };
}

function twelveHourTime(instant: Instant): string {
  const time = timeOf(instant);
  const hours = Number(time.slice(0, 2));
  return `${hours % 12 || 12}${time.slice(2)} ${hours < 12 ? 'AM' : 'PM'}`;
}

export function dateFormatter(
  language: Language,
  country: string,
): DateFormatter {
  const names = dateNames(language);
  const {isMonthFirst, hasTwelveHours, firstWeekday} = conventionsOf(
    language,
    country,
  );
  const time = hasTwelveHours ? twelveHourTime : timeOf;

  function spell(day: Day, monthNames: string[]): string {
    const {year, month, date} = partsOf(day);
    return isMonthFirst
      ? `${monthNames[month]} ${date}, ${year}`
      : `${date} ${monthNames[month]} ${year}`;
  }

  return {
    ...names,
    firstWeekday,
    hasTwelveHours,
    day: day => spell(day, names.shortMonthNames),
    longDay: day => {
      const date = spell(day, names.monthNames);
      const weekday = names.weekdayNames[weekdayOf(day)];
      return language === 'tr' ? `${date} ${weekday}` : `${weekday}, ${date}`;
    },
    month: day =>
      `${names.monthNames[partsOf(day).month]} ${partsOf(day).year}`,
    shortMonth: day => names.shortMonthNames[partsOf(day).month] ?? '',
    time,
    dateTime: instant =>
      `${spell(dayOf(instant), names.shortMonthNames)}, ${time(instant)}`,
  };
}
