import {useMemo} from 'react';

import {periodOf, type PeriodChoice} from '../domain/values/periodChoice';
import type {Period} from '../domain/values/periods';
import {useBook} from './useBook';
import {useFormat} from './useFormat';

/** The days that a choice stands for today. Null stands for all time. */
export function usePeriod(choice: PeriodChoice): Period | null {
  const today = useBook(book => book.today);
  const {firstWeekday} = useFormat();
  return useMemo(
    () => periodOf(choice, today, firstWeekday),
    [choice, today, firstWeekday],
  );
}
