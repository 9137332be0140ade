import type {ReminderRun} from '@ustapad/core/domain/activity/feedRows';
import {remindedNames} from '@ustapad/core/i18n/activityText';
import {ACTIVITY_TONES} from '@ustapad/core/theme/tones';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {useBookWhileFocused} from '@/hooks/useBookWhileFocused';
import {Icon, IconBadge, Text} from '@components/ui';

interface RemindersRowProps {
  run: ReminderRun;
  onPress: () => void;
}

export function RemindersRow({
  run: {lines, isOpen},
  onPress,
}: RemindersRowProps): ReactNode {
  const {t} = useTranslation();
  const book = useBookWhileFocused();
  const title = t('activity.reminders', {count: lines.length});
  return (
    <Pressable
      role="button"
      aria-label={title}
      aria-expanded={isOpen}
      onPress={onPress}
      className="flex-row items-center gap-gap p-gap active:bg-brand-tint">
      <IconBadge icon="message-text-outline" tone={ACTIVITY_TONES.reminders} />
      <View className="flex-1">
        <Text weight="medium">{title}</Text>
        <Text variant="secondary" numberOfLines={1}>
          {remindedNames(lines, book, t)}
        </Text>
      </View>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" />
    </Pressable>
  );
}
