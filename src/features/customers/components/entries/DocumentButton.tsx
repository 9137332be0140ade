import type {ReactNode} from 'react';
import {Pressable} from 'react-native';

import {Icon, Text, type IconName} from '@components/ui';

interface DocumentButtonProps {
  icon: IconName;
  label: string;
  /** Tells a screen reader which entry the document is for. */
  about: string;
  onPress: () => void;
}

/** The strip at the end of an entry's row that leads to its bill or receipt. */
export function DocumentButton({
  icon,
  label,
  about,
  onPress,
}: DocumentButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${about}`}
      onPress={() => onPress()}
      className="min-w-16 items-center justify-center gap-0.5 border-l border-border px-2 active:bg-brand-tint">
      <Icon name={icon} size={20} tone="brand" />
      <Text
        variant="caption"
        tone="brand"
        weight="semibold"
        maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Pressable>
  );
}
