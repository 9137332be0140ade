import type {DayMarks} from '@ustapad/core/domain/calendar/calendar';
import type {Day} from '@ustapad/core/domain/records/fields';
import {partsOf} from '@ustapad/core/domain/values/days';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

interface DayButtonProps {
  day: Day;
  column: number;
  marks?: DayMarks;
  isToday: boolean;
  isSelected: boolean;
  onClick(): void;
}

/** Under the date are the number of visits, and a square if money falls due. */
export function DayButton({
  day,
  column,
  marks,
  isToday,
  isSelected,
  onClick,
}: DayButtonProps): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {appointment: visits = 0, installment = 0, job = 0} = marks ?? {};
  const hasDues = installment + job > 0;
  const label = [
    format.longDay(day),
    visits > 0 && t('dayList.visits', {count: visits}),
    hasDues && t('web.upcoming.fallingDue'),
  ];

  return (
    <button
      type="button"
      aria-label={label.filter(Boolean).join(', ')}
      aria-pressed={isSelected}
      aria-current={isToday ? 'date' : undefined}
      onClick={onClick}
      style={{gridColumnStart: column}}
      className={clsx(
        'flex h-12 flex-col items-center justify-center rounded-control border',
        isSelected ? 'bg-brand text-inverse' : 'hover:bg-shade',
        isToday ? 'border-brand font-bold' : 'border-transparent',
      )}>
      {partsOf(day).date}
      <span className="flex h-4 items-center gap-1">
        {visits > 0 && (
          <span className="min-w-4 rounded-full bg-brand-tint px-1 text-caption font-semibold leading-4 text-brand">
            {format.count(visits)}
          </span>
        )}
        {hasDues && (
          <span
            className={clsx('size-1.5', isSelected ? 'bg-inverse' : 'bg-owed')}
          />
        )}
      </span>
    </button>
  );
}
