import {useEffect, useState} from 'react';
import * as v from 'valibot';

import {saveJob} from '../data/actions/entries';
import type {Book} from '../domain/book';
import {addDays} from '../domain/days';
import {isDay, type Id, type Money} from '../domain/fields';
import {LIMITS} from '../domain/limits';
import {isLive, type Job} from '../domain/records';
import {useBook, useLedger} from '../hooks/useBook';
import {useAccount} from '../hooks/useSession';
import {formatterFor} from '../i18n/format';
import {translatorFor} from '../i18n/i18n';
import {useRecordId, useSavingForm, type SavingForm} from './useSavingForm';
import {useTypedAmount} from './useTypedAmount';

/** The due date's quick choices, in days from the job's date. */
export const QUICK_TERMS = [0, 7, 15, 30] as const;

export type JobValues = {
  amount: string;
  description: string;
  date: string;
  /** Empty for no due date. */
  dueDate: string;
  notes: string;
  photoKeys: string[];
};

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
  const {book} = useAccount();
  const jobId = useRecordId(target.jobId);
  const saved = useBook(state => state.records.jobs.get(jobId));
  const kind = saved?.kind ?? target.kind ?? 'work';
  const termDays = useBook(state =>
    saved || kind !== 'work' ? null : state.settings.paymentTermDays,
  );
  const [defaultValues] = useState(() =>
    saved
      ? valuesOf(saved, book.state.getState())
      : newValues(customerId, kind, termDays, book.state.getState()),
  );

  const savingForm = useSavingForm({
    defaultValues,
    schema: input =>
      v.object({
        amount: kind === 'work' ? input.amountOrZero() : input.amount(),
        description: input.text(LIMITS.jobDescription),
        date: input.day(),
        dueDate: input.optional(input.day()),
        notes: input.optional(input.text(LIMITS.notes)),
        photoKeys: v.array(v.string()),
      }),
    save: fields => saveJob(book, jobId, {...fields, customerId, kind}),
  });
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

function valuesOf(job: Job, {settings}: Book): JobValues {
  return {
    amount: formatterFor(settings.language, settings.currency).amount(
      job.amount,
    ),
    description: job.description,
    date: job.date,
    dueDate: job.dueDate ?? '',
    notes: job.notes ?? '',
    photoKeys: job.photoKeys,
  };
}

function newValues(
  customerId: Id,
  kind: Job['kind'],
  termDays: number | null,
  {settings, today, ledgers}: Book,
): JobValues {
  const credit = -(ledgers.get(customerId)?.balance ?? 0);
  return {
    amount:
      kind === 'refund' && credit > 0
        ? formatterFor(settings.language, settings.currency).amount(credit)
        : '',
    description:
      kind === 'work'
        ? ''
        : translatorFor(settings.language)(`terms.jobKind.${kind}`),
    date: today,
    dueDate: termDays === null ? '' : addDays(today, termDays),
    notes: '',
    photoKeys: [],
  };
}
