import type {Day} from '@ustapad/core/domain/records/fields';
import {daysIn, weekOf} from '@ustapad/core/domain/values/periods';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {CalendarDay} from './CalendarDay';
import type {DayDot} from './CalendarDot';
import {CalendarHeader} from './CalendarHeader';

interface WeekCalendarProps {
  selected: Day;
  onSelect: (day: Day) => void;
  dotsOn: (day: Day) => readonly DayDot[];
}

/** The selected day's week. The arrows move the selection by a week. */
export function WeekCalendar({
  selected,
  onSelect,
  dotsOn,
}: WeekCalendarProps): ReactNode {
  const {firstWeekday} = useFormat();
  return (
    <View>
      <CalendarHeader day={selected} step="week" onStep={onSelect} />
      <View className="flex-row">
        {daysIn(weekOf(selected, firstWeekday)).map(day => (
          <View key={day} className="flex-1">
            <CalendarDay
              day={day}
              isSelected={day === selected}
              isInPeriod={false}
              isDisabled={false}
              dots={dotsOn(day)}
              onPress={onSelect}
            />
          </View>
        ))}
      </View>
    </View>
  );
}
