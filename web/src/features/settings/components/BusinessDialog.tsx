import {useBusinessForm} from '@ustapad/core/forms/settings/useBusinessForm';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {showToast} from '@/store/toast.store';
import {FormDialog} from '@components/dialogs/FormDialog';
import {FieldPair} from '@components/form/Field';
import {TextArea, TextField} from '@components/form/TextField';
import {CountryAndCurrency} from '@components/settings/CountryAndCurrency';

export function BusinessDialog({onClose}: {onClose(): void}): ReactNode {
  const {t} = useTranslation();
  const saving = useBusinessForm();
  const {form} = saving;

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
      <CountryAndCurrency form={form} />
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
