import type {Day} from '../records/fields';
import type {Job} from '../records/records';
import {earliestDueFirst, type Due} from './debts';
import {Reading} from './Reading';
import type {DueRecords} from './readingOrder';

/** What a customer still owes, and by when. It adds up to their debt. */
export function openDues(records: DueRecords): Due[] {
  return [...new Reading(records).debts.values()]
    .filter(debt => debt.amount > 0)
    .sort(earliestDueFirst)
    .map(({source, id, dueDate, amount}) => ({source, id, dueDate, amount}));
}

/** Null while an installment is unpaid: a plan can stand for jobs of any age. */
export function oldestUnpaidDay(
  dues: readonly Due[],
  jobs: readonly Job[],
): Day | null {
  if (dues.length === 0 || dues.some(due => due.source === 'installment'))
    return null;
  const unpaidIds = new Set(dues.map(due => due.id));
  let oldest: Day | null = null;
  for (const {id, date} of jobs) {
    if (unpaidIds.has(id) && (oldest === null || date < oldest)) oldest = date;
  }
  return oldest;
}

export function isLate({dueDate}: Pick<Due, 'dueDate'>, today: Day): boolean {
  return dueDate !== null && dueDate < today;
}
