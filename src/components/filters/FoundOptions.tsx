import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ChoiceRow, Text, type Option} from '@components/ui';
import {SearchBar} from './SearchBar';

const MOST_WITHOUT_SEARCH = 8;
const MOST_DRAWN = 30;

interface FoundOptionsProps<Value> {
  search: string;
  onSearch: (search: string) => void;
  found: readonly Option<Value>[];
  /** How many there are without a search. */
  total: number;
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A sheet's search bar, and the options that it has found. */
export function FoundOptions<Value extends string | null>({
  search,
  onSearch,
  found,
  total,
  value,
  onChange,
  onClose,
}: FoundOptionsProps<Value>): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      {total > MOST_WITHOUT_SEARCH && (
        <View className="px-card pb-2">
          <SearchBar
            placeholder={t('common.search')}
            value={search}
            onChange={onSearch}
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
