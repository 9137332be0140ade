import * as v from 'valibot';

import {formatIban} from '../../domain/howToPay/iban';
import {
  PAYMENT_DETAILS,
  type PaymentDetail,
  type PaymentDetails,
} from '../../domain/howToPay/paymentDetails';
import {LIMITS} from '../../domain/records/limits';
import type {Inputs} from '../Inputs';

export type PaymentDetailValues = Record<PaymentDetail, string>;

export function paymentDetailValues(
  stored: PaymentDetails,
): PaymentDetailValues {
  return Object.fromEntries(
    PAYMENT_DETAILS.map(detail => [detail, stored[detail] ?? '']),
  ) as PaymentDetailValues;
}

function exactDigits(typed: string, count: number): string | null {
  const digits = typed.replace(/[\s.-]/g, '');
  return /^\d+$/.test(digits) && digits.length === count ? digits : null;
}

/** Each gives the detail as it is usually written, or null if it is mistyped. */
const READERS = {
  iban: formatIban,
  sortCode: (typed: string) =>
    exactDigits(typed, 6)?.replace(/(..)(..)(..)/, '$1-$2-$3') ?? null,
  accountNumber: (typed: string) => exactDigits(typed, 8),
  upiId: (typed: string) => (/^[\w.-]+@[a-z\d]+$/i.test(typed) ? typed : null),
};

/** A detail that is left as it was stored always passes, since release 1 took any text as an IBAN. */
export function paymentDetailsSchema(
  input: Inputs,
  stored: PaymentDetails,
): v.GenericSchema<PaymentDetailValues, PaymentDetails> {
  function checked(
    detail: keyof typeof READERS,
    maxLength: number,
  ): v.GenericSchema<string, string | null> {
    const read = (typed: string): string | null =>
      typed === stored[detail]?.trim() ? typed : READERS[detail](typed);
    return input.optional(
      v.pipe(
        input.text(maxLength),
        v.transform(read),
        v.check(value => value !== null, input.t(`howToPay.invalid.${detail}`)),
      ),
    );
  }

  const required = input.t('validation.required');
  return v.pipe(
    v.object({
      iban: checked('iban', LIMITS.iban),
      sortCode: checked('sortCode', LIMITS.accountNumber),
      accountNumber: checked('accountNumber', LIMITS.accountNumber),
      upiId: checked('upiId', LIMITS.upiId),
      accountHolder: input.optional(input.text(LIMITS.accountHolder)),
      paymentNote: input.optional(input.text(LIMITS.paymentNote)),
    }),
    v.forward(
      v.check(
        ({sortCode, accountNumber}) => !accountNumber || !!sortCode,
        required,
      ),
      ['sortCode'],
    ),
    v.forward(
      v.check(
        ({sortCode, accountNumber}) => !sortCode || !!accountNumber,
        required,
      ),
      ['accountNumber'],
    ),
  );
}
