import type {Day, Instant} from '../records/fields';
import type {
  ClosedVisit,
  Customer,
  Installment,
  InstallmentPlan,
  Job,
  Payment,
  RegularJob,
} from '../records/records';
import {sumOf} from '../values/money';
import {bookingsOf} from '../visits/openVisits';
import type {Due} from './debts';
import {oldestUnpaidDay, openDues} from './dues';
import {standingOn, type Standing} from './standing';

export type {Due};

/** One customer's live records. */
export interface LedgerRecords {
  customer: Customer;
  jobs: readonly Job[];
  payments: readonly Payment[];
  plans: readonly InstallmentPlan[];
  installments: readonly Installment[];
  regularJobs: readonly RegularJob[];
  closedVisits: readonly ClosedVisit[];
  lastRemindedAt: Instant | null;
}

/** A customer's records, with what they come to on a given day. */
export interface Ledger extends LedgerRecords, Standing {
  jobs: readonly Job[];
  /** Earliest due date first; those without one come last. */
  dues: readonly Due[];
}

export type BalanceStatus = 'overdue' | 'owes' | 'settled' | 'credit';

function lastEntryAt({
  customer,
  jobs,
  payments,
  plans,
}: LedgerRecords): Instant {
  let latest = customer.createdAt;
  for (const entries of [jobs, payments, plans]) {
    for (const {createdAt} of entries) {
      if (createdAt > latest) latest = createdAt;
    }
  }
  return latest;
}

/** The order of the records makes no difference. */
export function buildLedger(records: LedgerRecords, today: Day): Ledger {
  const balance = sumOf(records.jobs) - sumOf(records.payments);
  const dues = balance > 0 ? openDues(records) : [];
  const summary = {
    customer: records.customer,
    balance,
    dues,
    owedSince: oldestUnpaidDay(dues, records.jobs),
    bookings: bookingsOf(records),
    lastActivityAt: lastEntryAt(records),
    lastRemindedAt: records.lastRemindedAt,
  };
  return Object.assign(standingOn(summary, today), records, {dues});
}

export function balanceStatusOf({
  balance,
  overdue,
}: Pick<Ledger, 'balance' | 'overdue'>): BalanceStatus {
  if (overdue > 0) return 'overdue';
  if (balance === 0) return 'settled';
  return balance > 0 ? 'owes' : 'credit';
}
