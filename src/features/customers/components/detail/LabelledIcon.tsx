import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';

import {Icon, Text, type Action} from '@components/ui';

interface LabelledIconProps extends Required<Action> {
  /** Shown in place of a label that is too long for the row. A screen reader still says the label. */
  shortLabel?: string;
  busy?: boolean;
}

export function LabelledIcon({
  icon,
  label,
  shortLabel = label,
  onPress,
  busy = false,
}: LabelledIconProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={busy}
      onPress={() => onPress()}
      className="min-h-touch min-w-[56px] grow items-center justify-center gap-0.5 rounded-control active:bg-border">
      <View className="h-6 justify-center">
        {busy ? (
          <ActivityIndicator size={20} />
        ) : (
          <Icon name={icon} size={24} tone="brand" />
        )}
      </View>
      <Text
        variant="caption"
        tone="brand"
        weight="semibold"
        maxFontSizeMultiplier={1.15}>
        {shortLabel}
      </Text>
    </Pressable>
  );
}
