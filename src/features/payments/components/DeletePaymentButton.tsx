import type {PaymentForm} from '@ustapad/core/forms/usePaymentForm';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useDeleteWithUndo} from '@/hooks/useDeleteWithUndo';
import {IconButton} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

export function DeletePaymentButton({
  saving,
}: {
  saving: PaymentForm;
}): ReactNode {
  const {form, kind, paymentId} = saving;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const deleteWithUndo = useDeleteWithUndo();

  async function deletePayment(): Promise<void> {
    const isDeleted = await deleteWithUndo(
      'payments',
      paymentId,
      t(`payments.deleted.${kind}`),
    );
    if (!isDeleted) return;
    form.reset();
    navigation.goBack();
  }

  return (
    <IconButton
      icon="trash-can-outline"
      tone="overdue"
      label={t('common.delete')}
      onPress={deletePayment}
    />
  );
}
