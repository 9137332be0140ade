import type {ReactNode} from 'react';
import {View} from 'react-native';

export interface DayDot {
  color: string;
  shape: 'round' | 'ring' | 'square';
  /** What the dot means, for screen readers. */
  label: string;
  /** Written beside the dot. */
  count?: number;
}

export function CalendarDot({color, shape}: DayDot): ReactNode {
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
