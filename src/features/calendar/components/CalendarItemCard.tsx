import type {CalendarItem} from '@ustapad/core/domain/calendar/calendar';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {timeOfVisit} from '@ustapad/core/i18n/stopText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Amount, CalendarDot, Card, StatusPill, Text} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import {describeItem} from '../describeItem';
import {dotFor} from '../itemKinds';

export function CalendarItemCard({item}: {item: CalendarItem}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const description = useBook(book => describeItem(item, book, t));
  const {customer} = item;

  return (
    <Card
      flush
      className="gap-0.5 px-card py-3"
      onPress={() =>
        navigation.navigate('CustomerDetail', {customerId: customer.id})
      }>
      <View className="flex-row gap-gap">
        <Text weight="semibold" numberOfLines={2} className="flex-1">
          {customer.name}
        </Text>
        {item.kind === 'appointment' ? (
          <Text tone="brand" weight="semibold" maxFontSizeMultiplier={1.3}>
            {timeOfVisit(item.visit, format)}
          </Text>
        ) : (
          <Amount
            value={item.amount}
            tone={item.overdue ? 'overdue' : 'owed'}
          />
        )}
      </View>
      <View className="flex-row items-center gap-1.5">
        <CalendarDot {...dotFor(item.kind, t)} />
        <Text variant="secondary" numberOfLines={1} className="flex-1">
          {description}
        </Text>
        {item.kind !== 'appointment' && item.overdue && (
          <StatusPill tone="overdue" label={t('terms.balanceStatus.overdue')} />
        )}
      </View>
    </Card>
  );
}
