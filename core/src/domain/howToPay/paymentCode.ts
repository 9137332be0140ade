import {isSEPACountry} from 'ibantools';

import type {Money} from '../records/fields';
import {LIMITS} from '../records/limits';
import type {Settings} from '../records/records';
import {isSameCurrency} from '../values/currency';
import {cutText} from '../values/text';
import {readIban} from './iban';

export interface PaymentRequest {
  amount: Money;
  /** What the owner will read on their bank statement, such as the customer's name. */
  reference: string;
}

export interface PaymentCode {
  standard: 'epc' | 'upi';
  /** What the QR code holds. */
  content: string;
}

// Short enough for UPI apps, and for the 331 bytes of an EPC code.
const REFERENCE_LENGTH = 35;

function oneLine(text: string, maxLength: number): string {
  return cutText(text.replace(/\s+/g, ' '), maxLength);
}

/** Null when there is nothing to pay, or no open standard fits the account and the currency. */
export function paymentCode(
  settings: Settings,
  request: PaymentRequest,
): PaymentCode | null {
  const {currency, upiId, accountHolder, businessName} = settings;
  const payee = oneLine(
    accountHolder || businessName || '',
    LIMITS.accountHolder,
  );
  if (!payee || request.amount <= 0 || request.amount > LIMITS.amount)
    return null;
  const amount = (request.amount / 100).toFixed(2);
  const reference = oneLine(request.reference, REFERENCE_LENGTH);

  const iban = readIban(settings.iban);
  if (
    iban &&
    isSEPACountry(iban.slice(0, 2)) &&
    isSameCurrency(currency, 'EUR')
  ) {
    // EPC069-12, version 2, in UTF-8. The empty lines are the BIC, the purpose and a structured reference.
    const content = `BCD\n002\n1\nSCT\n\n${payee}\n${iban}\nEUR${amount}\n\n\n${reference}`;
    return {standard: 'epc', content: content.trimEnd()};
  }

  if (upiId && isSameCurrency(currency, 'INR')) {
    const query = Object.entries({
      pa: upiId,
      pn: payee,
      am: amount,
      cu: 'INR',
      tn: reference,
    })
      .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
      .join('&');
    // UPI links carry the @ of an id as it is.
    return {
      standard: 'upi',
      content: `upi://pay?${query.replace(/%40/g, '@')}`,
    };
  }
  return null;
}
