import {createMatcher, wordsOf} from '@ustapad/core/domain/customers/matching';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {BottomSheet, ChoiceRow, Text, type Option} from '@components/ui';
import {SearchBar} from './SearchBar';

const MOST_WITHOUT_SEARCH = 8;
const MOST_DRAWN = 30;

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
  value,
  onChange,
  onClose,
}: OptionsProps<Value>): ReactNode {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const folded = useMemo(
    () => options.map(({label}) => wordsOf(label)),
    [options],
  );
  const matches = createMatcher(search);
  const found = options.filter((_, index) => matches(folded[index] ?? ''));

  return (
    <>
      {options.length > MOST_WITHOUT_SEARCH && (
        <View className="px-card pb-2">
          <SearchBar
            placeholder={t('common.search')}
            value={search}
            onChange={setSearch}
          />
        </View>
      )}
      {found.slice(0, MOST_DRAWN).map(option => (
        <ChoiceRow
          key={String(option.value)}
          role="radio"
          title={option.label}
          subtitle={option.description}
          checked={option.value === value}
          onPress={() => {
            onClose();
            onChange(option.value);
          }}
        />
      ))}
      {found.length === 0 && <Note>{t('common.nothingFound')}</Note>}
      {found.length > MOST_DRAWN && (
        <Note>
          {t('common.searchForMore', {count: found.length - MOST_DRAWN})}
        </Note>
      )}
    </>
  );
}

function Note({children}: {children: string}): ReactNode {
  return (
    <Text variant="secondary" className="p-card text-center">
      {children}
    </Text>
  );
}
