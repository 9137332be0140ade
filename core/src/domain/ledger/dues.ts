import type {Day} from '../records/fields';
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

export function isLate({dueDate}: Pick<Due, 'dueDate'>, today: Day): boolean {
  return dueDate !== null && dueDate < today;
}
