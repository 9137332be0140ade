import type {CustomerSort} from '@ustapad/core/domain/customers/customerList';
import type {Customer} from '@ustapad/core/domain/records/records';
import {useLedger} from '@ustapad/core/hooks/useBook';
import {memo, type ReactNode} from 'react';

import {CustomerBalance} from '@components/customers';
import {Avatar, Card, FigureRow, Text} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import {CustomerCaption} from './CustomerCaption';

interface CustomerCardProps {
  customer: Customer;
  sort: CustomerSort;
  search: string;
}

/** Reads its own ledger, so a payment redraws this card and no other. */
export const CustomerCard = memo(function CustomerCard({
  customer,
  sort,
  search,
}: CustomerCardProps): ReactNode {
  const navigation = useAppNavigation();
  const ledger = useLedger(customer.id);
  if (!ledger) return null;

  return (
    <Card
      flush
      className="flex-row items-center gap-2.5 p-gap"
      onPress={() =>
        navigation.navigate('CustomerDetail', {customerId: customer.id})
      }>
      <Avatar name={customer.name} size={40} />
      <FigureRow figure={<CustomerBalance ledger={ledger} />}>
        <Text weight="semibold" numberOfLines={2}>
          {customer.name}
        </Text>
        <CustomerCaption ledger={ledger} sort={sort} search={search} />
      </FigureRow>
    </Card>
  );
});
