import {readIban} from '../../domain/howToPay/iban';
import {
  givenDetails,
  type PaymentDetail,
  type PaymentDetails,
} from '../../domain/howToPay/paymentDetails';
import type {Settings} from '../../domain/records/records';
import {translatorFor} from '../../i18n/i18n';

type Payee = PaymentDetails & Pick<Settings, 'language'>;

export interface HowToPayRow {
  detail: PaymentDetail;
  /** The owner's own words have none. */
  label: string | null;
  value: string;
}

/** Empty if the owner has given no way to pay. */
export function howToPayRows(settings: Payee): HowToPayRow[] {
  const t = translatorFor(settings.language);
  return givenDetails(settings).map(({detail, value}) => {
    if (detail === 'paymentNote') return {detail, value, label: null};
    // Release 1 took any text as an IBAN, such as a sort code.
    const name = detail === 'iban' && !readIban(value) ? 'bankDetails' : detail;
    return {detail, value, label: t(`howToPay.details.${name}`)};
  });
}

/** As plain text, such as "IBAN: TR33…", with the owner's own words last. */
export function howToPayLines(settings: Payee): string[] {
  return howToPayRows(settings).flatMap(({label, value}) =>
    label ? `${label}: ${value}` : value.split(/\s*\n\s*/),
  );
}
