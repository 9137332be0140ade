import {installmentDebt, settleLinkedInstallments} from '../ledger/debts';
import {isLate} from '../ledger/dues';
import type {Ledger} from '../ledger/ledger';
import type {Day, Id, Money} from '../records/fields';
import type {Installment, InstallmentPlan, Payment} from '../records/records';
import {oldestFirst} from '../values/order';
import {currentPlan, enteredBefore, installmentsOf} from './plans';

export {currentPlan};

export type InstallmentStatus = 'pending' | 'partial' | 'paid' | 'overdue';
export type PlanStatus = 'active' | 'completed' | 'cancelled';

export interface InstallmentRow extends Installment {
  /** From linked payments alone, as is `status`. */
  paidAmount: Money;
  status: InstallmentStatus;
  /** What is still due on it, once unlinked money and corrections count too. */
  owed: Money;
  /** `covered`: not paid by its own payments, yet nothing is owed on it. */
  shownAs: InstallmentStatus | 'covered';
}

export interface PlanProgress {
  rows: InstallmentRow[];
  status: PlanStatus;
  shownAs: PlanStatus | 'covered';
  paid: Money;
  /** Paid since the plan began, for no installment or job. Oldest first. */
  unlinkedPayments: Payment[];
}

function statusOf(
  installment: Installment,
  paidAmount: Money,
  today: Day,
): InstallmentStatus {
  if (paidAmount === installment.amount) return 'paid';
  if (isLate(installment, today)) return 'overdue';
  return paidAmount > 0 ? 'partial' : 'pending';
}

function rowsOf(
  ledger: Ledger,
  plan: InstallmentPlan,
  today: Day,
): InstallmentRow[] {
  const schedule = installmentsOf(ledger, plan);
  const unpaid = schedule.map(installmentDebt);
  settleLinkedInstallments(unpaid, ledger.payments);
  const dues = new Map(ledger.dues.map(due => [due.id, due.amount]));

  return schedule.map((installment, index) => {
    const paidAmount = installment.amount - (unpaid[index]?.amount ?? 0);
    const status = statusOf(installment, paidAmount, today);
    const owed = dues.get(installment.id) ?? 0;
    const shownAs = owed === 0 && status !== 'paid' ? 'covered' : status;
    return {...installment, paidAmount, status, owed, shownAs};
  });
}

function planStatus(
  ledger: Ledger,
  plan: InstallmentPlan,
  rows: readonly InstallmentRow[],
): PlanStatus {
  if (plan.status === 'cancelled') return 'cancelled';
  const allArrived = rows.length >= plan.count;
  if (allArrived && rows.every(row => row.status === 'paid'))
    return 'completed';
  return plan.id === currentPlan(ledger)?.id ? 'active' : 'cancelled';
}

function unlinkedSince(
  ledger: Ledger,
  plan: InstallmentPlan,
  rows: readonly InstallmentRow[],
): Payment[] {
  const targets = new Set<Id | null>(
    [...rows, ...ledger.jobs].map(({id}) => id),
  );
  return ledger.payments
    .filter(
      payment => payment.kind === 'payment' && !enteredBefore(payment, plan),
    )
    .filter(
      ({installmentId, jobId}) =>
        !targets.has(installmentId) && !targets.has(jobId),
    )
    .sort(oldestFirst);
}

export function planProgress(
  ledger: Ledger,
  plan: InstallmentPlan,
  today: Day,
): PlanProgress {
  const rows = rowsOf(ledger, plan, today);
  const status = planStatus(ledger, plan, rows);
  const isActive = status === 'active';
  const nothingOwed =
    rows.length >= plan.count && rows.every(row => row.owed === 0);
  return {
    rows,
    status,
    shownAs: isActive && nothingOwed ? 'covered' : status,
    paid: rows.reduce((total, row) => total + row.paidAmount, 0),
    unlinkedPayments: isActive ? unlinkedSince(ledger, plan, rows) : [],
  };
}

/** What a new payment is linked to at first. Null once the plan needs no more. */
export function firstUnpaidInstallment(
  ledger: Ledger,
  today: Day,
): InstallmentRow | null {
  const plan = currentPlan(ledger);
  const rows = plan ? rowsOf(ledger, plan, today) : [];
  if (rows.every(row => row.owed === 0)) return null;
  return rows.find(row => row.status !== 'paid') ?? null;
}
