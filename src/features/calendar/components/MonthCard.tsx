import {calendarMarks} from '@ustapad/core/domain/calendar/calendar';
import type {Book} from '@ustapad/core/domain/ledger/book';
import type {Day} from '@ustapad/core/domain/records/fields';
import {isWithin, monthOf} from '@ustapad/core/domain/values/periods';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CalendarDot, Card, MonthCalendar, Text} from '@components/ui';
import {dotFor, ITEM_KINDS} from '../itemKinds';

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
  const firstDay = monthOf(selected).from;
  const marks = useMemo(
    () => calendarMarks(book, monthOf(firstDay)),
    [book, firstDay],
  );

  /** The selection moves along, so that the list below is always of a day in sight. */
  function showMonth(day: Day): void {
    const month = monthOf(day);
    onSelect(isWithin(book.today, month) ? book.today : month.from);
  }

  return (
    <Card flush>
      <View className="px-1 pb-1.5">
        <MonthCalendar
          month={firstDay}
          onMonthChange={showMonth}
          selected={selected}
          onSelect={onSelect}
          dotsOn={day =>
            ITEM_KINDS.filter(kind => marks[day]?.[kind]).map(kind =>
              dotFor(kind, t),
            )
          }
        />
      </View>
      <View
        aria-hidden
        className="flex-row flex-wrap justify-center gap-x-card border-t border-border px-2 py-2">
        {ITEM_KINDS.map(kind => dotFor(kind, t)).map(dot => (
          <View key={dot.label} className="flex-row items-center gap-1.5">
            <CalendarDot {...dot} />
            <Text variant="caption">{dot.label}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
