import {formatIncompletePhoneNumber} from 'libphonenumber-js/max';

import {mainPhone} from './splitPhones';

/** International digits with no plus; null when the text cannot be a number. */
export function whatsAppNumber(
  phone: string | null,
  country: string,
): string | null {
  return mainPhone(phone, country)?.international ?? null;
}

/** "+90 501 234 56 78", from international digits. */
export function formatInternational(digits: string): string {
  return formatIncompletePhoneNumber(`+${digits}`);
}
