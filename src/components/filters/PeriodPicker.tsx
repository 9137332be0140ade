import type {PeriodChoice} from '@ustapad/core/domain/values/periodChoice';
import {
  PERIOD_PRESETS,
  type PeriodPreset,
} from '@ustapad/core/domain/values/periods';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {describePeriod} from '@ustapad/core/i18n/describePeriod';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useToggle} from '@/hooks/useToggle';
import {ChipRow} from './ChipRow';
import {FilterChip} from './FilterChip';
import {PeriodSheet} from './PeriodSheet';

interface PeriodPickerProps {
  value: PeriodChoice;
  onChange: (choice: PeriodChoice) => void;
  presets?: readonly PeriodPreset[];
  offersAllTime?: boolean;
  wrap?: boolean;
}

export function PeriodPicker({
  value,
  onChange,
  presets = PERIOD_PRESETS,
  offersAllTime = false,
  wrap,
}: PeriodPickerProps): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const sheet = useToggle();
  const offered = offersAllTime ? (['all', ...presets] as const) : presets;
  const custom = typeof value === 'string' ? null : value;

  return (
    <>
      <ChipRow wrap={wrap}>
        {offered.map(preset => (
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
          lines={2}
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
