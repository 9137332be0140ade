import {minHeight} from '@ustapad/core/theme/tokens';
import type {ReactNode} from 'react';
import {IconButton as PaperIconButton} from 'react-native-paper';

import type {Tone} from '@theme/tones';
import {useToneColor} from '@theme/useColors';
import type {IconName} from './Icon';

const TOUCH_AREA = {
  width: minHeight.touch,
  height: minHeight.touch,
  borderRadius: minHeight.touch / 2,
  margin: 0,
};

interface IconButtonProps {
  icon: IconName;
  /** Read out by screen readers. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'ink',
  disabled,
}: IconButtonProps): ReactNode {
  const color = useToneColor(tone);
  return (
    <PaperIconButton
      icon={icon}
      iconColor={color}
      accessibilityLabel={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={TOUCH_AREA}
    />
  );
}
