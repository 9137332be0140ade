import type {Money} from '@ustapad/core/domain/records/fields';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {Amount, Icon, ProgressBar, Text} from '@components/ui';
import type {Tone} from '@theme/tones';

const ROW = 'min-h-touch flex-row items-center gap-2 px-card py-2.5';

interface ShareRowProps {
  label: string;
  note: string;
  amount: Money;
  total: Money;
  tone: Tone;
  onPress?: () => void;
}

/** One part of a total, with a bar as long as its share. */
export function ShareRow({
  label,
  note,
  amount,
  total,
  tone,
  onPress,
}: ShareRowProps): ReactNode {
  const format = useFormat();
  const spoken = `${label}, ${format.money(amount)}, ${note}`;
  const content = (
    <View aria-hidden className="flex-1 gap-1.5">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="secondary" tone="ink" weight="medium">
            {label}
          </Text>
          <Text variant="caption">{note}</Text>
        </View>
        <Amount value={amount} />
      </View>
      <ProgressBar fraction={amount / total} label={label} tone={tone} />
    </View>
  );

  if (!onPress)
    return (
      <View accessible aria-label={spoken} className={ROW}>
        {content}
      </View>
    );
  return (
    <Pressable
      role="button"
      aria-label={spoken}
      onPress={() => onPress()}
      className={`${ROW} active:bg-brand-tint`}>
      {content}
      <Icon name="chevron-right" size={20} />
    </Pressable>
  );
}
