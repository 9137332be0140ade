import type {Book} from '../ledger/book';
import type {Ledger} from '../ledger/ledger';
import {whatsAppNumber} from '../phones/phone';
import {numberOfAnyCountry} from '../phones/splitPhones';
import type {Id} from '../records/fields';

export const UNREACHABLE_REASONS = [
  'noPhone',
  'invalidPhone',
  'otherCountry',
  'deleted',
] as const;
export type UnreachableReason = (typeof UNREACHABLE_REASONS)[number];

export interface Recipient {
  ledger: Ledger;
  /** Digits only, starting with the country code. */
  number: string;
}

/** How to reach a customer, or why that cannot be done. */
export function reach(
  customerId: Id,
  book: Book,
): Recipient | {reason: UnreachableReason} {
  const ledger = book.ledgers.get(customerId);
  if (!ledger) return {reason: 'deleted'};
  const {phone} = ledger.customer;
  if (!phone?.trim()) return {reason: 'noPhone'};
  const number = whatsAppNumber(phone, book.settings.country);
  if (number) return {ledger, number};
  return {reason: numberOfAnyCountry(phone) ? 'otherCountry' : 'invalidPhone'};
}
