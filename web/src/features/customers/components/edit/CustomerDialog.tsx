import {
  useResultText,
  type ResultText,
} from '@ustapad/core/hooks/useResultText';
import type {Id} from '@ustapad/core/domain/records/fields';
import {useCustomerForm} from '@ustapad/core/forms/customers/useCustomerForm';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigate} from 'react-router';

import {closeDialog, openDialog, type Dialogs} from '@/store/dialog.store';
import {showToast} from '@/store/toast.store';
import {CustomerFormDialog} from '@components/dialogs/CustomerFormDialog';
import {JustSavedNotice} from '@components/dialogs/JustSavedNotice';
import {CustomerFields} from './CustomerFields';

export function CustomerDialog({
  customerId: existingId,
  name,
  justSaved,
  addAnother,
  onAdded,
}: Dialogs['customer']): ReactNode {
  const {t} = useTranslation();
  const resultText = useResultText();
  const navigate = useNavigate();
  const saving = useCustomerForm(existingId, name);
  const {customerId} = saving;
  const isNew = existingId === undefined;
  const savedText = (): ResultText =>
    resultText(t('customers.saved'), 'customers', customerId);

  function afterSaving(): void {
    if (onAdded) return onAdded(customerId);
    showToast(savedText());
    if (isNew) void navigate(`/customers/${customerId}`);
  }

  function openInstead(otherId: Id): void {
    closeDialog();
    if (onAdded) onAdded(otherId);
    else void navigate(`/customers/${otherId}`);
  }

  return (
    <CustomerFormDialog
      customerId={customerId}
      title={t(isNew ? 'customers.add' : 'customers.edit')}
      saving={saving}
      isAlreadyTyped={Boolean(name)}
      onClose={closeDialog}
      onSaved={afterSaving}
      onSavedForAnother={addAnother && (() => addAnother(savedText()))}
      onDelete={
        isNew
          ? undefined
          : () => openDialog({type: 'deleteCustomer', customerId})
      }>
      <JustSavedNotice saved={justSaved} />
      <CustomerFields saving={saving} onOpen={openInstead} />
    </CustomerFormDialog>
  );
}
