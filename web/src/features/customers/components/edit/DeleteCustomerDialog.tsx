import {useBook} from '@ustapad/core/hooks/useBook';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigate} from 'react-router';

import {useDelete} from '@/hooks/useDelete';
import {closeDialog, type Dialogs} from '@/store/dialog.store';
import {ConfirmDialog} from '@components/dialogs/ConfirmDialog';

export function DeleteCustomerDialog({
  customerId,
}: Dialogs['deleteCustomer']): ReactNode {
  const {t} = useTranslation();
  const navigate = useNavigate();
  const remove = useDelete();
  const name = useBook(book => book.records.customers.get(customerId)?.name);

  function confirm(): void {
    remove('customers', customerId, t('customers.deleted'));
    void navigate('/customers', {replace: true});
  }

  return (
    <ConfirmDialog
      title={t('customers.delete.title')}
      confirmLabel={t('customers.delete.action')}
      onConfirm={confirm}
      onClose={closeDialog}>
      <p className="text-muted">{t('customers.delete.message', {name})}</p>
    </ConfirmDialog>
  );
}
