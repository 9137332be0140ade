import type {Day} from '@ustapad/core/domain/records/fields';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useToggle} from '@/hooks/useToggle';
import {ChipRow, FilterChip} from '@components/filters';
import type {Option} from '@components/ui';
import {DaySheet} from './DaySheet';
import {FieldFrame} from './FieldFrame';
import type {FieldProps} from './fieldProps';
import {PickerBox} from './PickerBox';

interface DayFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Can be cleared, to an empty string. */
  optional?: boolean;
  minDay?: Day;
  /** Chips under the field, such as "In a week". */
  quickChoices?: readonly Option<Day>[];
}

export function DayField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  optional = false,
  minDay,
  quickChoices,
}: DayFieldProps<Values>): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const sheet = useToggle();
  const {field, fieldState} = useController({control, name});
  const day: Day | null = field.value || null;

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <PickerBox
        label={label}
        icon="calendar-blank-outline"
        value={day && format.day(day)}
        placeholder={t('common.chooseDay')}
        hasError={fieldState.invalid}
        onPress={sheet.open}
        onClear={optional ? () => field.onChange('') : undefined}
      />
      {quickChoices && (
        <ChipRow>
          {quickChoices.map(choice => (
            <FilterChip
              key={choice.label}
              role="radio"
              label={choice.label}
              selected={choice.value === field.value}
              onPress={() => field.onChange(choice.value)}
            />
          ))}
        </ChipRow>
      )}
      {sheet.isOpen && (
        <DaySheet
          title={label}
          value={day}
          minDay={minDay}
          onChange={field.onChange}
          onClose={sheet.close}
        />
      )}
    </FieldFrame>
  );
}
