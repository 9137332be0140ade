import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import {Plus, Wallet} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {addEntryFor} from '@/store/dialog.store';
import {useEntryRows} from '@components/table/entryParts';
import {RecordTable} from '@components/table/RecordTable';
import {Button} from '@components/ui/Button';
import {EmptyState} from '@components/ui/EmptyState';
import {usePaymentTable} from '../hooks/usePaymentTable';

export function PaymentsTab({
  ledger: {customer, payments},
}: {
  ledger: Ledger;
}): ReactNode {
  const {t} = useTranslation();
  const {tableProps} = usePaymentTable(
    useEntryRows(customer, payments),
    'oneCustomer',
  );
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
    <RecordTable
      {...tableProps}
      search={{label: t('web.payments.searchOwn')}}
      empty={empty}
    />
  );
}
