import {onwardsFrom} from '../ledger/debts';
import {isLate} from '../ledger/dues';
import {isWriteOff, type Reading, type Settlement} from '../ledger/Reading';
import type {DueRecords} from '../ledger/readingOrder';
import type {Day, Money} from '../records/fields';
import type {Installment, InstallmentPlan, Payment} from '../records/records';
import {sumOf} from '../values/money';
import {installmentsOf, isForNoJob} from './plans';

export type InstallmentStatus = 'pending' | 'partial' | 'paid' | 'overdue';
/** Why nothing is owed on what was not paid in full. `covered`: its jobs needed less. */
export type ClosedAs = 'rescheduled' | 'writtenOff' | 'covered';

interface InstallmentAmounts extends Installment {
  /** All the money that reached it, linked or not. */
  paidAmount: Money;
  writtenOff: Money;
  /** Taken over by a later plan. */
  rescheduled: Money;
  /** What is left on it. */
  owed: Money;
}

export interface InstallmentRow extends InstallmentAmounts {
  /** The part that its jobs did not need. */
  unneeded: Money;
  /** From `paidAmount` alone, as backups give it. */
  status: InstallmentStatus;
  shownAs: InstallmentStatus | ClosedAs;
}

export function closedAs(amounts: {
  rescheduled: Money;
  writtenOff: Money;
}): ClosedAs {
  if (amounts.rescheduled > 0) return 'rescheduled';
  return amounts.writtenOff > 0 ? 'writtenOff' : 'covered';
}

function amountsOf(
  installment: Installment,
  settlements: readonly Settlement[],
  {debts}: Reading,
): InstallmentAmounts {
  const own = settlements.filter(({debt}) => debt.id === installment.id);
  const rescheduled = sumOf(own.filter(({entry}) => entry.type === 'plan'));
  const writtenOff = sumOf(own.filter(isWriteOff));
  return {
    ...installment,
    paidAmount: sumOf(own) - rescheduled - writtenOff,
    writtenOff,
    rescheduled,
    owed: debts.get(installment.id)?.amount ?? 0,
  };
}

/** The part of an installment that no job needed, and no payment has named. */
function unneeded(row: InstallmentAmounts): Money {
  return (
    row.amount - row.paidAmount - row.writtenOff - row.rescheduled - row.owed
  );
}

/** Money that names an installment shows on its plan, even when the customer owed less. */
function showExcess(
  rows: readonly InstallmentAmounts[],
  payment: Payment,
  settlements: readonly Settlement[],
): void {
  const named = onwardsFrom(payment.installmentId, rows);
  if (named.length === 0) return;
  const used = settlements.filter(({entry}) => entry.record.id === payment.id);
  let excess = payment.amount - sumOf(used);
  for (const row of named) {
    const amount = Math.min(unneeded(row), excess);
    row[payment.kind === 'write_off' ? 'writtenOff' : 'paidAmount'] += amount;
    excess -= amount;
  }
}

function statusOf(row: InstallmentAmounts, today: Day): InstallmentStatus {
  if (row.paidAmount === row.amount) return 'paid';
  if (isLate(row, today)) return 'overdue';
  return row.paidAmount > 0 ? 'partial' : 'pending';
}

export function installmentRows(
  records: DueRecords,
  plan: InstallmentPlan,
  reading: Reading,
  today: Day,
): InstallmentRow[] {
  const settlements = reading.settlements.filter(
    ({debt}) => debt.planId === plan.id,
  );
  const rows = installmentsOf(records, plan).map(installment =>
    amountsOf(installment, settlements, reading),
  );
  for (const payment of records.payments)
    showExcess(rows, payment, settlements);

  // With no job to replace, a plan is only a schedule, and all of it is asked for.
  if (plan.status === 'active' && isForNoJob(records, plan))
    for (const row of rows) row.owed = unneeded(row);

  return rows.map(row => {
    const status = statusOf(row, today);
    const shownAs = row.owed > 0 || status === 'paid' ? status : closedAs(row);
    return {...row, unneeded: unneeded(row), status, shownAs};
  });
}
