import {progressOfPlans} from '../installments/planProgress';
import type {Day, Money} from '../records/fields';
import type {Job} from '../records/records';
import {sumOf} from '../values/money';
import {compareText} from '../values/order';
import {progressByJob, type JobProgress} from './jobProgress';
import {jobShares} from './jobShares';
import type {Ledger} from './ledger';
import {Reading} from './Reading';

/** An opening balance or a refund is no work to bill. */
export function hasBill({kind}: Pick<Job, 'kind'>): boolean {
  return kind === 'work';
}

/** `paid`, `writtenOff` and `left` add up to the job's amount. */
export interface BillFigures {
  paid: Money;
  writtenOff: Money;
  left: Money;
  /** The part of `left` that is owed in installments. */
  onPlans: Money;
  /** What the customer is asked for next. Null once nothing is left. */
  next: {amount: Money; dueDate: Day | null} | null;
}

/** The job's installments that have fallen due, or else its next one. */
function nextInstallments(
  ledger: Ledger,
  job: Job,
  today: Day,
): {amount: Money; dueDate: Day}[] {
  return progressOfPlans(ledger, today)
    .filter(({jobs}) => jobs.some(({id}) => id === job.id))
    .flatMap(({rows}) => rows.filter(row => row.owed > 0))
    .map(({owed, dueDate}) => ({amount: owed, dueDate}))
    .sort((a, b) => compareText(a.dueDate, b.dueDate))
    .filter(({dueDate}, index) => index === 0 || dueDate <= today);
}

export function billFigures(ledger: Ledger, job: Job, today: Day): BillFigures {
  const {open, onPlans} = progressByJob(ledger, today).get(
    job.id,
  ) as JobProgress;
  const writtenOff = sumOf(
    jobShares(new Reading(ledger)).writtenOff.filter(
      share => share.jobId === job.id,
    ),
  );

  function next(): BillFigures['next'] {
    if (open > 0) return {amount: open, dueDate: job.dueDate};
    if (onPlans === 0) return null;
    const installments = nextInstallments(ledger, job, today);
    return {
      // The plan may be for other jobs too.
      amount: Math.min(onPlans, sumOf(installments)),
      dueDate: installments[0]?.dueDate ?? null,
    };
  }

  const left = open + onPlans;
  const paid = job.amount - writtenOff - left;
  return {paid, writtenOff, left, onPlans, next: next()};
}
