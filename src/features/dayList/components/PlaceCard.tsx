import type {Customer} from '@ustapad/core/domain/records/records';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {Icon, Text} from '@components/ui';

interface PlaceCardProps {
  customer: Customer;
  place: number;
  isPicked: boolean;
  onPress: () => void;
}

export function PlaceCard({
  customer,
  place,
  isPicked,
  onPress,
}: PlaceCardProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={`${place}. ${customer.name}`}
      aria-selected={isPicked}
      onPress={() => onPress()}
      className={`min-h-control flex-row items-center gap-gap rounded-card border px-card py-1.5 active:bg-brand-tint ${isPicked ? 'border-brand bg-brand-tint' : 'border-border bg-card'}`}>
      <Text tone="brand" weight="bold" className="min-w-5">
        {place}
      </Text>
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={1}>
          {customer.name}
        </Text>
        {customer.address ? (
          <Text variant="secondary" numberOfLines={1}>
            {customer.address}
          </Text>
        ) : null}
      </View>
      <Icon name="swap-vertical" tone={isPicked ? 'brand' : 'muted'} />
    </Pressable>
  );
}
