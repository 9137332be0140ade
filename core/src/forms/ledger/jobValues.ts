import * as v from 'valibot';

import type {JobFields} from '../../data/actions/ledger/entries';
import type {Book} from '../../domain/ledger/book';
import type {Day, Id} from '../../domain/records/fields';
import {LIMITS} from '../../domain/records/limits';
import type {Job} from '../../domain/records/records';
import {addDays} from '../../domain/values/days';
import {formatterFor, type Formatter} from '../../i18n/format';
import {translatorFor} from '../../i18n/i18n';
import type {Inputs} from '../inputs';

export type JobValues = {
  amount: string;
  description: string;
  date: string;
  /** Empty for no due date. */
  dueDate: string;
  notes: string;
  photoKeys: string[];
};

export function jobSchema(
  input: Inputs,
  kind: Job['kind'],
  today: Day,
): v.GenericSchema<JobValues, Omit<JobFields, 'customerId' | 'kind'>> {
  return v.pipe(
    v.object({
      amount: kind === 'work' ? input.amountOrZero() : input.amount(),
      description: input.text(LIMITS.jobDescription),
      date: input.day(),
      dueDate: input.optional(input.day()),
      notes: input.optional(input.text(LIMITS.notes)),
      photoKeys: v.array(v.string()),
    }),
    // An old debt may be entered under today's date, but work to come cannot be due before it is done.
    v.forward(
      v.check(
        ({date, dueDate}) =>
          date <= today || dueDate === null || dueDate >= date,
        input.t('validation.dueBeforeJob'),
      ),
      ['dueDate'],
    ),
  );
}

export function valuesOf(job: Job, format: Formatter): JobValues {
  return {
    amount: format.amount(job.amount),
    description: job.description,
    date: job.date,
    dueDate: job.dueDate ?? '',
    notes: job.notes ?? '',
    photoKeys: job.photoKeys,
  };
}

export function newValues(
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
