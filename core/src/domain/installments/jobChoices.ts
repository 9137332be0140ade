import {progressByJob} from '../ledger/jobProgress';
import type {DueRecords} from '../ledger/readingOrder';
import type {Day, Id, Money} from '../records/fields';
import type {Job} from '../records/records';
import {sumOf} from '../values/money';
import {newestFirst} from '../values/order';

/** A job that a plan can be for. */
export interface JobChoice {
  job: Job;
  /** All that is left on it, in installments or not. */
  amount: Money;
  /** The part of that which is in installments. */
  onPlans: Money;
}

/** The unpaid jobs, and any that are ticked already. Newest first. */
export function jobChoices(
  records: DueRecords,
  today: Day,
  tickedIds: readonly Id[] = [],
): JobChoice[] {
  const progress = progressByJob(records, today);
  const ticked = new Set(tickedIds);
  return records.jobs
    .map(job => {
      const {open = 0, onPlans = 0} = progress.get(job.id) ?? {};
      return {job, amount: open + onPlans, onPlans};
    })
    .filter(({job, amount}) => amount > 0 || ticked.has(job.id))
    .sort((a, b) => newestFirst(a.job, b.job));
}

export function tickedChoices(
  choices: readonly JobChoice[],
  tickedIds: readonly Id[],
): JobChoice[] {
  const ticked = new Set(tickedIds);
  return choices.filter(({job}) => ticked.has(job.id));
}

/** A total that is exactly what is left on one job means that job alone. Any other leaves the ticks. */
export function jobIdsForTotal(
  total: Money,
  choices: readonly JobChoice[],
  tickedIds: Id[],
): Id[] {
  const ticked = tickedChoices(choices, tickedIds);
  if (sumOf(ticked) === total) return tickedIds;
  const match = [...ticked, ...choices].find(({amount}) => amount === total);
  return match ? [match.job.id] : tickedIds;
}
