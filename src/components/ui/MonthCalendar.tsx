import type {Day} from '@ustapad/core/domain/records/fields';
import {isWithin, type Period} from '@ustapad/core/domain/values/periods';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {createContext, use, useLayoutEffect, type ReactNode} from 'react';
import {View} from 'react-native';
import {Calendar, LocaleConfig, type DateData} from 'react-native-calendars';

import {CalendarDay} from './CalendarDay';
import type {DayDot} from './CalendarDot';
import {CalendarHeader} from './CalendarHeader';

export interface MonthCalendarProps {
  /** Any day of the month to show. */
  month: Day;
  onMonthChange: (month: Day) => void;
  selected: Day | null;
  onSelect: (day: Day) => void;
  period?: Period | null;
  minDay?: Day;
  /** Keeps room for six weeks, so that a sheet's arrows stay under the thumb. */
  fixedHeight?: boolean;
  dotsOn?: (day: Day) => readonly DayDot[];
}

const CalendarPropsContext = createContext<MonthCalendarProps | null>(null);

function DayCell({date}: {date?: DateData}): ReactNode {
  const calendar = use(CalendarPropsContext);
  if (!calendar || !date) return null;
  const {selected, period, minDay, dotsOn, onSelect} = calendar;
  const day = date.dateString;
  return (
    <CalendarDay
      day={day}
      isSelected={[selected, period?.from, period?.to].includes(day)}
      isInPeriod={period ? isWithin(day, period) : false}
      isDisabled={minDay !== undefined && day < minDay}
      dots={dotsOn?.(day)}
      onPress={onSelect}
    />
  );
}

/**
 * The library lays out the month and handles swipes. The header and the days
 * are ours, since its own have English-only labels and small touch areas.
 */
export function MonthCalendar(props: MonthCalendarProps): ReactNode {
  const {month, onMonthChange, fixedHeight} = props;
  const {monthNames, firstWeekday} = useFormat();

  // The library reads each new month's name out to screen readers.
  useLayoutEffect(() => {
    LocaleConfig.locales.app = {...LocaleConfig.locales[''], monthNames};
    LocaleConfig.defaultLocale = 'app';
  }, [monthNames]);

  return (
    <CalendarPropsContext value={props}>
      <View className={fixedHeight ? 'min-h-[332px]' : ''}>
        <CalendarHeader day={month} step="month" onStep={onMonthChange} />
        <Calendar
          initialDate={month}
          onMonthChange={({dateString}) => {
            if (dateString !== month) onMonthChange(dateString);
          }}
          firstDay={firstWeekday}
          dayComponent={DayCell}
          enableSwipeMonths
          hideExtraDays
          hideArrows
          headerStyle={{display: 'none'}}
          // The library reads its theme once, so it must hold no colour.
          theme={{weekVerticalMargin: 0, calendarBackground: 'transparent'}}
          style={{paddingLeft: 0, paddingRight: 0}}
        />
      </View>
    </CalendarPropsContext>
  );
}
