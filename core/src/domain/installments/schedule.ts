import type {Day, Money} from '../records/fields';
import type {Installment, InstallmentPlan} from '../records/records';
import {addDays, addMonths} from '../values/days';

export type PlanTerms = Pick<
  InstallmentPlan,
  'total' | 'count' | 'frequency' | 'firstDue'
>;
export type ScheduleRow = Pick<Installment, 'seq' | 'dueDate' | 'amount'>;

const WHOLE_UNIT: Money = 100;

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

/** The largest of 1, 5, 10, 50… whole units that is within the limit. */
function roundAmountWithin(limit: Money): Money {
  let power = WHOLE_UNIT;
  while (power * 10 <= limit) power *= 10;
  return power * 5 <= limit ? power * 5 : power;
}

/**
 * Rounds down to an amount that is easy to pay in cash. Small change aside, it
 * takes at most a twentieth off each installment and adds at most half to the last.
 */
function roundDown(part: Money, count: number): Money {
  if (part < WHOLE_UNIT) return part;
  const step = roundAmountWithin(Math.min(part / 20, part / 2 / count));
  return part - (part % step);
}

/** Equal parts, with the remainder on the last. */
export function buildSchedule(
  terms: PlanTerms,
  {isRounded = false} = {},
): ScheduleRow[] {
  const {total, count} = terms;
  const equalPart = Math.floor(total / count);
  const part = isRounded ? roundDown(equalPart, count) : equalPart;
  return Array.from({length: count}, (_, index) => ({
    seq: index + 1,
    dueDate: dueDateAt(terms, index),
    amount: index === count - 1 ? total - part * index : part,
  }));
}
