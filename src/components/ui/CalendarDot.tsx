import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {Tone} from '@theme/tones';
import {useToneColor} from '@theme/useColors';

export interface DayDot {
  tone: Tone;
  shape: 'round' | 'ring' | 'square';
  /** What the dot means, for screen readers. */
  label: string;
  /** Written beside the dot. */
  count?: number;
}

export function CalendarDot({tone, shape}: DayDot): ReactNode {
  const color = useToneColor(tone);
  return (
    <View
      className={`h-[7px] w-[7px] border-2 ${shape === 'square' ? 'rounded-[1px]' : 'rounded-full'}`}
      style={{
        borderColor: color,
        backgroundColor: shape === 'ring' ? 'transparent' : color,
      }}
    />
  );
}
