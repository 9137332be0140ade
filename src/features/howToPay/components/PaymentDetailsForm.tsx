import {usePaymentDetailsForm} from '@ustapad/core/forms/howToPay/usePaymentDetailsForm';
import {useBook} from '@ustapad/core/hooks/useBook';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useSnackbar} from '@/providers/SnackbarProvider';
import {FormScreen} from '@components/form';
import {PaymentDetailFields} from '@components/howToPay/PaymentDetailFields';
import {Text} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

export function PaymentDetailsForm(): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const snackbar = useSnackbar();
  const country = useBook(book => book.settings.country);
  const saving = usePaymentDetailsForm();

  function finish(): void {
    snackbar.show(t('common.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('howToPay.settings.title')}
      saving={saving}
      onSaved={finish}>
      <Text variant="secondary">{t('howToPay.settings.about')}</Text>
      <PaymentDetailFields control={saving.form.control} country={country} />
    </FormScreen>
  );
}
