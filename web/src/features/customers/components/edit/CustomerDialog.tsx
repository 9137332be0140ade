import {useResultText} from '@ustapad/core/hooks/useResultText';
import type {Id} from '@ustapad/core/domain/records/fields';
import {useCustomerForm} from '@ustapad/core/forms/customers/useCustomerForm';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigate} from 'react-router';

import {closeDialog, openDialog, type Dialogs} from '@/store/dialog.store';
import {showToast} from '@/store/toast.store';
import {FormDialog} from '@components/dialogs/FormDialog';
import {Notice} from '@components/ui/Notice';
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
  const {customerId, form} = saving;
  const isNew = existingId === undefined;

  function afterSaving(): void {
    if (onAdded) return onAdded(customerId);
    showToast(resultText(t('customers.saved'), 'customers', customerId));
    if (isNew) void navigate(`/customers/${customerId}`);
  }

  function openInstead(otherId: Id): void {
    closeDialog();
    if (onAdded) onAdded(otherId);
    else void navigate(`/customers/${otherId}`);
  }

  return (
    <FormDialog
      title={t(isNew ? 'customers.add' : 'customers.edit')}
      saving={saving}
      onClose={closeDialog}
      onSaved={afterSaving}
      onSavedForAnother={
        addAnother &&
        (() => addAnother(`${t('customers.saved')}: ${form.getValues('name')}`))
      }
      onDelete={
        isNew
          ? undefined
          : () => openDialog({type: 'deleteCustomer', customerId})
      }>
      <Notice kind="success">{justSaved}</Notice>
      <CustomerFields saving={saving} onOpen={openInstead} />
    </FormDialog>
  );
}
