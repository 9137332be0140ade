// Ends at a word or a comma, so that "0501 234 56 78 (flat 3)" does not dial 3.
const FIRST_NUMBER = /\+?[\s(]*\d(?:[\s()./-]*\d){0,6}(?:[\s().-]*\d)*/;

/** The digits, with their plus sign, of the first number in a phone field. */
export function diallable(phone: string): string {
  const [number = ''] = FIRST_NUMBER.exec(phone) ?? [];
  const withoutTrunkZero = number.replace(/^(\+\d+\s*)\(0\)/, '$1');
  return withoutTrunkZero.replace(/[^\d+]/g, '');
}

export function telLink(phone: string): string {
  return `tel:${diallable(phone)}`;
}
