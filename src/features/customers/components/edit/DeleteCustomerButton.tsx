import {useResultText} from '@ustapad/core/hooks/useResultText';
import type {CustomerForm} from '@ustapad/core/forms/customers/useCustomerForm';
import {useLedger} from '@ustapad/core/hooks/useBook';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useDeleteWithUndo} from '@/hooks/useDeleteWithUndo';
import {useToggle} from '@/hooks/useToggle';
import {ConfirmDialog, IconButton} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

export function DeleteCustomerButton({
  saving,
}: {
  saving: CustomerForm;
}): ReactNode {
  const {customerId, form} = saving;
  const {t} = useTranslation();
  const resultText = useResultText();
  const navigation = useAppNavigation();
  const deleteWithUndo = useDeleteWithUndo();
  const dialog = useToggle();
  const ledger = useLedger(customerId);

  async function deleteCustomer(): Promise<void> {
    const isDeleted = await deleteWithUndo(
      'customers',
      customerId,
      resultText(t('customers.deleted'), 'customers', customerId),
    );
    if (!isDeleted) return;
    form.reset();
    navigation.popToTop();
  }

  if (!ledger) return null;
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        tone="overdue"
        label={t('customers.delete.action')}
        onPress={dialog.open}
      />
      <ConfirmDialog
        visible={dialog.isOpen}
        title={t('customers.delete.title')}
        message={t('customers.delete.message', {name: ledger.customer.name})}
        confirmLabel={t('common.delete')}
        onConfirm={deleteCustomer}
        onClose={dialog.close}
      />
    </>
  );
}
