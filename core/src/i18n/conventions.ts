import {getWeekStartByRegion} from 'weekstart';

import type {Language} from '../domain/records/records';
import {NUMBER_MARKS, type NumberMarks} from '../domain/values/money';

/** How numbers and dates are written. */
interface Conventions extends NumberMarks {
  /** 1,25,000 rather than 125,000. */
  groupsInLakhs: boolean;
  isMonthFirst: boolean;
  hasTwelveHours: boolean;
  /** 0 is Sunday, 1 Monday. */
  firstWeekday: number;
}

const TURKISH: Conventions = {
  ...NUMBER_MARKS.tr,
  groupsInLakhs: false,
  isMonthFirst: false,
  hasTwelveHours: false,
  firstWeekday: 1,
};

/** `Intl` cannot say: it writes American dates for every country that has no English locale. */
const MONTH_FIRST = ['AS', 'CA', 'GU', 'MH', 'MP', 'PH', 'PR', 'US', 'VI'];

/** English follows the country. It is read off samples, since Hermes on iOS has no `formatToParts`. */
export function conventionsOf(
  language: Language,
  country: string,
): Conventions {
  if (language === 'tr') return TURKISH;
  const locale = /^[A-Z]{2}$/.test(country) ? `en-${country}` : 'en';
  const number = new Intl.NumberFormat(locale).format(1_234_567.5);
  const marks = number.match(/\D/g) ?? [];
  const hour = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
    timeZone: 'UTC',
  }).format(Date.UTC(2000, 0, 1, 13));
  return {
    decimal: marks.at(-1) === ',' ? ',' : '.',
    thousands: marks[0] ?? ',',
    groupsInLakhs: number.startsWith('12'),
    isMonthFirst: MONTH_FIRST.includes(country),
    hasTwelveHours: !hour.includes('13'),
    firstWeekday: getWeekStartByRegion(country),
  };
}
