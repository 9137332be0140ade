import {useController, type Path} from 'react-hook-form';

import {currencyOf} from '../../domain/settings/currencyOf';
import {isSameCurrency} from '../../domain/values/currency';
import type {SavingForm} from '../useSavingForm';

export type CountryValues = {country: string; currency: string};

interface CountryChoice {
  country: string;
  choose(country: string): void;
}

/** The form's currency follows its country, unless the user works in a foreign one. */
export function useCountryChoice<Values extends CountryValues>(
  control: SavingForm<Values>['form']['control'],
): CountryChoice {
  const country = useController({
    control,
    name: 'country' as Path<Values>,
  }).field;
  const currency = useController({
    control,
    name: 'currency' as Path<Values>,
  }).field;

  function choose(chosen: string): void {
    if (chosen === country.value) return;
    if (isSameCurrency(currency.value, currencyOf(country.value)))
      currency.onChange(currencyOf(chosen));
    country.onChange(chosen);
  }

  return {country: country.value, choose};
}
