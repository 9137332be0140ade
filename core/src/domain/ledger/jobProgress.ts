import type {Day, Id, Money} from '../records/fields';
import type {Job} from '../records/records';
import {dueDateOf} from './debts';
import {isLate} from './dues';
import {jobShares, type Share} from './jobShares';
import {Reading} from './Reading';
import type {DueRecords} from './readingOrder';

export interface JobProgress {
  /** `inPlan`: all that is left of it is owed in installments. */
  status:
    | 'open'
    | 'overdue'
    | 'inPlan'
    | 'paid'
    | 'partlyWrittenOff'
    | 'writtenOff'
    | 'refund';
  /** What is owed by the job's own due date. */
  open: Money;
  /** What is owed for it in installments. */
  onPlans: Money;
}

function totalsByJob(shares: readonly Share[]): Map<Id, Money> {
  const totals = new Map<Id, Money>();
  for (const {jobId, amount} of shares)
    totals.set(jobId, (totals.get(jobId) ?? 0) + amount);
  return totals;
}

function settledAs(job: Job, writtenOff: Money): JobProgress['status'] {
  if (job.kind === 'refund') return 'refund';
  if (writtenOff === 0) return 'paid';
  return writtenOff < job.amount ? 'partlyWrittenOff' : 'writtenOff';
}

/** By job id, for every job of the customer. Work it out once for a list. */
export function progressByJob(
  records: DueRecords,
  today: Day,
): Map<Id, JobProgress> {
  const reading = new Reading(records);
  const shares = jobShares(reading);
  const planned = totalsByJob([...shares.onPlans.values()].flat());
  const writtenOff = totalsByJob(shares.writtenOff);

  function statusOf(
    job: Job,
    open: Money,
    onPlans: Money,
  ): JobProgress['status'] {
    if (open > 0)
      return isLate({dueDate: dueDateOf(job)}, today) ? 'overdue' : 'open';
    return onPlans > 0 ? 'inPlan' : settledAs(job, writtenOff.get(job.id) ?? 0);
  }

  return new Map(
    records.jobs.map(job => {
      const open = reading.debts.get(job.id)?.amount ?? 0;
      const onPlans = planned.get(job.id) ?? 0;
      return [job.id, {status: statusOf(job, open, onPlans), open, onPlans}];
    }),
  );
}
