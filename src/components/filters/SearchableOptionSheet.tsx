import {createMatcher, wordsOf} from '@ustapad/core/domain/customers/matching';
import {useMemo, useState, type ReactNode} from 'react';

import {BottomSheet, type Option} from '@components/ui';
import {FoundOptions} from './FoundOptions';

interface OptionsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** An `OptionSheet` for a list of any length. Open for as long as it is mounted. */
export function SearchableOptionSheet<Value extends string | null>({
  title,
  ...props
}: OptionsProps<Value> & {title: string}): ReactNode {
  return (
    <BottomSheet visible flush title={title} onClose={props.onClose}>
      <Options {...props} />
    </BottomSheet>
  );
}

function Options<Value extends string | null>({
  options,
  ...choice
}: OptionsProps<Value>): ReactNode {
  const [search, setSearch] = useState('');
  const folded = useMemo(
    () =>
      options.map(({label, keywords = ''}) => wordsOf(`${label} ${keywords}`)),
    [options],
  );
  const matches = createMatcher(search);
  const found = options.filter((_, index) => matches(folded[index] ?? ''));

  return (
    <FoundOptions
      {...choice}
      search={search}
      onSearch={setSearch}
      found={found}
      total={options.length}
    />
  );
}
