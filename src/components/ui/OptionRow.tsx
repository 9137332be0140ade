import type {ReactNode} from 'react';

import {useToggle} from '@/hooks/useToggle';
import type {IconName} from './Icon';
import {ListRow} from './ListRow';
import type {Option} from './option';
import {OptionSheet} from './OptionSheet';

interface OptionRowProps<Value> {
  icon: IconName;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows a setting's value, and opens a sheet to choose another. */
export function OptionRow<Value extends string | number | null>({
  icon,
  ...choice
}: OptionRowProps<Value>): ReactNode {
  const sheet = useToggle();
  const chosen = choice.options.find(({value}) => value === choice.value);
  return (
    <>
      <ListRow
        icon={icon}
        title={choice.title}
        subtitle={chosen?.label}
        onPress={sheet.open}
      />
      <OptionSheet {...choice} visible={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}
