import type {Day, Id, Instant, Money} from '../records/fields';
import type {Installment, Job, Payment} from '../records/records';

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

export type DatedMoney = Pick<Payment, 'date' | 'amount'>;

/** What is left of each payment. With no link, or one to a job that is gone, that is all of it. */
export function settleLinkedJobs(
  jobs: readonly Debt[],
  payments: readonly Payment[],
): DatedMoney[] {
  const jobsById = new Map<Id | null, Debt>();
  for (const job of jobs) jobsById.set(job.id, job);
  return payments.map(payment => {
    const job = jobsById.get(payment.jobId);
    return job
      ? {date: payment.date, amount: settle(job, payment.amount)}
      : payment;
  });
}

function totalsByInstallment(
  payments: readonly Payment[],
): Map<Id | null, Money> {
  const totals = new Map<Id | null, Money>();
  for (const {installmentId, amount} of payments) {
    totals.set(installmentId, (totals.get(installmentId) ?? 0) + amount);
  }
  return totals;
}

/** An excess rolls to the next installments, and from the last to the first. */
export function settleLinkedInstallments(
  installments: readonly Debt[],
  payments: readonly Payment[],
): Money {
  const totals = totalsByInstallment(payments);
  let rolling = 0;
  for (const installment of installments) {
    rolling += totals.get(installment.id) ?? 0;
    if (rolling > 0) rolling = settle(installment, rolling);
  }
  return settleInOrder(installments, rolling);
}
