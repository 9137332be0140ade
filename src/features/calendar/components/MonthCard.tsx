import {calendarMarks} from '@ustapad/core/domain/calendar/calendar';
import type {Book} from '@ustapad/core/domain/ledger/book';
import type {Day} from '@ustapad/core/domain/records/fields';
import {isWithin, monthOf, weekOf} from '@ustapad/core/domain/values/periods';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  CalendarDot,
  Card,
  IconButton,
  MonthCalendar,
  Text,
  WeekCalendar,
  type DayDot,
} from '@components/ui';
import {dotFor, dotsFor, ITEM_KINDS} from '../itemKinds';

interface MonthCardProps {
  book: Book;
  selected: Day;
  onSelect: (day: Day) => void;
}

export function MonthCard({
  book,
  selected,
  onSelect,
}: MonthCardProps): ReactNode {
  const {t} = useTranslation();
  const {firstWeekday} = useFormat();
  const [isFolded, setIsFolded] = useState(false);
  const {from, to} = isFolded
    ? weekOf(selected, firstWeekday)
    : monthOf(selected);
  const marks = useMemo(
    () => calendarMarks(book, {from, to}),
    [book, from, to],
  );
  const dotsOn = (day: Day): DayDot[] => dotsFor(marks[day], t);

  /** The selection moves along, so that the list below is always of a day in sight. */
  function showMonth(day: Day): void {
    const month = monthOf(day);
    onSelect(isWithin(book.today, month) ? book.today : month.from);
  }

  return (
    <Card flush>
      <View className="px-1 pb-1.5">
        {isFolded ? (
          <WeekCalendar
            selected={selected}
            onSelect={onSelect}
            dotsOn={dotsOn}
          />
        ) : (
          <MonthCalendar
            month={from}
            onMonthChange={showMonth}
            selected={selected}
            onSelect={onSelect}
            dotsOn={dotsOn}
          />
        )}
      </View>
      <View className="flex-row items-center border-t border-border pl-3">
        <View aria-hidden className="flex-1 flex-row flex-wrap gap-x-2.5 py-1">
          {ITEM_KINDS.map(kind => dotFor(kind, t)).map(dot => (
            <View key={dot.label} className="flex-row items-center gap-1">
              <CalendarDot {...dot} />
              <Text variant="caption">{dot.label}</Text>
            </View>
          ))}
        </View>
        <IconButton
          tone="brand"
          icon={isFolded ? 'chevron-down' : 'chevron-up'}
          label={t(isFolded ? 'calendar.showMonth' : 'calendar.showWeek')}
          onPress={() => setIsFolded(!isFolded)}
        />
      </View>
    </Card>
  );
}
