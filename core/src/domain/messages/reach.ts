import type {Book} from '../ledger/book';
import type {Ledger} from '../ledger/ledger';
import {whatsAppNumber} from '../phones/phone';
import type {Id} from '../records/fields';

export const UNREACHABLE_REASONS = [
  'noPhone',
  'invalidPhone',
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
  if (!ledger.customer.phone?.trim()) return {reason: 'noPhone'};
  const number = whatsAppNumber(ledger.customer.phone, book.settings.country);
  return number ? {ledger, number} : {reason: 'invalidPhone'};
}
