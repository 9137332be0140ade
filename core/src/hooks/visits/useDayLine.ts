import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {Book} from '../../domain/ledger/book';
import type {Day} from '../../domain/records/fields';
import {dayList, dayTotals} from '../../domain/visits/dayList';
import {describeDay} from '../../i18n/stopText';
import {useFormat} from '../useFormat';

/** The line that leads to a day's list. Null when the list is empty. */
export function useDayLine(book: Book, day: Day): string | null {
  const {t} = useTranslation();
  const format = useFormat();
  const totals = useMemo(() => dayTotals(dayList(book, day)), [book, day]);
  return totals.visits > 0
    ? describeDay(totals, day, book.today, t, format)
    : null;
}
