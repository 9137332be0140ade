import {DEFAULT_QUERY} from '@ustapad/core/domain/customerList';
import type {Customer} from '@ustapad/core/domain/records';
import {useLedger} from '@ustapad/core/hooks/useBook';
import {useCustomerList} from '@ustapad/core/hooks/useCustomerList';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Amount, Avatar, Card, List, Screen, Text} from '@components/ui';

function CustomerCard({customer}: {customer: Customer}): ReactNode {
  const ledger = useLedger(customer.id);
  return (
    <Card className="flex-row items-center gap-gap">
      <Avatar name={customer.name} />
      <Text weight="semibold" numberOfLines={2} className="flex-1">
        {customer.name}
      </Text>
      {ledger && <Amount value={ledger.balance} />}
    </Card>
  );
}

export function CustomersScreen(): ReactNode {
  const {t} = useTranslation();
  const customers = useCustomerList(DEFAULT_QUERY);
  return (
    <Screen title={t('common.tabs.customers')} scroll={false}>
      <List
        data={customers}
        keyExtractor={customer => customer.id}
        renderItem={({item}) => <CustomerCard customer={item} />}
      />
    </Screen>
  );
}
