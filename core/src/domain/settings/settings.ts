import type {Language, Settings} from '../records/records';
import {currencyOf} from './currencyOf';
import {USUAL_TERM_DAYS} from './paymentTerm';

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
    setUpAnsweredAt: null,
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
