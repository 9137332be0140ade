import * as v from 'valibot';

import {saveOpeningBalances} from '../../data/actions/customers/customers';
import type {Id} from '../../domain/records/fields';
import {useAccount} from '../../hooks/useSession';
import {useSavingForm, type SavingForm} from '../useSavingForm';

export type OpeningBalanceValues = {rows: {customerId: Id; amount: string}[]};

/** What each of these customers owes, copied from the notebook. An empty amount adds nothing. */
export function useOpeningBalancesForm(
  customerIds: readonly Id[],
): SavingForm<OpeningBalanceValues> {
  const {db} = useAccount();
  return useSavingForm({
    defaultValues: {
      rows: customerIds.map(customerId => ({customerId, amount: ''})),
    },
    schema: input =>
      v.object({
        rows: v.array(
          v.object({
            customerId: v.string(),
            amount: input.optional(input.amountOrZero()),
          }),
        ),
      }),
    save: ({rows}) => saveOpeningBalances(db, rows),
  });
}
