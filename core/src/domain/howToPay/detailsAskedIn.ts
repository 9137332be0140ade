import {countrySpecs} from 'ibantools';

import {
  PAYMENT_DETAILS,
  type PaymentDetail,
  type PaymentDetails,
} from './paymentDetails';

const SORT_CODE_COUNTRIES = ['GB', 'GG', 'GI', 'IM', 'JE'];

function accountDetailsIn(country: string): PaymentDetail[] {
  if (SORT_CODE_COUNTRIES.includes(country))
    return ['sortCode', 'accountNumber', 'accountHolder'];
  if (country === 'IN') return ['upiId', 'accountHolder'];
  return countrySpecs[country]?.chars ? ['iban', 'accountHolder'] : [];
}

/** The fields to offer: those of the country, and any that is filled in already, so that it can be changed. */
export function detailsAskedIn(
  country: string,
  stored: PaymentDetails,
): PaymentDetail[] {
  const usual = [...accountDetailsIn(country), 'paymentNote'];
  return PAYMENT_DETAILS.filter(
    detail => usual.includes(detail) || stored[detail],
  );
}
