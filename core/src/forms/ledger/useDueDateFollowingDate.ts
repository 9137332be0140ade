import {useEffect} from 'react';

import {isDay} from '../../domain/records/fields';
import {addDays, daysBetween} from '../../domain/values/days';
import {useBook} from '../../hooks/useBook';
import type {SavingForm} from '../useSavingForm';
import {QUICK_TERMS, type JobValues} from './jobValues';

/** A due date that is a term, such as "7 days", moves with the job's date. Any other stays. */
export function useDueDateFollowingDate({form}: SavingForm<JobValues>): void {
  const usualTerm = useBook(book => book.settings.paymentTermDays);

  useEffect(() => {
    function termOf({date, dueDate}: JobValues): number | null {
      if (!isDay(date) || !isDay(dueDate)) return null;
      const days = daysBetween(date, dueDate);
      return [...QUICK_TERMS, usualTerm].includes(days) ? days : null;
    }

    let term = termOf(form.getValues());
    return form.subscribe({
      name: ['date', 'dueDate'],
      formState: {values: true},
      callback: ({name, values}) => {
        if (name !== 'date') term = termOf(values);
        else if (term !== null && isDay(values.date))
          form.setValue('dueDate', addDays(values.date, term), {
            shouldDirty: true,
          });
      },
    });
  }, [form, usualTerm]);
}
