import type {Day, Instant, Money} from '../records/fields';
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
import {openVisits, type Visit} from '../visits/openVisits';
import type {Due} from './debts';
import {isLate, oldestUnpaidDay, openDues} from './dues';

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
export interface Ledger extends LedgerRecords {
  /** Negative for a credit. */
  balance: Money;
  /** Earliest due date first; those without one come last. */
  dues: readonly Due[];
  overdue: Money;
  overdueSince: Day | null;
  /** The date of the oldest unpaid job. Null without one, or while an installment is unpaid. */
  owedSince: Day | null;
  /** Those still to be done, missed ones too. Soonest first. */
  visits: readonly Visit[];
  /** When the customer, or their latest job, payment or plan, was entered. */
  lastActivityAt: Instant;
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
  const {customer, jobs, payments, plans, installments, lastRemindedAt} =
    records;
  const balance = sumOf(jobs) - sumOf(payments);
  const dues = balance > 0 ? openDues(records) : [];
  const late = dues.filter(due => isLate(due, today));
  return {
    customer,
    jobs,
    payments,
    plans,
    installments,
    regularJobs: records.regularJobs,
    closedVisits: records.closedVisits,
    lastRemindedAt,
    balance,
    dues,
    overdue: sumOf(late),
    overdueSince: late[0]?.dueDate ?? null,
    owedSince: oldestUnpaidDay(dues, jobs),
    visits: openVisits(records, today),
    lastActivityAt: lastEntryAt(records),
  };
}

export function balanceStatusOf({
  balance,
  overdue,
}: Pick<Ledger, 'balance' | 'overdue'>): BalanceStatus {
  if (overdue > 0) return 'overdue';
  if (balance === 0) return 'settled';
  return balance > 0 ? 'owes' : 'credit';
}
