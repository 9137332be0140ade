import {
  useCountryChoice,
  type CountryValues,
} from '@ustapad/core/forms/settings/useCountryChoice';
import {useLanguage} from '@ustapad/core/hooks/useSession';
import {listCountries} from '@ustapad/core/i18n/countries';
import type {ReactNode} from 'react';
import type {Path} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FieldPair} from '@components/form/Field';
import {SelectField} from '@components/form/SelectField';
import {TextField, type BoundField} from '@components/form/TextField';

export function CountryAndCurrency<Values extends CountryValues>({
  form,
}: Pick<BoundField<Values>, 'form'>): ReactNode {
  const {t} = useTranslation();
  const countries = listCountries(useLanguage());
  const {country, choose} = useCountryChoice(form.control);

  return (
    <FieldPair>
      <SelectField
        value={country}
        onChange={choose}
        label={t('settings.business.country')}
        hint={t('settings.business.countryHint')}>
        {countries.map(({code, name}) => (
          <option key={code} value={code}>
            {name}
          </option>
        ))}
      </SelectField>
      <TextField
        form={form}
        name={'currency' as Path<Values>}
        label={t('settings.business.currency')}
        hint={t('settings.business.currencyHint')}
      />
    </FieldPair>
  );
}
