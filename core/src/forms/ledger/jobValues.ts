import * as v from 'valibot';

import type {JobFields} from '../../data/actions/ledger/entries';
import type {Book} from '../../domain/ledger/book';
import {lastMethodOf} from '../../domain/ledger/habits';
import type {Ledger} from '../../domain/ledger/ledger';
import {overpaid, refundable} from '../../domain/ledger/refunds';
import type {Day, Id, Money} from '../../domain/records/fields';
import {LIMITS} from '../../domain/records/limits';
import {
  PAYMENT_METHODS,
  type Job,
  type PaymentMethod,
} from '../../domain/records/records';
import {dueDateByTerm} from '../../domain/settings/paymentTerm';
import {formatterFor, type Formatter} from '../../i18n/format';
import {translatorFor, type Translate} from '../../i18n/i18n';
import {jobTitle} from '../../i18n/jobTitle';
import type {Inputs} from '../Inputs';
import type {KeptValues} from './keptValues';
import {linesSchema, valuesOfLines, type LineValues} from './lineValues';

/** The due date's quick choices, in days from the job's date. */
export const QUICK_TERMS = [0, 7, 15, 30] as const;

export const PAID_NOW_CHOICES = ['no', 'full', 'part'] as const;

export type JobValues = {
  amount: string;
  description: string;
  lines: LineValues[];
  date: string;
  /** Empty for no due date. */
  dueDate: string;
  notes: string;
  photoKeys: string[];
  /** These three are for a new job's payment. The amount counts only for a part. */
  paidNow: (typeof PAID_NOW_CHOICES)[number];
  paidAmount: string;
  method: PaymentMethod;
  /** Empty unless a new job is to become a regular one. */
  repeat: string;
};

interface JobContext {
  kind: Job['kind'];
  saved: Job | undefined;
  ledger: Ledger | undefined;
  today: Day;
  format: Formatter;
  isPaidInPart: boolean;
}

/** An amount that is saved already passes, so that the rest can be corrected. */
function refundAmount(
  input: Inputs,
  {saved, ledger, format}: JobContext,
): v.GenericSchema<string, Money> {
  const jobs = ledger?.jobs.filter(job => job.id !== saved?.id) ?? [];
  const most = refundable({jobs, payments: ledger?.payments ?? []});
  return v.pipe(
    input.amount(),
    v.check(
      amount => amount <= most || amount === saved?.amount,
      most > 0
        ? input.t('validation.refundAbovePaid', {max: format.money(most)})
        : input.t('validation.nothingToRefund'),
    ),
  );
}

export function jobSchema(
  input: Inputs,
  context: JobContext,
): v.GenericSchema<JobValues, Omit<JobFields, 'customerId' | 'kind'>> {
  const {kind, saved, today, isPaidInPart} = context;
  const amount = kind === 'work' ? input.amountOrZero() : input.amount();
  return v.pipe(
    v.object({
      amount: kind === 'refund' ? refundAmount(input, context) : amount,
      description: input.text(LIMITS.jobDescription),
      lines: linesSchema(input, context.format),
      date: kind === 'refund' ? input.pastDay(today, saved?.date) : input.day(),
      dueDate: input.optional(input.day()),
      notes: input.optional(input.text(LIMITS.notes)),
      photoKeys: v.array(v.string()),
      paidNow: v.picklist(PAID_NOW_CHOICES),
      paidAmount: isPaidInPart ? input.amount() : v.string(),
      method: v.picklist(PAYMENT_METHODS),
      repeat: v.string(),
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

export function valuesOf(job: Job, t: Translate, format: Formatter): JobValues {
  return {
    amount: format.amount(job.amount),
    description: jobTitle(job, t),
    lines: valuesOfLines(job.lines, format),
    date: job.date,
    dueDate: job.dueDate ?? '',
    notes: job.notes ?? '',
    photoKeys: job.photoKeys,
    repeat: '',
    paidNow: 'no',
    paidAmount: '',
    method: 'cash',
  };
}

export function newValues(
  customerId: Id,
  kind: Job['kind'],
  {settings, today, ledgers}: Book,
  kept?: KeptValues,
): JobValues {
  const date = kept?.date ?? today;
  const ledger = ledgers.get(customerId);
  const credit = ledger ? overpaid(ledger) : 0;
  const termDays = kind === 'refund' ? null : settings.paymentTermDays;
  return {
    amount:
      kind === 'refund' && credit > 0
        ? formatterFor(settings).amount(credit)
        : '',
    description:
      kind === 'work'
        ? ''
        : translatorFor(settings.language)(`terms.jobKind.${kind}`),
    lines: [],
    date,
    dueDate: dueDateByTerm(date, termDays) ?? '',
    notes: '',
    photoKeys: [],
    repeat: '',
    paidNow: 'no',
    paidAmount: '',
    method: kept?.method ?? lastMethodOf(ledger),
  };
}
