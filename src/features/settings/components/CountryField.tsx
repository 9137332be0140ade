import type {BusinessValues} from '@ustapad/core/forms/useBusinessForm';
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
  const options = useMemo(
    () =>
      listCountries(language).map(({code, name}) => ({
        value: code,
        label: name,
      })),
    [language],
  );

  return (
    <FieldFrame label={label} hint={t('settings.business.countryHint')}>
      <PickerBox
        label={label}
        icon="earth"
        value={countryName(field.value, language)}
        placeholder={label}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <SearchableOptionSheet
          title={label}
          options={options}
          value={field.value}
          onChange={field.onChange}
          onClose={sheet.close}
        />
      )}
    </FieldFrame>
  );
}
