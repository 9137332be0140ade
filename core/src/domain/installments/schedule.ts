import type {Day} from '../records/fields';
import type {Installment, InstallmentPlan} from '../records/records';
import {addDays, addMonths} from '../values/days';

export type PlanTerms = Pick<
  InstallmentPlan,
  'total' | 'count' | 'frequency' | 'firstDue'
>;
export type ScheduleRow = Pick<Installment, 'seq' | 'dueDate' | 'amount'>;

// Counted from the first date, so that February does not shorten later months.
function dueDateAt({frequency, firstDue}: PlanTerms, index: number): Day {
  switch (frequency) {
    case 'weekly':
      return addDays(firstDue, 7 * index);
    case 'biweekly':
      return addDays(firstDue, 14 * index);
    case 'monthly':
      return addMonths(firstDue, index);
  }
}

/** Equal parts, with the remainder on the last. */
export function buildSchedule(terms: PlanTerms): ScheduleRow[] {
  const {total, count} = terms;
  const remainder = total % count;
  const part = (total - remainder) / count;
  return Array.from({length: count}, (_, index) => ({
    seq: index + 1,
    dueDate: dueDateAt(terms, index),
    amount: index === count - 1 ? part + remainder : part,
  }));
}
