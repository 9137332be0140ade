import type {Customer} from '@ustapad/core/domain/records';
import {useLedger} from '@ustapad/core/hooks/useBook';
import type {CustomerSort} from '@ustapad/core/domain/customerList';
import {memo, type ReactNode} from 'react';
import {View} from 'react-native';

import {CustomerBalance} from '@components/customers';
import {Avatar, Card, Text} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import {CustomerCaption} from './CustomerCaption';

interface CustomerCardProps {
  customer: Customer;
  sort: CustomerSort;
}

/** Reads its own ledger, so a payment redraws this card and no other. */
export const CustomerCard = memo(function CustomerCard({
  customer,
  sort,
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
      <View className="flex-1 gap-0.5">
        <Text weight="semibold" numberOfLines={2}>
          {customer.name}
        </Text>
        <CustomerCaption ledger={ledger} sort={sort} />
      </View>
      <CustomerBalance ledger={ledger} />
    </Card>
  );
});
