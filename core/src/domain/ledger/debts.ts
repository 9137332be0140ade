import type {Day, Id, Instant, Money} from '../records/fields';
import type {Job} from '../records/records';
import {compareText} from '../values/order';

export interface Due {
  source: 'job' | 'installment';
  /** The job's or the installment's. */
  id: Id;
  dueDate: Day | null;
  /** What is still owed on it. */
  amount: Money;
}

/** A due while it is being worked out. Its amount falls as it is settled. */
export interface Debt extends Due {
  /** Null for a job. */
  planId: Id | null;
  createdAt: Instant;
}

/** Money that was handed back without lowering the bill is owed at once. */
export function dueDateOf({kind, date, dueDate}: Job): Day | null {
  return kind === 'refund' ? date : dueDate;
}

/** Those with no due date come last. */
export function earliestDueFirst(a: Due, b: Due): number {
  if (a.dueDate === null || b.dueDate === null)
    return Number(a.dueDate === null) - Number(b.dueDate === null);
  return compareText(a.dueDate, b.dueDate);
}

/** How money for one installment rolls: to the next ones, and from the last to the first. */
export function onwardsFrom<Item extends {id: Id}>(
  installmentId: Id | null,
  installments: readonly Item[],
): Item[] {
  const start = installments.findIndex(({id}) => id === installmentId);
  if (start < 0) return [];
  return [...installments.slice(start), ...installments.slice(0, start)];
}
