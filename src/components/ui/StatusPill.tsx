import type {ReactNode} from 'react';
import {View} from 'react-native';

import {tintClasses, type TintedTone} from '@theme/tones';
import {useToneColor} from '@theme/useColors';
import {Text} from './Text';

interface StatusPillProps {
  label: string;
  tone?: TintedTone;
  /** For a group's own colour. */
  dotColor?: string;
}

export function StatusPill({
  label,
  tone = 'muted',
  dotColor,
}: StatusPillProps): ReactNode {
  const toneColor = useToneColor(tone);
  return (
    <View
      className={`shrink flex-row items-center gap-1.5 rounded-full px-2 py-0.5 ${tintClasses[tone]}`}>
      <View
        className="h-1.5 w-1.5 rounded-full"
        style={{backgroundColor: dotColor ?? toneColor}}
      />
      <Text
        variant="caption"
        tone={tone}
        weight="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        className="shrink">
        {label}
      </Text>
    </View>
  );
}
