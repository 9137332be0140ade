import {useEffect, useRef, useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';

import {createPlan} from '../../data/actions/installments/plans';
import {
  jobChoices,
  jobIdsForTotal,
  tickedChoices,
  type JobChoice,
} from '../../domain/installments/jobChoices';
import {
  buildSchedule,
  type ScheduleRow,
} from '../../domain/installments/schedule';
import type {Id} from '../../domain/records/fields';
import {sumOf} from '../../domain/values/money';
import {useFormat} from '../../hooks/useFormat';
import {useBook} from '../../hooks/useBook';
import {useAccount} from '../../hooks/useSession';
import {newPlanWarnings} from '../../i18n/planWarnings';
import {Inputs} from '../Inputs';
import {amountText} from '../ledger/paymentValues';
import {useRecordId, useSavingForm, type SavingForm} from '../useSavingForm';
import {useTypedAmount} from '../useTypedAmount';
import {
  newPlanValues,
  planSchema,
  type PlanFormTarget,
  type PlanValues,
} from './planValues';
import {useJobTicks, type JobTicks} from './useJobTicks';

export interface PlanForm extends SavingForm<PlanValues> {
  jobs: JobTicks;
  /** What saving will do that the user may not expect. */
  warnings: string[];
  /** Empty until every field can be read. */
  preview: ScheduleRow[];
}

export function usePlanForm(target: PlanFormTarget): PlanForm {
  const {db} = useAccount();
  const {t} = useTranslation();
  const format = useFormat();
  const planId = useRecordId(undefined);
  // Read once, so that the saved plan does not change the form while it closes.
  const [{choices, defaultValues}] = useState(() => {
    const {ledgers, today} = db.state.getState();
    const ledger = ledgers.get(target.customerId);
    const unpaid = ledger ? jobChoices(ledger, today) : [];
    return {
      choices: unpaid,
      defaultValues: newPlanValues(target, unpaid, today, format),
    };
  });

  const savingForm = useSavingForm({
    defaultValues,
    schema: input => planSchema(input, choices),
    save: plan => createPlan(db, planId, target.customerId, plan),
  });

  const values = useWatch({control: savingForm.form.control});
  const typed = v.safeParse(
    planSchema(new Inputs(useBook(book => book.settings)), choices),
    values,
  );
  const total = useTypedAmount(savingForm, 'total');
  return {
    ...savingForm,
    jobs: useTicksAndTotal(savingForm, choices),
    warnings: newPlanWarnings(
      {total, jobIds: values.jobIds ?? []},
      choices,
      t,
      format,
    ),
    preview: typed.success
      ? buildSchedule(typed.output, {isRounded: values.isRounded})
      : [],
  };
}

/** The total follows the ticks, and the ticks follow a total that is what is left on one job. */
function useTicksAndTotal(
  savingForm: SavingForm<PlanValues>,
  choices: readonly JobChoice[],
): JobTicks {
  const {form} = savingForm;
  const format = useFormat();
  const total = useTypedAmount(savingForm, 'total');
  const {field, fieldState, formState} = useController({
    control: form.control,
    name: 'jobIds',
  });
  // Kept, so that typing 1500 does not lose them on the way past a job of 150.
  const usersTicks = useRef(field.value);
  const shouldValidate = formState.isSubmitted;

  useEffect(() => {
    form.setValue(
      'jobIds',
      jobIdsForTotal(total, choices, usersTicks.current),
      {shouldValidate},
    );
  }, [form, total, choices, shouldValidate]);

  function onChange(jobIds: Id[]): void {
    usersTicks.current = jobIds;
    field.onChange(jobIds);
    form.setValue(
      'total',
      amountText(sumOf(tickedChoices(choices, jobIds)), format),
      {shouldValidate},
    );
  }

  return useJobTicks(choices, {
    value: field.value,
    error: fieldState.error?.message,
    onChange,
  });
}
