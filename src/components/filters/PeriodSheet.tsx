import type {Day} from '@ustapad/core/domain/records/fields';
import type {Period} from '@ustapad/core/domain/values/periods';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {describePeriod} from '@ustapad/core/i18n/describePeriod';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {BottomSheet, Button, MonthCalendar, Text} from '@components/ui';

interface PeriodSheetProps {
  value: Period | null;
  onChange: (period: Period) => void;
  onClose: () => void;
}

/**
 * The user taps the period's first and last day, in either order. Open for as
 * long as it is mounted.
 */
export function PeriodSheet({
  value,
  onChange,
  onClose,
}: PeriodSheetProps): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useBook(book => book.today);
  const [month, setMonth] = useState(value?.from ?? today);
  const [period, setPeriod] = useState(value);
  const [firstTap, setFirstTap] = useState<Day | null>(null);
  const prompt = t(
    firstTap ? 'common.period.chooseLastDay' : 'common.period.chooseFirstDay',
  );

  function select(day: Day): void {
    const other = firstTap ?? day;
    setPeriod(other < day ? {from: other, to: day} : {from: day, to: other});
    setFirstTap(firstTap ? null : day);
  }

  function apply(): void {
    onClose();
    if (period) onChange(period);
  }

  return (
    <BottomSheet
      visible
      title={t('common.period.label')}
      onClose={onClose}
      footer={
        <Button label={t('common.apply')} disabled={!period} onPress={apply} />
      }>
      <Text tone="brand" weight="semibold">
        {period && !firstTap ? describePeriod(period, format) : prompt}
      </Text>
      <MonthCalendar
        fixedHeight
        month={month}
        onMonthChange={setMonth}
        selected={null}
        period={period}
        onSelect={select}
      />
    </BottomSheet>
  );
}
