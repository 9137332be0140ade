import {friendlyFormatIBAN, isValidIBAN} from 'ibantools';

/** In capitals and without spaces. Null if its length or check digits are wrong. */
export function readIban(typed: string | null): string | null {
  const iban = (typed ?? '').replace(/[\s-]/g, '').toUpperCase();
  return isValidIBAN(iban) ? iban : null;
}

/** In groups of four. */
export function formatIban(typed: string): string | null {
  const iban = readIban(typed);
  return iban && friendlyFormatIBAN(iban);
}
