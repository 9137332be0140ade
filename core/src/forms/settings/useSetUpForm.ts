import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';

import {finishSetUp} from '../../data/actions/settings/setUp';
import {detailsAskedIn} from '../../domain/howToPay/detailsAskedIn';
import {
  PAYMENT_DETAILS,
  type PaymentDetails,
} from '../../domain/howToPay/paymentDetails';
import {LIMITS} from '../../domain/records/limits';
import type {Settings} from '../../domain/records/records';
import {USUAL_TERM_DAYS} from '../../domain/settings/paymentTerm';
import {useBook} from '../../hooks/useBook';
import {useAccount} from '../../hooks/useSession';
import {describeTerm} from '../../i18n/entryText';
import type {Translate} from '../../i18n/i18n';
import {
  paymentDetailsSchema,
  paymentDetailValues,
  type PaymentDetailValues,
} from '../howToPay/paymentDetailValues';
import type {Inputs} from '../Inputs';
import {QUICK_TERMS} from '../ledger/jobValues';
import {useSavingForm, type SavingForm} from '../useSavingForm';
import {useStoredValues} from '../useStoredValues';
import type {CountryValues} from './useCountryChoice';

type SetUpValues = CountryValues &
  PaymentDetailValues & {
    businessName: string;
    /** Empty for no default due date. */
    paymentTermDays: string;
  };

interface SetUpForm extends SavingForm<SetUpValues> {
  /** As chosen so far. It decides which payment details are asked for. */
  country: string;
  terms: {value: string; label: string}[];
}

function termsWith(ownTerm: number | null, t: Translate): SetUpForm['terms'] {
  const terms = [...new Set([...QUICK_TERMS, ownTerm ?? USUAL_TERM_DAYS])]
    .sort((a, b) => a - b)
    .map(days => ({value: String(days), label: describeTerm(days, t)}));
  return [...terms, {value: '', label: t('jobs.term.none')}];
}

/** A detail typed for another country is out of sight, so it is neither checked nor saved. */
function withoutHiddenDetails(
  values: SetUpValues,
  stored: PaymentDetails,
): SetUpValues {
  const asked = detailsAskedIn(values.country, stored);
  const shown = {...values};
  for (const detail of PAYMENT_DETAILS)
    if (!asked.includes(detail)) shown[detail] = '';
  return shown;
}

function setUpSchema(
  input: Inputs,
  stored: Settings,
): v.GenericSchema<SetUpValues, Partial<Settings>> {
  const business = v.object({
    businessName: input.optional(input.text(LIMITS.businessName)),
    country: v.string(),
    currency: input.currency(stored.currency),
    paymentTermDays: input.optional(
      input.wholeNumber(0, LIMITS.paymentTermDays),
    ),
  });
  return v.pipe(
    v.custom<SetUpValues>(() => true),
    v.transform(values => withoutHiddenDetails(values, stored)),
    v.intersect([business, paymentDetailsSchema(input, stored)]),
  );
}

export function useSetUpForm(): SetUpForm {
  const {t} = useTranslation();
  const {db} = useAccount();
  const settings = useBook(book => book.settings);
  const defaultValues: SetUpValues = {
    businessName: settings.businessName ?? '',
    country: settings.country,
    currency: settings.currency,
    paymentTermDays: String(settings.paymentTermDays ?? ''),
    ...paymentDetailValues(settings),
  };
  const savingForm = useSavingForm({
    defaultValues,
    schema: input => setUpSchema(input, settings),
    save: answers => finishSetUp(db, answers),
  });
  useStoredValues(savingForm, defaultValues);
  const country = useWatch({control: savingForm.form.control, name: 'country'});
  return {
    ...savingForm,
    country,
    terms: termsWith(settings.paymentTermDays, t),
  };
}
