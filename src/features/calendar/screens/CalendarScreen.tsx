import {itemsOn} from '@ustapad/core/domain/calendar/calendar';
import type {Day} from '@ustapad/core/domain/records/fields';
import {dayList} from '@ustapad/core/domain/visits/dayList';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useBookWhileFocused} from '@/hooks/useBookWhileFocused';
import {DayLine} from '@components/customers';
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
import {SetAppointmentButton} from '../components/SetAppointmentButton';

export function CalendarScreen({
  navigation,
  route,
}: TabScreenProps<'Calendar'>): ReactNode {
  const {t} = useTranslation();
  const book = useBookWhileFocused();
  const day = route.params?.day ?? book.today;
  const items = useMemo(() => itemsOn(book, day), [book, day]);
  // A day's list also holds missed and finished visits.
  const isFree = items.length === 0 && dayList(book, day).length === 0;

  /** With no day selected, the calendar follows today past midnight. */
  function select(selected: Day | undefined): void {
    navigation.setParams({day: selected});
  }

  return (
    <Screen
      scroll={false}
      title={t('common.tabs.calendar')}
      actions={
        <Button
          variant="text"
          label={t('common.today')}
          onPress={() => select(undefined)}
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
              <MonthCard book={book} selected={day} onSelect={select} />
              <DayHeading
                day={day}
                action={<SetAppointmentButton day={day} onSaved={select} />}
              />
              <DayLine day={day} />
            </>
          }
          empty={
            isFree ? (
              <Card>
                <Text variant="secondary" className="text-center">
                  {t('calendar.emptyDay')}
                </Text>
              </Card>
            ) : undefined
          }
          ListFooterComponent={ExactAlarmOffer}
        />
      </FirstDownloadGate>
    </Screen>
  );
}
