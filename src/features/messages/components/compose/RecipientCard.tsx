import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import {describeDestination} from '@ustapad/core/domain/messages/destinations';
import type {ChannelChoice} from '@ustapad/core/hooks/messages/useChannelChoice';
import {useLastReminded} from '@ustapad/core/hooks/messages/useLastReminded';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CustomerBalance} from '@components/customers';
import {ChipRow, FilterChip} from '@components/filters';
import {Card, FigureRow, Text} from '@components/ui';

interface RecipientCardProps {
  ledger: Ledger;
  choice: ChannelChoice;
}

export function RecipientCard({
  ledger,
  choice: {channels, destination, choose},
}: RecipientCardProps): ReactNode {
  const {t} = useTranslation();
  const lastReminded = useLastReminded(ledger.lastRemindedAt);
  return (
    <Card className="gap-1 pb-2">
      <View className="flex-row">
        <FigureRow figure={<CustomerBalance ledger={ledger} />}>
          <Text weight="semibold" numberOfLines={2}>
            {ledger.customer.name}
          </Text>
          <Text variant="caption">{lastReminded}</Text>
        </FigureRow>
      </View>
      <Text variant="secondary" tone="ink">
        {describeDestination(destination)}
      </Text>
      <ChipRow wrap>
        {channels.map(channel => (
          <FilterChip
            key={channel}
            role="radio"
            label={t(`messages.channels.${channel}`)}
            selected={channel === destination.channel}
            onPress={() => choose(channel)}
          />
        ))}
      </ChipRow>
    </Card>
  );
}
