import {firstUnpaidInstallment} from '../../domain/installments/planProgress';
import type {Book} from '../../domain/ledger/book';
import type {Ledger} from '../../domain/ledger/ledger';
import type {Day, Id, Money} from '../../domain/records/fields';
import type {Payment, PaymentMethod} from '../../domain/records/records';
import type {Formatter} from '../../i18n/format';

export type PaymentValues = {
  amount: string;
  method: PaymentMethod;
  date: string;
  /** One of `links`, or empty for a payment on account. */
  linkId: string;
  note: string;
};

export interface PaymentFormTarget {
  customerId: Id;
  paymentId?: Id;
  /** These three are for a new payment. */
  kind?: Payment['kind'];
  jobId?: Id;
  installmentId?: Id;
}

export function valuesOf(payment: Payment, format: Formatter): PaymentValues {
  return {
    amount: format.amount(payment.amount),
    method: payment.method,
    date: payment.date,
    linkId: payment.installmentId ?? payment.jobId ?? '',
    note: payment.note ?? '',
  };
}

/** Filled in so that the usual payment needs only Save. */
export function newValues(
  target: PaymentFormTarget,
  {ledgers, today}: Book,
  format: Formatter,
): PaymentValues {
  const ledger = ledgers.get(target.customerId);
  const isMoney = target.kind === 'payment';
  const suggested = ledger && isMoney ? suggestedLink(ledger, today) : '';
  const linkId = target.installmentId ?? target.jobId ?? suggested;
  return {
    amount: amountText(suggestedAmount(ledger, linkId), format),
    method: isMoney ? 'cash' : 'other',
    date: today,
    linkId,
    note: '',
  };
}

/** Under a plan, its next installment, unless a job falls due before that. */
function suggestedLink(ledger: Ledger, today: Day): string {
  const installment = firstUnpaidInstallment(ledger, today);
  if (!installment) return '';
  const [earliest] = ledger.dues;
  return earliest?.source === 'job' ? earliest.id : installment.id;
}

/** What is owed on the link, or else the whole balance. */
export function suggestedAmount(
  ledger: Ledger | undefined,
  linkId: string,
): Money {
  if (!ledger) return 0;
  const {dues, installments, balance} = ledger;
  const linked = dues.find(due => due.id === linkId);
  // Unlinked money may have covered this installment: the next one is then due.
  const next = installments.some(({id}) => id === linkId)
    ? dues.find(due => due.source === 'installment')
    : undefined;
  return (linked ?? next)?.amount ?? balance;
}

export function amountText(amount: Money, format: Formatter): string {
  return amount > 0 ? format.amount(amount) : '';
}
