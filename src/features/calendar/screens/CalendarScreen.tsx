import {itemsOn} from '@ustapad/core/domain/calendar';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useBookWhileFocused} from '@/hooks/useBookWhileFocused';
import {FirstDownloadGate} from '@components/sync';
import {Button, Card, List, Screen, Text} from '@components/ui';
import type {TabScreenProps} from '@navigation/routes';
import {CalendarItemCard} from '../components/CalendarItemCard';
import {DayHeading} from '../components/DayHeading';
import {MonthCard} from '../components/MonthCard';
import {
  ExactAlarmOffer,
  NotificationsOffBanner,
} from '../components/ReminderBanners';

export function CalendarScreen({
  navigation,
  route,
}: TabScreenProps<'Calendar'>): ReactNode {
  const {t} = useTranslation();
  const book = useBookWhileFocused();
  const day = route.params?.day ?? book.today;
  const items = useMemo(() => itemsOn(book, day), [book, day]);

  return (
    <Screen
      scroll={false}
      title={t('common.tabs.calendar')}
      actions={
        <Button
          variant="text"
          label={t('common.today')}
          onPress={() => navigation.setParams({day: undefined})}
        />
      }>
      <FirstDownloadGate>
        <List
          data={items}
          resetKey={day}
          keyExtractor={item => `${item.kind} ${item.id}`}
          renderItem={({item}) => <CalendarItemCard item={item} />}
          header={
            <>
              <NotificationsOffBanner />
              <MonthCard
                book={book}
                selected={day}
                onSelect={selected => navigation.setParams({day: selected})}
              />
              <DayHeading day={day} />
            </>
          }
          empty={
            <Card>
              <Text variant="secondary" className="text-center">
                {t('calendar.emptyDay')}
              </Text>
            </Card>
          }
          ListFooterComponent={ExactAlarmOffer}
        />
      </FirstDownloadGate>
    </Screen>
  );
}
