import type {ActivityText} from '@ustapad/core/i18n/activityText';
import type {ReactNode} from 'react';
import {View, type TextStyle} from 'react-native';

import {Text} from '@components/ui';

const FIGURES: TextStyle = {fontVariant: ['tabular-nums']};
const STRUCK_OUT: TextStyle = {...FIGURES, textDecorationLine: 'line-through'};

export function LineAmounts({
  tone,
  amount,
  amountBefore,
}: ActivityText): ReactNode {
  return (
    <View className="items-end">
      {amount !== null && (
        <Text
          weight="semibold"
          tone={tone === 'paid' ? 'paid' : 'ink'}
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
    </View>
  );
}
