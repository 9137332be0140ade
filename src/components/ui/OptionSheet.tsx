import type {ReactNode} from 'react';

import {BottomSheet, type SheetProps} from './BottomSheet';
import {ChoiceRow} from './ChoiceRow';
import type {Option} from './option';

interface OptionSheetProps<Value> extends SheetProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Chooses one value, and closes. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheet
}: OptionSheetProps<Value>): ReactNode {
  return (
    <BottomSheet flush {...sheet}>
      {options.map(option => (
        <ChoiceRow
          key={String(option.value)}
          role="radio"
          title={option.label}
          subtitle={option.description}
          checked={option.value === value}
          onPress={() => {
            sheet.onClose();
            onChange(option.value);
          }}
        />
      ))}
    </BottomSheet>
  );
}
