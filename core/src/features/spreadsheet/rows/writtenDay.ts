import {foldText} from '../../../domain/customers/search';
import {isDay, type Day} from '../../../domain/records/fields';
import {withWesternDigits} from '../../../domain/values/digits';
import type {Cell} from '../sheet';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTHS =
  'jan feb mar apr may jun jul aug sep oct nov dec oca sub mar nis may haz tem agu eyl eki kas ara'.split(
    ' ',
  );
/** Three parts, perhaps after a weekday and before a time. */
const DATE =
  /^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? )?(\d{1,4}|[a-z]{3,9})(?:st|nd|rd|th)?([ ./-]) ?(\d{1,2}|[a-z]{3,9})(?:st|nd|rd|th)?,?\2(\d{4}|\d{1,2})(?:,?[ t]\d\d?:.*)?$/;

/** `order` matters only for figures such as 03/04/2027. With points, the day is always first. */
export function writtenDay(cell: Cell, order: DateOrder): Day | null {
  const [, first, mark, second = '', third = ''] =
    DATE.exec(foldText(withWesternDigits(String(cell)))) ?? [];
  if (!first) return null;
  if (/\D/.test(first)) return dayFrom(third, first, second);
  if (/\D/.test(second)) return dayFrom(third, second, first);
  if (mark === ' ') return null;
  if (first.length === 4) return dayFrom(first, second, third);
  return order === 'dayFirst' || mark === '.'
    ? dayFrom(third, second, first)
    : dayFrom(third, first, second);
}

function dayFrom(year: string, month: string, date: string): Day | null {
  const number = Number(month) || (MONTHS.indexOf(month.slice(0, 3)) % 12) + 1;
  const day = [
    year.length === 2 ? `20${year}` : year,
    String(number).padStart(2, '0'),
    date.padStart(2, '0'),
  ].join('-');
  return isDay(day) ? day : null;
}
