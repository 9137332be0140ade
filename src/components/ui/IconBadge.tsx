import type {ReactNode} from 'react';
import {View} from 'react-native';

import {tintClasses, type TintedTone} from '@theme/tones';
import {Icon, type IconName} from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: TintedTone;
}

/** An icon on a tinted square, to lead a row. */
export function IconBadge({icon, tone = 'brand'}: IconBadgeProps): ReactNode {
  return (
    <View
      className={`h-9 w-9 items-center justify-center rounded-control ${tintClasses[tone]}`}>
      <Icon name={icon} size={20} tone={tone} />
    </View>
  );
}
