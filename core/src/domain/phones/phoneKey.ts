import {digitsOf} from '../values/digits';
import {mainPhone} from './splitPhones';

const MIN_DIGITS = 5;
/** Too few digits for two numbers, and nothing that could start an extension. */
const ONE_PLAIN_NUMBER = /^\+?([ ().-]*\d){7,12}$/;

/** Equal for all spellings of one number; null when there is no number. */
export function phoneKey(phone: string | null, country: string): string | null {
  const key =
    mainPhone(phone, country)?.international ??
    digitsOf(phone ?? '').replace(/^0+/, '');
  return key.length < MIN_DIGITS ? null : key;
}

/** How the key ends. It rules out nearly every other number, at a fraction of a key's cost. */
export function phoneEnding(
  phone: string | null,
  country: string,
): string | null {
  if (!phone) return null;
  const digits = ONE_PLAIN_NUMBER.test(phone)
    ? digitsOf(phone)
    : phoneKey(phone, country);
  return digits && digits.slice(-MIN_DIGITS);
}
