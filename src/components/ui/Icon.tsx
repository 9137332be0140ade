import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type {ReactNode} from 'react';

import type {Tone} from '@theme/tones';
import {useToneColor} from '@theme/useColors';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  /** Take the `-outline` form where there is one. */
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Hidden from screen readers: the control around it carries the label. */
export function Icon({name, size = 22, tone = 'muted'}: IconProps): ReactNode {
  const color = useToneColor(tone);
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
  );
}
