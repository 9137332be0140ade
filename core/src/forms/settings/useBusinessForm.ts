import * as v from 'valibot';

import {updateSettings} from '../../data/actions/settings/settings';
import {LIMITS} from '../../domain/records/limits';
import {useBook} from '../../hooks/useBook';
import {useAccount} from '../../hooks/useSession';
import {useSavingForm, type SavingForm} from '../useSavingForm';
import {useStoredValues} from '../useStoredValues';
import type {CountryValues} from './useCountryChoice';

type BusinessValues = CountryValues & {
  businessName: string;
  businessPhone: string;
  businessAddress: string;
  /** Empty for no default due date. */
  paymentTermDays: string;
};

export function useBusinessForm(): SavingForm<BusinessValues> {
  const {db} = useAccount();
  const settings = useBook(state => state.settings);
  const defaultValues = {
    businessName: settings.businessName ?? '',
    businessPhone: settings.businessPhone ?? '',
    businessAddress: settings.businessAddress ?? '',
    country: settings.country,
    currency: settings.currency,
    paymentTermDays: String(settings.paymentTermDays ?? ''),
  };
  const savingForm = useSavingForm({
    defaultValues,
    schema: input =>
      v.object({
        businessName: input.optional(input.text(LIMITS.businessName)),
        businessPhone: input.optional(input.text(LIMITS.phone)),
        businessAddress: input.optional(input.text(LIMITS.address)),
        country: v.string(),
        currency: input.currency(settings.currency),
        paymentTermDays: input.optional(
          input.wholeNumber(0, LIMITS.paymentTermDays),
        ),
      }),
    save: fields => updateSettings(db, fields),
  });
  useStoredValues(savingForm, defaultValues);
  return savingForm;
}
