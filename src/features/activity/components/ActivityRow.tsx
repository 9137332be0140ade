import {canBringBack} from '@ustapad/core/domain/activity/feedRows';
import type {Activity} from '@ustapad/core/domain/records/records';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {describeActivity} from '@ustapad/core/i18n/activityText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {useBookWhileFocused} from '@/hooks/useBookWhileFocused';
import {FigureRow, IconBadge, Text} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import {BringBackButton} from './BringBackButton';
import {LineAmounts} from './LineAmounts';

const ICONS = {
  jobs: 'wrench-outline',
  payments: 'wallet-outline',
  customers: 'account-outline',
  plans: 'calendar-range-outline',
  reminders: 'message-text-outline',
} as const;

export function ActivityRow({line}: {line: Activity}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const book = useBookWhileFocused();
  const text = describeActivity(line, book, t, format);
  const {kind, tone, customerName, event, details, amount, amountBefore} = text;
  const {customerId, deviceName} = line;
  const whenAndWho = [format.time(line.at), deviceName].filter(Boolean);
  const was =
    amountBefore && t('activity.amountBefore', {amount: amountBefore});

  return (
    <>
      <Pressable
        role="button"
        aria-label={[
          customerName,
          event,
          ...details,
          amount,
          was,
          ...whenAndWho,
        ]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.navigate('CustomerDetail', {customerId})}
        className="flex-row gap-gap p-gap active:bg-brand-tint">
        <IconBadge icon={ICONS[kind]} tone={tone} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row">
            <FigureRow align="top" figure={<LineAmounts {...text} />}>
              <Text weight="medium" numberOfLines={1}>
                {customerName}
              </Text>
              <Text variant="secondary">{event}</Text>
            </FigureRow>
          </View>
          {details.map((detail, position) => (
            <Text key={position} variant="caption" tone="ink" numberOfLines={4}>
              {detail}
            </Text>
          ))}
          <Text variant="caption" numberOfLines={1}>
            {whenAndWho.join(' · ')}
          </Text>
        </View>
      </Pressable>
      {canBringBack(line, book) && (
        <BringBackButton customerId={customerId} name={customerName} />
      )}
    </>
  );
}
