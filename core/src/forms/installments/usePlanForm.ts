import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import * as v from 'valibot';

import {createPlan} from '../../data/actions/installments/plans';
import {
  buildSchedule,
  type PlanTerms,
  type ScheduleRow,
} from '../../domain/installments/schedule';
import type {Id, Money} from '../../domain/records/fields';
import {LIMITS} from '../../domain/records/limits';
import {FREQUENCIES, type Frequency} from '../../domain/records/records';
import {addMonths} from '../../domain/values/days';
import {useBook, useLedger} from '../../hooks/useBook';
import {useFormat} from '../../hooks/useFormat';
import {useAccount, useLanguage} from '../../hooks/useSession';
import {Inputs} from '../inputs';
import {amountText} from '../ledger/paymentValues';
import {useRecordId, useSavingForm, type SavingForm} from '../useSavingForm';
import {useTypedAmount} from '../useTypedAmount';

export type PlanValues = {
  total: string;
  count: string;
  frequency: Frequency;
  firstDue: string;
};

export interface PlanForm extends SavingForm<PlanValues> {
  /** Empty until every field can be read. */
  preview: ScheduleRow[];
  balance: Money;
  exceedsBalance: boolean;
}

export function usePlanForm(customerId: Id): PlanForm {
  const {db} = useAccount();
  const format = useFormat();
  const today = useBook(state => state.today);
  const ledger = useLedger(customerId);
  const balance = ledger?.balance ?? 0;
  const planId = useRecordId(undefined);
  const [defaultValues] = useState<PlanValues>({
    total: amountText(balance, format),
    count: '3',
    frequency: 'monthly',
    firstDue: addMonths(today, 1),
  });

  const savingForm = useSavingForm({
    defaultValues,
    schema: planSchema,
    save: terms => createPlan(db, planId, customerId, terms),
  });

  const typed = v.safeParse(
    planSchema(new Inputs(useLanguage())),
    useWatch({control: savingForm.form.control}),
  );
  return {
    ...savingForm,
    preview: typed.success ? buildSchedule(typed.output) : [],
    balance,
    exceedsBalance: useTypedAmount(savingForm, 'total') > Math.max(balance, 0),
  };
}

function planSchema(input: Inputs): v.GenericSchema<PlanValues, PlanTerms> {
  return v.pipe(
    v.object({
      total: input.amount(),
      count: input.wholeNumber(LIMITS.minInstallments, LIMITS.maxInstallments),
      frequency: v.picklist(FREQUENCIES),
      firstDue: input.day(),
    }),
    v.forward(
      v.check(
        ({total, count}) => total >= count,
        input.t('validation.totalTooSmall'),
      ),
      ['total'],
    ),
  );
}
