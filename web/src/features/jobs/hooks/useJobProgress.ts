import {
  progressByJob,
  type JobProgress,
} from '@ustapad/core/domain/ledger/jobProgress';
import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import type {Day, Id} from '@ustapad/core/domain/records/fields';
import type {Job} from '@ustapad/core/domain/records/records';
import {useBook, useLedger} from '@ustapad/core/hooks/useBook';

/** Worked out once for all of a customer's rows. A change, or a new day, gives a new ledger. */
const byJob = new WeakMap<Ledger, Map<Id, JobProgress>>();
const GONE: JobProgress = {status: 'paid', open: 0, onPlans: 0};

export function useJobProgress({id, customerId}: Job): JobProgress {
  const today = useBook(book => book.today);
  return jobProgress(id, useLedger(customerId), today);
}

export function jobProgress(
  id: Id,
  ledger: Ledger | null | undefined,
  today: Day,
): JobProgress {
  if (!ledger) return GONE;
  if (!byJob.has(ledger)) byJob.set(ledger, progressByJob(ledger, today));
  return byJob.get(ledger)?.get(id) ?? GONE;
}
