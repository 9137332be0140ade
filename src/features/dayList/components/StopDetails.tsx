import type {StopRow} from '@ustapad/core/hooks/visits/useDayList';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {Amount, FigureRow, Text} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

export function StopDetails({row}: {row: StopRow}): ReactNode {
  const navigation = useAppNavigation();
  const {customerId, price, note} = row.visit;
  const {name, street, work, balance, missed} = row.text;

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('CustomerDetail', {customerId})}
      className="flex-1 py-2.5 pl-card active:opacity-60">
      <View className="flex-row">
        <FigureRow
          align="top"
          figure={price !== null && <Amount value={price} />}>
          <Text weight="semibold" numberOfLines={2}>
            {name}
          </Text>
        </FigureRow>
      </View>
      {street ? (
        <Text variant="secondary" tone="ink" numberOfLines={1}>
          {street}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="secondary" numberOfLines={2} className="shrink">
          {work}
        </Text>
        {balance && (
          <Text variant="secondary" tone={balance.tone} weight="medium">
            {balance.label}
          </Text>
        )}
      </View>
      {note ? <Text variant="secondary">{note}</Text> : null}
      {missed ? (
        <Text
          variant="secondary"
          tone={row.closed ? 'muted' : 'overdue'}
          weight="medium">
          {missed}
        </Text>
      ) : null}
    </Pressable>
  );
}
