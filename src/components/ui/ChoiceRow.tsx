import type {ReactNode} from 'react';
import {Pressable} from 'react-native';

import {Icon} from './Icon';
import {ROW_CLASSES, RowText} from './RowText';

const MARKS = {
  checkbox: {on: 'checkbox-marked', off: 'checkbox-blank-outline'},
  radio: {on: 'radiobox-marked', off: 'radiobox-blank'},
} as const;

interface ChoiceRowProps {
  title: string;
  subtitle?: string | null;
  checked: boolean;
  onPress: () => void;
  role?: keyof typeof MARKS;
  leading?: ReactNode;
  trailing?: ReactNode;
  disabled?: boolean;
}

/** A whole row that acts as one checkbox or radio button. */
export function ChoiceRow({
  title,
  subtitle,
  checked,
  onPress,
  role = 'checkbox',
  leading,
  trailing,
  disabled = false,
}: ChoiceRowProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:bg-brand-tint ${disabled ? 'opacity-60' : ''}`}>
      <Icon
        name={checked ? MARKS[role].on : MARKS[role].off}
        size={24}
        tone={checked && !disabled ? 'brand' : 'muted'}
      />
      {leading}
      <RowText title={title} subtitle={subtitle} figure={trailing} />
    </Pressable>
  );
}
