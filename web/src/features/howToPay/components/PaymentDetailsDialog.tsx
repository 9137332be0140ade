import {usePaymentDetailsForm} from '@ustapad/core/forms/howToPay/usePaymentDetailsForm';
import {useBook} from '@ustapad/core/hooks/useBook';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {showToast} from '@/store/toast.store';
import {FormDialog} from '@components/dialogs/FormDialog';
import {PaymentDetailFields} from '@components/howToPay/PaymentDetailFields';

export function PaymentDetailsDialog({onClose}: {onClose(): void}): ReactNode {
  const {t} = useTranslation();
  const country = useBook(book => book.settings.country);
  const saving = usePaymentDetailsForm();
  return (
    <FormDialog
      title={t('howToPay.settings.title')}
      saving={saving}
      onClose={onClose}
      onSaved={() => showToast({message: t('common.saved')})}>
      <PaymentDetailFields form={saving.form} country={country} />
    </FormDialog>
  );
}
