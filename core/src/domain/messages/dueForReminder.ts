import type {Book} from '../ledger/book';
import type {Id} from '../records/fields';
import type {Customer} from '../records/records';
import {dayOf, daysBetween} from '../values/days';

const DAYS_BETWEEN_REMINDERS = 3;

/** Those of the customers who owe something, and were not reminded in the last three days. */
export function dueForReminder(
  customers: readonly Customer[],
  {ledgers, today}: Book,
): Id[] {
  return customers
    .map(({id}) => id)
    .filter(id => {
      const {balance = 0, lastRemindedAt: at} = ledgers.get(id) ?? {};
      const isRecent =
        at && daysBetween(dayOf(at), today) < DAYS_BETWEEN_REMINDERS;
      return balance > 0 && !isRecent;
    });
}
