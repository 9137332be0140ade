import type {BusinessValues} from '@ustapad/core/forms/settings/useBusinessForm';
import {useLanguage} from '@ustapad/core/hooks/useSession';
import {countryName, listCountries} from '@ustapad/core/i18n/countries';
import {useMemo, type ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useToggle} from '@/hooks/useToggle';
import {SearchableOptionSheet} from '@components/filters';
import {FieldFrame, PickerBox} from '@components/form';
import type {FieldProps} from '@components/form/fieldProps';

export function CountryField({
  control,
}: Pick<FieldProps<BusinessValues>, 'control'>): ReactNode {
  const {t} = useTranslation();
  const language = useLanguage();
  const sheet = useToggle();
  const {field} = useController({control, name: 'country'});
  const label = t('settings.business.country');
  const chosen = {
    value: field.value,
    label: countryName(field.value, language),
  };
  const others = useMemo(
    () =>
      listCountries(language)
        .filter(({code}) => code !== field.value)
        .map(({code, name}) => ({value: code, label: name})),
    [language, field.value],
  );

  return (
    <FieldFrame label={label} hint={t('settings.business.countryHint')}>
      <PickerBox
        label={label}
        icon="earth"
        value={chosen.label}
        placeholder={label}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <SearchableOptionSheet
          title={label}
          options={[chosen, ...others]}
          value={field.value}
          onChange={field.onChange}
          onClose={sheet.close}
        />
      )}
    </FieldFrame>
  );
}
