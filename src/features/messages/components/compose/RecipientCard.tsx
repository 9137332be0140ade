import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {CustomerBalance} from '@components/customers';
import {Avatar, Card, FigureRow, Text} from '@components/ui';
import {useLastReminded} from '../../hooks/useLastReminded';

export function RecipientCard({ledger}: {ledger: Ledger}): ReactNode {
  const {name, phone} = ledger.customer;
  const lastReminded = useLastReminded(ledger.lastRemindedAt);
  return (
    <Card className="gap-gap">
      <View className="flex-row items-center gap-gap">
        <Avatar name={name} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="secondary">{phone}</Text>
        </View>
      </View>
      <View className="flex-row border-t border-border pt-gap">
        <FigureRow figure={<CustomerBalance ledger={ledger} />}>
          <Text variant="secondary">{lastReminded}</Text>
        </FigureRow>
      </View>
    </Card>
  );
}
