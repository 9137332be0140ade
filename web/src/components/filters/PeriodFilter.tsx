import {isDay} from '@ustapad/core/domain/records/fields';
import type {PeriodChoice} from '@ustapad/core/domain/values/periodChoice';
import {monthOf, type Period} from '@ustapad/core/domain/values/periods';
import {useBook} from '@ustapad/core/hooks/useBook';
import {usePeriod} from '@ustapad/core/hooks/usePeriod';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {NAMED_PERIODS} from '@/hooks/usePeriodParams';
import {LAST_DAY} from '@components/form/DayField';
import {Chip} from './Chip';

interface PeriodFilterProps {
  choice: PeriodChoice;
  onChoose(choice: PeriodChoice): void;
}

export function PeriodFilter({choice, onChoose}: PeriodFilterProps): ReactNode {
  const {t} = useTranslation();
  const today = useBook(book => book.today);
  const period = usePeriod(choice);
  const isCustom = typeof choice !== 'string';
  return (
    <div
      role="group"
      aria-label={t('common.period.label')}
      className="flex flex-wrap items-center gap-2">
      {NAMED_PERIODS.map(name => (
        <Chip key={name} isOn={choice === name} onClick={() => onChoose(name)}>
          {t(`terms.period.${name}`)}
        </Chip>
      ))}
      <Chip isOn={isCustom} onClick={() => onChoose(period ?? monthOf(today))}>
        {t('terms.period.custom')}
      </Chip>
      {isCustom && <CustomPeriod initial={choice} onChoose={onChoose} />}
    </div>
  );
}

/** Keeps what is being typed to itself until it makes a period. */
function CustomPeriod({
  initial,
  onChoose,
}: {
  initial: Period;
  onChoose(period: Period): void;
}): ReactNode {
  const {t} = useTranslation();
  const [typed, setTyped] = useState(initial);

  function change(next: Period): void {
    setTyped(next);
    if (isPeriod(next)) onChoose(next);
  }

  return (
    <>
      {(['from', 'to'] as const).map(end => (
        <input
          key={end}
          type="date"
          max={LAST_DAY}
          aria-label={t(`web.period.${end}`)}
          aria-invalid={!isPeriod(typed)}
          value={typed[end]}
          onChange={event => change({...typed, [end]: event.target.value})}
          className="input w-40 md:min-h-chip md:py-1"
        />
      ))}
      {!isPeriod(typed) && (
        <p role="alert" className="text-caption font-medium text-overdue">
          {t('web.period.invalid')}
        </p>
      )}
    </>
  );
}

function isPeriod({from, to}: Period): boolean {
  return isDay(from) && isDay(to) && from <= to;
}
