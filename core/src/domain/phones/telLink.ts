// Contacts and pasted numbers carry typographic dashes and direction marks.
const TYPOGRAPHY = /[\u200b-\u2015\u202a-\u202e]/g;
const TRUNK_ZERO = /(\+\d+\s*)\(0\)/;
const RUN_OF_DIGITS = /\+?[\s(]*\d[\d\s()./-]*/;
const BEFORE_A_SECOND_NUMBER = /^((?:\D*\d){7,}?)\s*[/-](?:\D*\d){10}/;

/** The digits, with their plus sign, of the first number in a phone field. */
export function diallable(phone: string): string {
  const plain = phone.replace(TYPOGRAPHY, '-').replace(TRUNK_ZERO, '$1');
  const run = RUN_OF_DIGITS.exec(plain)?.[0] ?? '';
  const first = BEFORE_A_SECOND_NUMBER.exec(run)?.[1] ?? run;
  return first.replace(/[^\d+]/g, '');
}

export function telLink(phone: string): string {
  return `tel:${diallable(phone)}`;
}
