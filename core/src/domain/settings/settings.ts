import type {Language, Settings} from '../records/records';
import {USUAL_TERM_DAYS} from './paymentTerm';

const COUNTRIES_BY_CURRENCY = {
  '₺': 'TR',
  '€': 'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM XK',
  '£': 'GB GG GI IM JE',
  '₼': 'AZ',
  '₾': 'GE',
  '₹': 'IN',
  '₽': 'RU',
  '₴': 'UA',
  '¥': 'CN JP',
  '₦': 'NG',
  '₱': 'PH',
  AED: 'AE',
  CHF: 'CH LI',
  kr: 'DK IS NO SE',
  R: 'ZA',
  Rs: 'LK NP PK',
  zł: 'PL',
};

function currencyOf(country: string): string {
  const match = Object.entries(COUNTRIES_BY_CURRENCY).find(([, countries]) =>
    countries.split(' ').includes(country),
  );
  return match?.[0] ?? '$';
}

/** What applies until the user saves settings of their own. */
export function defaultSettings({
  language,
  country,
}: {
  language: Language;
  country: string;
}): Settings {
  return {
    language,
    country,
    currency: currencyOf(country),
    reminderLeadMinutes: 60,
    nextReceiptNo: 1,
    paymentTermDays: USUAL_TERM_DAYS,
    termAskedAt: null,
    businessName: null,
    businessPhone: null,
    businessAddress: null,
    iban: null,
    accountHolder: null,
    sortCode: null,
    accountNumber: null,
    upiId: null,
    paymentNote: null,
    logoKey: null,
  };
}
