import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {tintClasses, type Tone} from '@theme/tones';
import type {Action} from './action';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

const KINDS = {
  info: {tone: 'brand', icon: 'information-outline', edge: 'border-brand/20'},
  success: {tone: 'paid', icon: 'check-circle-outline', edge: 'border-paid/20'},
  warning: {tone: 'owed', icon: 'alert-outline', edge: 'border-owed/20'},
  error: {
    tone: 'overdue',
    icon: 'alert-circle-outline',
    edge: 'border-overdue/20',
  },
} as const;

interface BannerProps {
  message: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  action?: Action;
  secondaryAction?: Action;
}

/** A notice that stays in the page for as long as it is true. */
export function Banner({
  message,
  kind = 'info',
  icon = KINDS[kind].icon,
  action,
  secondaryAction,
}: BannerProps): ReactNode {
  const {tone, edge} = KINDS[kind];
  useAnnouncement(kind === 'error' ? message : null);

  return (
    <View
      className={`flex-row gap-2.5 rounded-control border px-3 ${edge} ${tintClasses[tone]}`}>
      <View className="pt-3">
        <Icon name={icon} size={20} tone={tone} />
      </View>
      <View className={`flex-1 ${action ? 'pt-3' : 'py-3'}`}>
        <Text variant="secondary" tone="ink">
          {message}
        </Text>
        <View className="flex-row flex-wrap gap-x-page">
          {action && <BannerButton {...action} tone={tone} />}
          {secondaryAction && (
            <BannerButton {...secondaryAction} tone="muted" />
          )}
        </View>
      </View>
    </View>
  );
}

function BannerButton({
  label,
  onPress,
  tone,
}: Action & {tone: Tone}): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-touch shrink grow justify-center active:opacity-60">
      <Text variant="secondary" tone={tone} weight="bold">
        {label}
      </Text>
    </Pressable>
  );
}
