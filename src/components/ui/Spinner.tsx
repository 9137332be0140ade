import type {ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';

import type {Tone} from '@theme/tones';
import {useToneColor} from '@theme/useColors';

interface SpinnerProps {
  tone?: Tone;
  size?: 'small' | 'large';
}

export function Spinner({tone = 'brand', size}: SpinnerProps): ReactNode {
  return <ActivityIndicator size={size} color={useToneColor(tone)} />;
}
