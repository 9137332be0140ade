import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import {Plus, Wallet} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {addEntryFor} from '@/store/dialog.store';
import {CustomerEntryTable} from '@components/table/EntryTable';
import {Button} from '@components/ui/Button';
import {EmptyState} from '@components/ui/EmptyState';
import {usePaymentColumns} from '../hooks/usePaymentColumns';

export function PaymentsTab({
  ledger: {customer, payments},
}: {
  ledger: Ledger;
}): ReactNode {
  const {t} = useTranslation();
  const columns = usePaymentColumns();
  const empty = (
    <EmptyState
      icon={Wallet}
      title={t('payments.empty.title')}
      message={t('payments.empty.message')}>
      <Button icon={Plus} onClick={() => addEntryFor('payment', customer.id)}>
        {t('payments.add')}
      </Button>
    </EmptyState>
  );
  return (
    <CustomerEntryTable
      label={t('customers.tabs.payments')}
      customer={customer}
      entries={payments}
      columns={columns}
      empty={empty}
    />
  );
}
