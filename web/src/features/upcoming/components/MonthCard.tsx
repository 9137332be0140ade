import {calendarMarks} from '@ustapad/core/domain/calendar/calendar';
import type {Day} from '@ustapad/core/domain/records/fields';
import {
  addMonths,
  daysBetween,
  weekdayOf,
} from '@ustapad/core/domain/values/days';
import {
  daysIn,
  isWithin,
  monthOf,
  weekOf,
} from '@ustapad/core/domain/values/periods';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {ChevronLeft, ChevronRight} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, IconButton} from '@components/ui/Button';
import {DayButton} from './DayButton';

interface MonthCardProps {
  selected: Day;
  /** Null follows today. */
  onSelect(day: Day | null): void;
}

export function MonthCard({selected, onSelect}: MonthCardProps): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const book = useBook(state => state);
  const month = monthOf(selected);
  const marks = calendarMarks(book, month);
  const firstWeek = weekOf(month.from, format.firstWeekday);

  function turnBy(months: number): void {
    const next = monthOf(addMonths(month.from, months));
    onSelect(isWithin(book.today, next) ? null : next.from);
  }

  return (
    <section aria-label={t('common.tabs.calendar')} className="card p-2">
      <div className="flex items-center">
        <IconButton
          icon={ChevronLeft}
          label={t('common.previousMonth')}
          onClick={() => turnBy(-1)}
        />
        <h2 aria-live="polite" className="flex-1 text-center font-semibold">
          {format.month(selected)}
        </h2>
        <IconButton
          icon={ChevronRight}
          label={t('common.nextMonth')}
          onClick={() => turnBy(1)}
        />
      </div>
      <div className="grid grid-cols-7 text-center">
        {daysIn(firstWeek).map(day => (
          <span
            key={`name ${day}`}
            aria-hidden
            className="py-1.5 text-caption text-muted">
            {format.shortWeekdayNames[weekdayOf(day)]}
          </span>
        ))}
        {daysIn(month).map(day => (
          <DayButton
            key={day}
            day={day}
            column={(daysBetween(firstWeek.from, day) % 7) + 1}
            marks={marks[day]}
            isToday={day === book.today}
            isSelected={day === selected}
            onClick={() => onSelect(day)}
          />
        ))}
      </div>
      <Button
        isSmall
        variant="quiet"
        className="mt-1 w-full"
        onClick={() => onSelect(null)}>
        {t('common.today')}
      </Button>
    </section>
  );
}
