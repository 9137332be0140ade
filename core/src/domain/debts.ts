import type {Day, Id, Instant, Money} from './fields';
import type {Installment, Job, Payment} from './records';

export interface Due {
  source: 'job' | 'installment';
  /** The job's or the installment's. */
  id: Id;
  dueDate: Day | null;
  /** What is still owed on it. */
  amount: Money;
}

/**
 * A due while it is being worked out. Each `settle…` function lowers the
 * amounts in place and returns the money that is left over.
 */
export interface Debt extends Due {
  /** Decides which debt is the oldest. */
  date: Day;
  createdAt: Instant;
  /** A job of which installments have replaced some or all. */
  inPlan?: boolean;
}

export function jobDebt({id, dueDate, amount, date, createdAt}: Job): Debt {
  return {source: 'job', id, dueDate, amount, date, createdAt};
}

export function installmentDebt(installment: Installment): Debt {
  const {id, dueDate, amount, createdAt} = installment;
  return {source: 'installment', id, dueDate, amount, date: dueDate, createdAt};
}

export function settle(debt: Debt, money: Money): Money {
  const paid = Math.min(debt.amount, money);
  debt.amount -= paid;
  return money - paid;
}

export function settleInOrder(debts: readonly Debt[], money: Money): Money {
  let left = money;
  for (const debt of debts) {
    if (left === 0) break;
    left = settle(debt, left);
  }
  return left;
}

function totalsByLink(
  payments: readonly Payment[],
  link: 'jobId' | 'installmentId',
): Map<Id | null, Money> {
  const totals = new Map<Id | null, Money>();
  for (const {[link]: id, amount} of payments) {
    totals.set(id, (totals.get(id) ?? 0) + amount);
  }
  return totals;
}

/** Money with no link, or linked to a job that is gone, is all left over. */
export function settleLinkedJobs(
  jobs: readonly Debt[],
  payments: readonly Payment[],
): Money {
  const totals = totalsByLink(payments, 'jobId');
  for (const job of jobs) {
    const linked = totals.get(job.id);
    if (linked) totals.set(job.id, settle(job, linked));
  }
  let left = 0;
  for (const total of totals.values()) left += total;
  return left;
}

/** An excess rolls to the next installments, and from the last to the first. */
export function settleLinkedInstallments(
  installments: readonly Debt[],
  payments: readonly Payment[],
): Money {
  const totals = totalsByLink(payments, 'installmentId');
  let rolling = 0;
  for (const installment of installments) {
    rolling += totals.get(installment.id) ?? 0;
    if (rolling > 0) rolling = settle(installment, rolling);
  }
  return settleInOrder(installments, rolling);
}
