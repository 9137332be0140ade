import type {ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';

import {ChipRow, FilterChip} from '@components/filters';
import type {Option} from '@components/ui';
import {FieldFrame} from './FieldFrame';
import type {FieldProps} from './fieldProps';

interface ChipSelectProps<
  Values extends FieldValues,
> extends FieldProps<Values> {
  options: readonly Option<string | number | null>[];
}

/** One choice among a few, all in sight. */
export function ChipSelect<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
}: ChipSelectProps<Values>): ReactNode {
  const {field, fieldState} = useController({control, name});
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <ChipRow wrap>
        {options.map(option => (
          <FilterChip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
