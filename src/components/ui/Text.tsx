import {fontSize} from '@ustapad/core/theme/tokens';
import type {ReactNode} from 'react';
import {Text as NativeText, type TextProps as NativeProps} from 'react-native';

import type {Tone} from '@theme/tones';
import {useToneColor} from '@theme/useColors';

const WEIGHTS = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
} as const;

// Text that is already large grows less with the system's text size.
const VARIANTS = {
  balance: {weight: 'bold', tone: 'ink', lineHeight: 44, maxScale: 1.2},
  title: {weight: 'bold', tone: 'ink', lineHeight: 30, maxScale: 1.3},
  section: {weight: 'semibold', tone: 'ink', lineHeight: 24, maxScale: 1.6},
  body: {weight: 'regular', tone: 'ink', lineHeight: 22, maxScale: 2},
  secondary: {weight: 'regular', tone: 'muted', lineHeight: 20, maxScale: 2},
  caption: {weight: 'regular', tone: 'muted', lineHeight: 16, maxScale: 2},
} as const;

export type TextVariant = keyof typeof VARIANTS;

export interface TextProps extends NativeProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: keyof typeof WEIGHTS;
}

/**
 * Size, colour and weight are props, and `className` is for layout only:
 * NativeWind settles two clashing classes by their order in the style sheet,
 * so a caller's class could not be relied on to beat the variant's.
 */
export function Text({
  variant = 'body',
  tone,
  weight,
  style,
  ...props
}: TextProps): ReactNode {
  const defaults = VARIANTS[variant];
  const color = useToneColor(tone ?? defaults.tone);
  const type = {
    fontSize: fontSize[variant],
    lineHeight: defaults.lineHeight,
    fontWeight: WEIGHTS[weight ?? defaults.weight],
    color,
  };
  return (
    <NativeText
      maxFontSizeMultiplier={defaults.maxScale}
      style={[type, style]}
      {...props}
    />
  );
}
