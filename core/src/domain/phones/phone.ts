import {mainPhone} from './splitPhones';

/** International digits with no plus; null when the text cannot be a number. */
export function whatsAppNumber(
  phone: string | null,
  country: string,
): string | null {
  return mainPhone(phone, country)?.international ?? null;
}

/** For the phone: opening it fails when WhatsApp is not installed. */
export function whatsAppLink(number: string, text: string): string {
  return `whatsapp://send?phone=${number}&text=${encodeURIComponent(text)}`;
}

/** For the web panel. */
export function waMeLink(number: string, text: string): string {
  return `https://wa.me/${number}?text=${encodeURIComponent(text)}`;
}

/** Android reads the body after `?`, and iOS after `&`. */
export function smsLink(number: string, text: string): string {
  return `sms:+${number}?&body=${encodeURIComponent(text)}`;
}
