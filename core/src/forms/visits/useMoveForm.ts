import * as v from 'valibot';

import type {Day} from '../../domain/records/fields';
import {addDays} from '../../domain/values/days';
import {useBook} from '../../hooks/useBook';
import {useSavingForm, type SavingForm} from '../useSavingForm';

/** Asks which day the visits of `from` go to. It offers the day after, or today for those of a past day. */
export function useMoveForm(
  from: Day,
  move: (to: Day) => Promise<void>,
): SavingForm<{day: string}> {
  const today = useBook(book => book.today);
  return useSavingForm({
    defaultValues: {day: from < today ? today : addDays(from, 1)},
    schema: input =>
      v.object({
        day: v.pipe(
          input.day(),
          v.minValue(today, input.t('dayList.move.past')),
        ),
      }),
    save: ({day}) => move(day),
  });
}
