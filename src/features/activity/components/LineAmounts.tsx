import type {ActivityText} from '@ustapad/core/i18n/activityText';
import type {ReactNode} from 'react';
import {View, type TextStyle} from 'react-native';

import {Text} from '@components/ui';

const FIGURES: TextStyle = {fontVariant: ['tabular-nums']};
const STRUCK_OUT: TextStyle = {...FIGURES, textDecorationLine: 'line-through'};

export function LineAmounts({
  kind,
  amount,
  amountBefore,
  time,
}: ActivityText & {time: string}): ReactNode {
  return (
    <View className="items-end">
      {amount !== null && (
        <Text
          weight="semibold"
          tone={kind === 'payments' ? 'paid' : 'ink'}
          maxFontSizeMultiplier={1.3}
          style={FIGURES}>
          {amount}
        </Text>
      )}
      {amountBefore !== null && (
        <Text
          variant="secondary"
          maxFontSizeMultiplier={1.3}
          style={STRUCK_OUT}>
          {amountBefore}
        </Text>
      )}
      <Text variant="caption" maxFontSizeMultiplier={1.3} className="pt-0.5">
        {time}
      </Text>
    </View>
  );
}
