import type {Day, Instant, Money} from '../records/fields';
import type {Customer, Job} from '../records/records';
import {sumOf} from '../values/money';
import {openVisits, type Bookings, type Visit} from '../visits/openVisits';
import type {Due} from './debts';
import {isLate} from './dues';

type DueAmount = Pick<Due, 'dueDate' | 'amount'>;

/** What a customer's entries come to. None of it depends on today's date. */
export interface Summary {
  customer: Customer;
  /** Negative for a credit. */
  balance: Money;
  /** Earliest due date first; those without one come last. */
  dues: readonly DueAmount[];
  /** The date of the oldest unpaid job. Null without one, or while an installment is unpaid. */
  owedSince: Day | null;
  bookings: Bookings;
  /** When the customer, or their latest job, payment or plan, was entered. */
  lastActivityAt: Instant;
  lastRemindedAt: Instant | null;
}

/** How a customer stands on a given day: all that a list of customers shows. */
export interface Standing extends Summary {
  overdue: Money;
  overdueSince: Day | null;
  /** Those still to be done, missed ones too. Soonest first. */
  visits: readonly Visit[];
  /** For a search to look in. Can be absent until the whole book has been read. */
  jobs?: readonly Job[];
}

/** The fields are spelled out, since objects that are made by spreading are slower for a list to read. */
export function standingOn(summary: Summary, today: Day): Standing {
  const late = summary.dues.filter(due => isLate(due, today));
  return {
    customer: summary.customer,
    balance: summary.balance,
    dues: summary.dues,
    owedSince: summary.owedSince,
    bookings: summary.bookings,
    lastActivityAt: summary.lastActivityAt,
    lastRemindedAt: summary.lastRemindedAt,
    overdue: sumOf(late),
    overdueSince: late[0]?.dueDate ?? null,
    visits: openVisits(summary.bookings, today),
  };
}

/** Leaves out the entries and all that changes at midnight. */
export function summaryOf(standing: Standing): Summary {
  return {
    customer: standing.customer,
    balance: standing.balance,
    dues: addedUpByDueDate(standing.dues),
    owedSince: standing.owedSince,
    bookings: standing.bookings,
    lastActivityAt: standing.lastActivityAt,
    lastRemindedAt: standing.lastRemindedAt,
  };
}

function addedUpByDueDate(dues: readonly DueAmount[]): DueAmount[] {
  const amounts = new Map<Day | null, Money>();
  for (const {dueDate, amount} of dues)
    amounts.set(dueDate, (amounts.get(dueDate) ?? 0) + amount);
  return Array.from(amounts, ([dueDate, amount]) => ({dueDate, amount}));
}
