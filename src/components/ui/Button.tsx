import type {ReactNode} from 'react';
import {Pressable} from 'react-native';

import type {Action} from './action';
import {Icon} from './Icon';
import {Spinner} from './Spinner';
import {Text} from './Text';

const VARIANTS = {
  primary: {
    tone: 'inverse',
    box: 'min-h-control bg-brand active:bg-brand-pressed',
  },
  secondary: {
    tone: 'ink',
    box: 'min-h-control border border-border bg-card active:bg-border',
  },
  danger: {tone: 'inverse', box: 'min-h-control bg-overdue active:opacity-80'},
  text: {tone: 'brand', box: 'min-h-touch active:bg-border'},
  dangerText: {tone: 'overdue', box: 'min-h-touch active:bg-border'},
} as const;

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  /** A drawing in place of `icon`, such as another company's logo. */
  logo?: ReactNode;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

/** Paper's button cuts a long label short, so this one is our own and wraps it. */
export function Button({
  label,
  onPress,
  icon,
  logo,
  variant = 'primary',
  busy = false,
  disabled = false,
  className = '',
}: ButtonProps): ReactNode {
  const {tone, box} = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-control px-3 py-2 ${box} ${disabled ? 'opacity-40' : ''} ${className}`}>
      {busy && <Spinner tone={tone} />}
      {icon && !busy && <Icon name={icon} size={20} tone={tone} />}
      {!busy && logo}
      <Text
        tone={tone}
        weight="semibold"
        maxFontSizeMultiplier={1.5}
        className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
