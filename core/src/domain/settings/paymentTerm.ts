import type {Book} from '../ledger/book';
import type {Day} from '../records/fields';
import type {Job} from '../records/records';
import {addDays} from '../values/days';

export const USUAL_TERM_DAYS = 30;

export function dueDateByTerm(date: Day, termDays: number | null): Day | null {
  return termDays === null ? null : addDays(date, termDays);
}

function isUndated({dueDate}: {dueDate: Day | null}): boolean {
  return dueDate === null;
}

export function countUndatedDebts({ledgers}: Book): number {
  let count = 0;
  for (const {dues} of ledgers.values()) count += dues.filter(isUndated).length;
  return count;
}

/**
 * The jobs to date so that no open debt is left undated. A debtor's paid jobs
 * are among them: money goes to dated debts first, so it would leave those.
 */
export function jobsToDate({ledgers}: Book): Job[] {
  return [...ledgers.values()]
    .filter(({dues}) => dues.some(isUndated))
    .flatMap(({jobs}) =>
      jobs.filter(job => isUndated(job) && job.kind !== 'refund'),
    );
}
