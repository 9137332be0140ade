import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {CustomerBalance} from '@components/customers';
import {Avatar, ListRow} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import {ReportCard} from './ReportCard';

export function LargestDebtsCard({ledgers}: {ledgers: Ledger[]}): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  if (ledgers.length === 0) return null;
  return (
    <ReportCard title={t('reports.largestDebts')}>
      {ledgers.map(({customer, balance, overdue}) => (
        <ListRow
          key={customer.id}
          title={customer.name}
          leading={<Avatar name={customer.name} size={36} />}
          trailing={null}
          figure={<CustomerBalance ledger={{balance, overdue}} />}
          onPress={() =>
            navigation.navigate('CustomerDetail', {customerId: customer.id})
          }
        />
      ))}
    </ReportCard>
  );
}
