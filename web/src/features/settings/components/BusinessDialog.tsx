import {useBusinessForm} from '@ustapad/core/forms/settings/useBusinessForm';
import {useLanguage} from '@ustapad/core/hooks/useSession';
import {listCountries} from '@ustapad/core/i18n/countries';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {showToast} from '@/store/toast.store';
import {FormDialog} from '@components/dialogs/FormDialog';
import {FieldPair} from '@components/form/Field';
import {SelectField} from '@components/form/SelectField';
import {TextArea, TextField} from '@components/form/TextField';

export function BusinessDialog({onClose}: {onClose(): void}): ReactNode {
  const {t} = useTranslation();
  const countries = listCountries(useLanguage());
  const saving = useBusinessForm();
  const {form} = saving;
  const {field: country} = useController({
    control: form.control,
    name: 'country',
  });

  return (
    <FormDialog
      title={t('settings.business.title')}
      saving={saving}
      onClose={onClose}
      onSaved={() => showToast({message: t('common.saved')})}>
      <FieldPair>
        <TextField
          data-first
          form={form}
          name="businessName"
          label={t('settings.business.name')}
        />
        <TextField
          form={form}
          name="businessPhone"
          type="tel"
          label={t('settings.business.phone')}
        />
      </FieldPair>
      <TextArea
        form={form}
        name="businessAddress"
        label={t('settings.business.address')}
      />
      <FieldPair>
        <SelectField
          {...country}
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
          name="currency"
          label={t('settings.business.currency')}
          hint={t('settings.business.currencyHint')}
        />
      </FieldPair>
      <TextField
        form={form}
        name="paymentTermDays"
        inputMode="numeric"
        label={t('settings.business.paymentTerm')}
        hint={t('settings.business.paymentTermHint')}
      />
    </FormDialog>
  );
}
