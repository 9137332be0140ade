import {minHeight} from '@ustapad/core/theme/tokens';
import type {ReactNode} from 'react';
import {IconButton as PaperIconButton} from 'react-native-paper';

import {toneColors, type Tone} from '@theme/tones';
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
  return (
    <PaperIconButton
      icon={icon}
      iconColor={toneColors[tone]}
      accessibilityLabel={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={TOUCH_AREA}
    />
  );
}
