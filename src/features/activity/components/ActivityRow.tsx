import type {Activity} from '@ustapad/core/domain/records/records';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {describeActivity} from '@ustapad/core/i18n/activityText';
import {ACTIVITY_TONES} from '@ustapad/core/theme/tones';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';

import {useBookWhileFocused} from '@/hooks/useBookWhileFocused';
import {FigureRow, IconBadge, Text} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import {LineAmounts} from './LineAmounts';

const ICONS = {
  jobs: 'wrench-outline',
  payments: 'wallet-outline',
  customers: 'account-outline',
  plans: 'calendar-range-outline',
  reminders: 'message-text-outline',
} as const;

interface ActivityRowProps {
  line: Activity;
  /** A day's rows join into one card. */
  isFirst: boolean;
  isLast: boolean;
}

export function ActivityRow({
  line,
  isFirst,
  isLast,
}: ActivityRowProps): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const text = describeActivity(line, useBookWhileFocused(), t, format);
  const {kind, customerName, event, detail, amount, amountBefore} = text;
  const time = format.time(line.at);
  const was =
    amountBefore && t('activity.amountBefore', {amount: amountBefore});

  return (
    <Pressable
      role="button"
      aria-label={[customerName, event, detail, amount, was, time]
        .filter(Boolean)
        .join(', ')}
      onPress={() =>
        navigation.navigate('CustomerDetail', {customerId: line.customerId})
      }
      className={`flex-row gap-gap border-x border-b border-border bg-card p-gap active:bg-brand-tint ${isFirst ? 'rounded-t-card border-t' : ''} ${isLast ? 'rounded-b-card' : ''}`}>
      <IconBadge icon={ICONS[kind]} tone={ACTIVITY_TONES[kind]} />
      <FigureRow align="top" figure={<LineAmounts {...text} time={time} />}>
        <Text weight="medium" numberOfLines={1}>
          {customerName}
        </Text>
        <Text variant="secondary">{event}</Text>
        {detail ? (
          <Text variant="caption" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </FigureRow>
    </Pressable>
  );
}
