import type {Settings} from '../records/records';

/** The settings that tell a customer how to pay, in the order that they are shown. */
export const PAYMENT_DETAILS = [
  'iban',
  'sortCode',
  'accountNumber',
  'upiId',
  'accountHolder',
  'paymentNote',
] as const;

export type PaymentDetail = (typeof PAYMENT_DETAILS)[number];
export type PaymentDetails = Pick<Settings, PaymentDetail>;

/** The details that are filled in. A holder's name alone is no way to pay. */
export function givenDetails(
  details: PaymentDetails,
): {detail: PaymentDetail; value: string}[] {
  const given = PAYMENT_DETAILS.map(detail => ({
    detail,
    value: details[detail]?.trim() ?? '',
  })).filter(({value}) => value !== '');
  return given.some(({detail}) => detail !== 'accountHolder') ? given : [];
}
