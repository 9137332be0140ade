import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {Icon, Text, type Action, type IconName} from '@components/ui';
import {useKeptInSight} from './useKeptInSight';

interface FilterChipProps extends Action {
  selected?: boolean;
  /** "radio" for one of a set; "checkbox" for a filter that is on or off. */
  role?: 'button' | 'radio' | 'checkbox';
  /** Such as "chevron-down" on a chip that opens a sheet. */
  trailingIcon?: IconName;
  /** A group's own colour. */
  dotColor?: string;
  /** An amount after the label, which stays whole when the label is cut. */
  figure?: string | null;
  /** How many lines the label may take before it is cut. */
  lines?: 1 | 2;
}

export function FilterChip({
  label,
  onPress,
  selected = false,
  role = 'button',
  icon,
  trailingIcon,
  dotColor,
  figure,
  lines = 1,
}: FilterChipProps): ReactNode {
  const keepInSight = useKeptInSight(selected);
  const tone = selected ? 'inverse' : 'ink';
  const state =
    role === 'button'
      ? {'aria-selected': selected}
      : {'aria-checked': selected};

  return (
    <Pressable
      role={role}
      aria-label={figure ? `${label} · ${figure}` : label}
      {...state}
      onLayout={keepInSight}
      onPress={() => onPress()}
      className="min-h-touch max-w-72 justify-center active:opacity-70">
      <View
        className={`min-h-chip min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3 ${selected ? 'border-brand bg-brand' : 'border-border bg-card'}`}>
        {dotColor ? (
          <View
            className="h-3 w-3 rounded-full border border-card"
            style={{backgroundColor: dotColor}}
          />
        ) : null}
        {icon && <Icon name={icon} size={18} tone={tone} />}
        <Text
          variant="secondary"
          tone={tone}
          weight="medium"
          numberOfLines={lines}
          maxFontSizeMultiplier={1.5}
          className="shrink">
          {label}
        </Text>
        {figure ? (
          <Text
            variant="secondary"
            tone={tone}
            weight="medium"
            maxFontSizeMultiplier={1.5}>{`· ${figure}`}</Text>
        ) : null}
        {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
      </View>
    </Pressable>
  );
}
