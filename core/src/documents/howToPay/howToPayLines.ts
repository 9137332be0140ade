import {
  givenDetails,
  type PaymentDetails,
} from '../../domain/howToPay/paymentDetails';
import type {Settings} from '../../domain/records/records';
import {translatorFor} from '../../i18n/i18n';

/** Such as "IBAN: TR33…", with the owner's own words last. Empty if they have given no way to pay. */
export function howToPayLines(
  settings: PaymentDetails & Pick<Settings, 'language'>,
): string[] {
  const t = translatorFor(settings.language);
  return givenDetails(settings).flatMap(({detail, value}) =>
    detail === 'paymentNote'
      ? value.split(/\s*\n\s*/)
      : `${t(`howToPay.details.${detail}`)}: ${value}`,
  );
}
