import {diallable} from './telLink';

const MIN_DIGITS = 5;
const LONGEST_NATIONAL = 10;
const INTERNATIONAL = /^[^\d+]*(\+|00)/;
// Calling codes have three digits, apart from these of one or two (ITU E.164).
const CALLING_CODE =
  /^0*([17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})/;

export function digitsOf(phone: string): string {
  return phone.replace(/\D/g, '');
}

/** The digits after any calling code and leading zero. */
export function nationalDigits(phone: string): string {
  const digits = digitsOf(phone);
  const hasCallingCode =
    INTERNATIONAL.test(phone) ||
    (digits.length > LONGEST_NATIONAL && !digits.startsWith('0'));
  const national = hasCallingCode ? digits.replace(CALLING_CODE, '') : digits;
  return national.replace(/^0+/, '');
}

/** Equal for all spellings of one number; null when there is no number. */
export function phoneKey(phone: string | null): string | null {
  const key = phone ? nationalDigits(diallable(phone)) : '';
  return key.length < MIN_DIGITS ? null : key;
}
