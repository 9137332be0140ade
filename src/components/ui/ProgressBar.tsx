import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {Tone} from '@theme/tones';
import {useToneColor} from '@theme/useColors';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read out by screen readers. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({
  fraction,
  label,
  tone = 'brand',
}: ProgressBarProps): ReactNode {
  const color = useToneColor(tone);
  const percent = fraction > 0 ? Math.round(Math.min(fraction, 1) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 self-stretch overflow-hidden rounded-full bg-border">
      <View
        className="h-2 rounded-full"
        style={{width: `${percent}%`, backgroundColor: color}}
      />
    </View>
  );
}
