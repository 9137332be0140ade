import * as v from 'valibot';

import type {Book} from '../../domain/ledger/book';
import {lastMethodOf} from '../../domain/ledger/habits';
import type {Day, Id, Money} from '../../domain/records/fields';
import {LIMITS} from '../../domain/records/limits';
import {
  PAYMENT_METHODS,
  type Payment,
  type PaymentMethod,
} from '../../domain/records/records';
import type {Formatter} from '../../i18n/format';
import type {Inputs} from '../Inputs';
import type {KeptValues} from './keptValues';
import {
  defaultLink,
  linkForAmount,
  suggestedAmount,
} from './paymentSuggestions';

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
  /** The rest are for a new payment. */
  kind?: Payment['kind'];
  jobId?: Id;
  installmentId?: Id;
  kept?: KeptValues;
  /** No amount is suggested. */
  startsEmpty?: boolean;
}

interface PaymentContext {
  kind: Payment['kind'];
  saved: Payment | undefined;
  /** The customer's balance without this payment. */
  balanceBefore: Money;
  today: Day;
  format: Formatter;
}

type ParsedPayment = Pick<Payment, 'amount' | 'method' | 'date' | 'note'> & {
  linkId: string;
};

/** An amount or a date that is saved already passes, so that the rest can be corrected. */
export function paymentSchema(
  input: Inputs,
  {kind, saved, balanceBefore, today, format}: PaymentContext,
): v.GenericSchema<PaymentValues, ParsedPayment> {
  const aboveDebt =
    balanceBefore > 0
      ? input.t('validation.writeOffAboveDebt', {
          max: format.money(balanceBefore),
        })
      : input.t('validation.nothingToWriteOff');
  return v.object({
    amount: v.pipe(
      input.amount(),
      v.check(
        amount =>
          kind !== 'write_off' ||
          amount <= balanceBefore ||
          amount === saved?.amount,
        aboveDebt,
      ),
    ),
    method: v.picklist(PAYMENT_METHODS),
    date: input.pastDay(today, saved?.date),
    linkId: v.string(),
    note: input.optional(input.text(LIMITS.notes)),
  });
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
  const {kind = 'payment', kept, startsEmpty} = target;
  const date = kept?.date ?? today;
  const method = kept?.method ?? lastMethodOf(ledger);
  const chosen = target.installmentId ?? target.jobId;
  const linkId = chosen ?? (ledger ? defaultLink(ledger, kind, today) : '');
  const amount = startsEmpty ? 0 : suggestedAmount(ledger, linkId);
  const matching = ledger && linkForAmount(ledger, {amount, date});
  return {
    amount: amountText(amount, format),
    method: kind === 'payment' ? method : 'other',
    date,
    linkId: chosen ?? matching ?? linkId,
    note: '',
  };
}

export function amountText(amount: Money, format: Formatter): string {
  return amount > 0 ? format.amount(amount) : '';
}
