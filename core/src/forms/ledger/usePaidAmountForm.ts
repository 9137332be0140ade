import * as v from 'valibot';

import {useFormat} from '../../hooks/useFormat';
import {useSavingForm, type SavingForm} from '../useSavingForm';
import type {DebtorRow} from './useWhoPaidForm';

/** Changes one row's amount on "Who has paid?". Nothing is stored until that list is saved. */
export function usePaidAmountForm(
  row: DebtorRow,
): SavingForm<{amount: string}> {
  const format = useFormat();
  return useSavingForm({
    defaultValues: {amount: format.amount(row.amount)},
    schema: input => v.object({amount: input.amount()}),
    save: async ({amount}) => row.setAmount(amount),
  });
}
