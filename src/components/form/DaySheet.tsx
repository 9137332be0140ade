import type {Day} from '@ustapad/core/domain/records/fields';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {BottomSheet, Button, MonthCalendar} from '@components/ui';

interface DaySheetProps {
  title: string;
  value: Day | null;
  minDay?: Day;
  onChange: (day: Day) => void;
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function DaySheet({
  title,
  value,
  minDay,
  onChange,
  onClose,
}: DaySheetProps): ReactNode {
  const {t} = useTranslation();
  const today = useBook(book => book.today);
  const isTodayTooEarly = minDay !== undefined && today < minDay;
  const [month, setMonth] = useState(
    value ?? (isTodayTooEarly ? minDay : today),
  );

  function choose(day: Day): void {
    onClose();
    onChange(day);
  }

  return (
    <BottomSheet visible title={title} onClose={onClose}>
      <MonthCalendar
        fixedHeight
        month={month}
        onMonthChange={setMonth}
        selected={value}
        minDay={minDay}
        onSelect={choose}
      />
      <Button
        variant="text"
        label={t('common.today')}
        disabled={isTodayTooEarly}
        onPress={() => choose(today)}
      />
    </BottomSheet>
  );
}
