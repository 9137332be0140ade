import type {PeriodChoice} from '@ustapad/core/domain/values/periodChoice';
import {PERIOD_PRESETS} from '@ustapad/core/domain/values/periods';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useToggle} from '@/hooks/useToggle';
import {ChipRow} from './ChipRow';
import {describePeriod} from './describePeriod';
import {FilterChip} from './FilterChip';
import {PeriodSheet} from './PeriodSheet';

interface PeriodPickerProps {
  value: PeriodChoice;
  onChange: (choice: PeriodChoice) => void;
  offersAllTime?: boolean;
  wrap?: boolean;
}

export function PeriodPicker({
  value,
  onChange,
  offersAllTime = false,
  wrap,
}: PeriodPickerProps): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const sheet = useToggle();
  const presets = offersAllTime
    ? (['all', ...PERIOD_PRESETS] as const)
    : PERIOD_PRESETS;
  const custom = typeof value === 'string' ? null : value;

  return (
    <>
      <ChipRow wrap={wrap}>
        {presets.map(preset => (
          <FilterChip
            key={preset}
            role="radio"
            label={t(`terms.period.${preset}`)}
            selected={value === preset}
            onPress={() => onChange(preset)}
          />
        ))}
        <FilterChip
          role="radio"
          label={
            custom ? describePeriod(custom, format) : t('terms.period.custom')
          }
          selected={custom !== null}
          onPress={sheet.open}
        />
      </ChipRow>
      {sheet.isOpen && (
        <PeriodSheet value={custom} onChange={onChange} onClose={sheet.close} />
      )}
    </>
  );
}
