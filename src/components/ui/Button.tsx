import type {ReactNode} from 'react';
import {Pressable} from 'react-native';

import type {Action} from './action';
import {Icon} from './Icon';
import {Spinner} from './Spinner';
import {Text} from './Text';

const VARIANTS = {
  primary: {tone: 'inverse', box: 'bg-brand active:bg-brand-pressed'},
  secondary: {
    tone: 'ink',
    box: 'border border-border bg-card active:bg-border',
  },
  danger: {tone: 'inverse', box: 'bg-overdue active:opacity-80'},
  text: {tone: 'brand', box: 'active:bg-border'},
  dangerText: {tone: 'overdue', box: 'active:bg-border'},
} as const;

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  /** A drawing in place of `icon`, such as another company's logo. */
  logo?: ReactNode;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  disabled?: boolean;
  /** Only as tall as a thumb needs. A button with no fill or border always is. */
  compact?: boolean;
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
  compact = variant === 'text' || variant === 'dangerText',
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
      className={`flex-row items-center justify-center gap-2 rounded-control px-3 py-2 ${compact ? 'min-h-touch' : 'min-h-control'} ${box} ${disabled ? 'opacity-40' : ''} ${className}`}>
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
