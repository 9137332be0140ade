import {useBusinessForm} from '@ustapad/core/forms/settings/useBusinessForm';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useSnackbar} from '@/providers/SnackbarProvider';
import {FormScreen, TextField} from '@components/form';
import {CountryField} from '@components/settings/CountryField';
import {Text} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import {CurrencyField} from './CurrencyField';

export function BusinessForm(): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const snackbar = useSnackbar();
  const saving = useBusinessForm();
  const {control} = saving.form;

  function finish(): void {
    snackbar.show(t('common.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('settings.business.title')}
      saving={saving}
      onSaved={finish}>
      <Text variant="secondary">{t('settings.business.about')}</Text>
      <TextField
        control={control}
        name="businessName"
        label={t('settings.business.name')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="businessPhone"
        label={t('settings.business.phone')}
        inputMode="tel"
        autoComplete="tel"
      />
      <TextField
        control={control}
        name="businessAddress"
        label={t('settings.business.address')}
        autoCapitalize="words"
        multiline
      />
      <CountryField
        control={control}
        hint={t('settings.business.countryHint')}
      />
      <CurrencyField control={control} />
      <TextField
        control={control}
        name="paymentTermDays"
        label={t('settings.business.paymentTerm')}
        hint={t('settings.business.paymentTermHint')}
        placeholder={t('common.none')}
        inputMode="numeric"
      />
    </FormScreen>
  );
}
