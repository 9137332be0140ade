import {useTranslation} from 'react-i18next';

import type {Day} from '../../domain/records/fields';
import {addDays, addMonths} from '../../domain/values/days';
import {useBook} from '../../hooks/useBook';

/** The days that a visit is usually booked for. */
export function useQuickDays(): {value: Day; label: string}[] {
  const {t} = useTranslation();
  const today = useBook(book => book.today);
  return [
    {value: addDays(today, 1), label: t('common.tomorrow')},
    ...[1, 2, 4].map(count => ({
      value: addDays(today, 7 * count),
      label: t('visits.in.weeks', {count}),
    })),
    {value: addMonths(today, 6), label: t('visits.in.halfYear')},
    {value: addMonths(today, 12), label: t('visits.in.year')},
  ];
}
