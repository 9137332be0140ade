import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {Book} from '../../domain/ledger/book';
import type {Day} from '../../domain/records/fields';
import {dayList, dayTotals, isOnTodaysList} from '../../domain/visits/dayList';
import {describeDay} from '../../i18n/stopText';
import {useFormat} from '../useFormat';

/** The line that leads to a day's list. Null when the list is empty. */
export function useDayLine(book: Book, day: Day): string | null {
  const {t} = useTranslation();
  const format = useFormat();
  const totals = useMemo(() => dayTotals(dayList(book, day)), [book, day]);
  if (!useIsTodayRead(book)) return t('common.loading');
  return totals.visits > 0
    ? describeDay(totals, day, book.today, t, format)
    : null;
}

function useIsTodayRead({isWhole, standings, ledgers, today}: Book): boolean {
  const awaited = useMemo(
    () =>
      isWhole
        ? []
        : [...standings.values()].filter(one => isOnTodaysList(one, today)),
    [isWhole, standings, today],
  );
  return awaited.every(({customer}) => ledgers.has(customer.id));
}
