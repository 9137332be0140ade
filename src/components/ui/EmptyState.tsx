import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {Tone} from '@theme/tones';
import type {Action} from './action';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
  tone?: Tone;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
  tone = 'brand',
}: EmptyStateProps): ReactNode {
  return (
    <View className="grow justify-center gap-gap px-card py-6">
      <View className="mb-2 items-center gap-1.5">
        <View className="mb-2 h-16 w-16 items-center justify-center rounded-sheet border border-border bg-card">
          <Icon name={icon} size={30} tone={tone} />
        </View>
        <Text role="heading" variant="section" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text variant="secondary" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
      {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
    </View>
  );
}
