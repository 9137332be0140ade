import {useEffect, useState} from 'react';

import {saveJob} from '../../data/actions/ledger/entries';
import {isDay, type Id, type Money} from '../../domain/records/fields';
import {isLive, type Job} from '../../domain/records/records';
import {addDays} from '../../domain/values/days';
import {useBook, useLedger} from '../../hooks/useBook';
import {useFormat} from '../../hooks/useFormat';
import {useAccount} from '../../hooks/useSession';
import {useRecordId, useSavingForm, type SavingForm} from '../useSavingForm';
import {useStoredValues} from '../useStoredValues';
import {useTypedAmount} from '../useTypedAmount';
import {jobSchema, newValues, valuesOf, type JobValues} from './jobValues';

/** The due date's quick choices, in days from the job's date. */
export const QUICK_TERMS = [0, 7, 15, 30] as const;

export interface JobFormTarget {
  customerId: Id;
  jobId?: Id;
  /** For a new job. */
  kind?: Job['kind'];
}

export interface JobForm extends SavingForm<JobValues> {
  jobId: Id;
  kind: Job['kind'];
  /** The customer's balance if the form were saved now. */
  balanceAfter: Money;
}

export function useJobForm({customerId, ...target}: JobFormTarget): JobForm {
  const {db} = useAccount();
  const format = useFormat();
  const jobId = useRecordId(target.jobId);
  const saved = useBook(state => state.records.jobs.get(jobId));
  const kind = saved?.kind ?? target.kind ?? 'work';
  const termDays = useBook(state =>
    saved || kind !== 'work' ? null : state.settings.paymentTermDays,
  );
  const [defaultValues] = useState(() =>
    saved
      ? valuesOf(saved, format)
      : newValues(customerId, kind, termDays, db.state.getState()),
  );

  const savingForm = useSavingForm({
    defaultValues,
    schema: input => jobSchema(input, kind, db.state.getState().today),
    save: fields => saveJob(db, jobId, {...fields, customerId, kind}),
  });
  useStoredValues(savingForm, saved && valuesOf(saved, format));
  useDueDateFollowingDate(savingForm, termDays);

  const balance = useLedger(customerId)?.balance ?? 0;
  const counted = saved && isLive(saved) ? saved.amount : 0;
  return {
    ...savingForm,
    jobId,
    kind,
    balanceAfter: balance - counted + useTypedAmount(savingForm, 'amount'),
  };
}

/** The default payment term counts from the job's date, until the user picks a due date. */
function useDueDateFollowingDate(
  {form}: SavingForm<JobValues>,
  termDays: number | null,
): void {
  useEffect(() => {
    if (termDays === null) return undefined;
    let previousDate = form.getValues('date');
    return form.subscribe({
      name: 'date',
      formState: {values: true},
      callback: ({values: {date, dueDate}}) => {
        if (!isDay(date) || date === previousDate) return;
        const isDefault =
          isDay(previousDate) && dueDate === addDays(previousDate, termDays);
        previousDate = date;
        if (isDefault) form.setValue('dueDate', addDays(date, termDays));
      },
    });
  }, [form, termDays]);
}
