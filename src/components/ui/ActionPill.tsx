import type {ReactNode} from 'react';
import {Pressable} from 'react-native';

import type {Action} from './action';
import {Icon} from './Icon';
import {Spinner} from './Spinner';
import {Text} from './Text';

interface ActionPillProps extends Required<Action> {
  busy?: boolean;
  disabled?: boolean;
}

/** A lesser action, beside a screen's main buttons. */
export function ActionPill({
  icon,
  label,
  onPress,
  busy = false,
  disabled = false,
}: ActionPillProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`min-h-touch max-w-full flex-row items-center justify-center gap-1.5 rounded-full border border-border bg-card px-3.5 py-1 active:bg-border ${disabled ? 'opacity-40' : ''}`}>
      {busy ? <Spinner /> : <Icon name={icon} size={20} tone="brand" />}
      <Text variant="secondary" tone="ink" weight="semibold" className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
