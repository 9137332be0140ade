import {
  useCountryChoice,
  type CountryValues,
} from '@ustapad/core/forms/settings/useCountryChoice';
import {useLanguage} from '@ustapad/core/hooks/useSession';
import {countryName, listCountries} from '@ustapad/core/i18n/countries';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useToggle} from '@/hooks/useToggle';
import {SearchableOptionSheet} from '@components/filters';
import {FieldFrame, PickerBox} from '@components/form';
import type {FieldProps} from '@components/form/fieldProps';

export function CountryField<Values extends CountryValues>({
  control,
  hint,
}: Pick<FieldProps<Values>, 'control' | 'hint'>): ReactNode {
  const {t} = useTranslation();
  const language = useLanguage();
  const sheet = useToggle();
  const {country, choose} = useCountryChoice(control);
  const label = t('settings.business.country');
  const options = useMemo(
    () =>
      listCountries(language).map(({code, name, keywords}) => ({
        value: code,
        label: name,
        keywords,
      })),
    [language],
  );
  const chosenFirst = [
    ...options.filter(({value}) => value === country),
    ...options.filter(({value}) => value !== country),
  ];

  return (
    <FieldFrame label={label} hint={hint}>
      <PickerBox
        label={label}
        icon="earth"
        value={countryName(country, language)}
        placeholder={label}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <SearchableOptionSheet
          title={label}
          options={chosenFirst}
          value={country}
          onChange={choose}
          onClose={sheet.close}
        />
      )}
    </FieldFrame>
  );
}
