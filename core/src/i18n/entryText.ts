import type {Book} from '../domain/ledger/book';
import type {Money} from '../domain/records/fields';
import {isLive, type Payment} from '../domain/records/records';
import type {Formatter} from './format';
import type {Translate} from './i18n';
import {jobTitle} from './jobTitle';

/** The line under an amount that is being typed. */
export function describeBalanceAfter(
  balance: Money,
  t: Translate,
  format: Formatter,
): string {
  if (balance === 0) return t('customers.settledAfter');
  const amount = format.money(Math.abs(balance));
  return t(balance > 0 ? 'customers.balanceAfter' : 'customers.creditAfter', {
    amount,
  });
}

/** One of a due date's quick choices. */
export function describeTerm(days: number, t: Translate): string {
  return days === 0
    ? t('jobs.term.sameDay')
    : t('jobs.term.days', {count: days});
}

/** "Cash" or "Card" for money received, and otherwise what it is, such as "Write-off". */
export function paymentTitle({kind, method}: Payment, t: Translate): string {
  return kind === 'payment'
    ? t(`terms.method.${method}`)
    : t(`terms.paymentKind.${kind}`);
}

/** The job or installment that a payment was for. Null for a payment on account. */
export function paymentPurpose(
  {jobId, installmentId}: Pick<Payment, 'jobId' | 'installmentId'>,
  {records}: Pick<Book, 'records'>,
  t: Translate,
): string | null {
  const job = records.jobs.get(jobId ?? '');
  if (job && isLive(job)) return jobTitle(job, t);

  const installment = records.installments.get(installmentId ?? '');
  const plan = records.installmentPlans.get(installment?.planId ?? '');
  return installment && plan?.status === 'active'
    ? t('terms.installmentOf', {seq: installment.seq, total: plan.count})
    : null;
}
