import type {Id, Money} from '../records/fields';
import type {Job, Payment} from '../records/records';
import {sumOf} from '../values/money';
import {oldestFirst} from '../values/order';
import type {Ledger} from './ledger';

/** No money changed hands for a write-off or an opening credit. */
export function hasReceipt({kind}: Pick<Payment, 'kind'>): boolean {
  return kind === 'payment';
}

/** Stands on a receipt until the server gives it a number. */
export function paymentReference({id}: Pick<Payment, 'id'>): string {
  return id.slice(-8).toUpperCase();
}

/** A payment for an installment names the jobs of its plan. */
function namedJobIds(
  {plans, installments}: Ledger,
  payments: readonly Payment[],
): Set<Id | null> {
  const installmentIds = new Set(
    payments.map(payment => payment.installmentId),
  );
  const planIds = new Set(
    installments
      .filter(({id}) => installmentIds.has(id))
      .map(({planId}) => planId),
  );
  return new Set([
    ...payments.map(payment => payment.jobId),
    ...plans.filter(({id}) => planIds.has(id)).flatMap(plan => plan.jobIds),
  ]);
}

/** What is owed at the end of the payment's day, counting the later jobs that were paid for in advance. */
export function remainingBalance(ledger: Ledger, {date}: Payment): Money {
  const isByThen = (entry: Job | Payment): boolean =>
    entry.kind === 'opening' || entry.date <= date;
  const payments = ledger.payments.filter(isByThen);
  const named = namedJobIds(ledger, payments);
  const counts = (job: Job): boolean => isByThen(job) || named.has(job.id);
  let balance = sumOf(ledger.jobs.filter(counts)) - sumOf(payments);

  // Money that is left over is a deposit on the next jobs, and no credit.
  const laterJobs = ledger.jobs.filter(job => !counts(job)).sort(oldestFirst);
  for (const job of laterJobs) {
    if (balance >= 0) break;
    balance += job.amount;
  }
  return balance;
}
