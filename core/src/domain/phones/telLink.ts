import {mainPhone, numberOfAnyCountry} from './splitPhones';

/** Null when the number is incomplete. The dialler knows its own country, so a wrong setting stops no call. */
export function telLink(phone: string, country: string): string | null {
  const dialled =
    mainPhone(phone, country)?.dialled ?? numberOfAnyCountry(phone);
  return dialled && `tel:${dialled}`;
}
