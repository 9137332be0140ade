import * as v from 'valibot';

import {saveRegularJob} from '../../data/actions/visits/regularJobs';
import type {Ledger} from '../../domain/ledger/ledger';
import type {Id} from '../../domain/records/fields';
import {LIMITS} from '../../domain/records/limits';
import {
  REGULAR_JOB_STATUSES,
  REPEAT_UNITS,
  type RegularJob,
} from '../../domain/records/records';
import {openVisitOf} from '../../domain/visits/openVisits';
import {useBook, useLedger} from '../../hooks/useBook';
import {useFormat} from '../../hooks/useFormat';
import {useAccount} from '../../hooks/useSession';
import type {Formatter} from '../../i18n/format';
import {useRecordId, useSavingForm, type SavingForm} from '../useSavingForm';
import {useStoredValues} from '../useStoredValues';

export interface RegularJobTarget {
  customerId: Id;
  regularJobId?: Id;
}

type RegularJobValues = Pick<RegularJob, 'unit' | 'status'> &
  Record<
    'description' | 'price' | 'every' | 'nextDay' | 'time' | 'note',
    string
  >;

const BLANK = {
  description: '',
  price: '',
  every: '4',
  unit: 'weeks',
  time: '',
  note: '',
  status: 'active',
} as const;

function valuesOf(
  job: RegularJob,
  ledger: Ledger | undefined,
  format: Formatter,
): RegularJobValues {
  return {
    description: job.description,
    price: format.amount(job.price),
    every: String(job.every),
    unit: job.unit,
    nextDay: openVisitOf(job, ledger?.closedVisits ?? []).day,
    time: job.time ?? '',
    note: job.note ?? '',
    status: job.status,
  };
}

export function useRegularJobForm({
  customerId,
  regularJobId,
}: RegularJobTarget): SavingForm<RegularJobValues> {
  const {db} = useAccount();
  const format = useFormat();
  const id = useRecordId(regularJobId);
  const today = useBook(book => book.today);
  const saved = useBook(book => book.records.regularJobs.get(id));
  const ledger = useLedger(customerId);
  const stored = saved && valuesOf(saved, ledger, format);
  const defaultValues: RegularJobValues = stored ?? {...BLANK, nextDay: today};

  const saving = useSavingForm({
    defaultValues,
    schema: input =>
      v.object({
        description: input.text(LIMITS.jobDescription),
        price: input.amountOrZero(),
        every: input.wholeNumber(1, LIMITS.repeatEvery),
        unit: v.picklist(REPEAT_UNITS),
        nextDay: input.day(),
        time: input.optional(input.time()),
        note: input.optional(input.text(LIMITS.notes)),
        status: v.picklist(REGULAR_JOB_STATUSES),
      }),
    save: terms => saveRegularJob(db, id, {...terms, customerId}),
  });
  useStoredValues(saving, stored);
  return saving;
}
