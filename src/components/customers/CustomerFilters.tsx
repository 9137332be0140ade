import type {CustomerQuery} from '@ustapad/core/domain/customers/customerList';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ChipRow, FilterChip, SearchBar} from '@components/filters';
import {LabelFilter} from './LabelFilter';

interface CustomerFiltersProps {
  query: CustomerQuery;
  onChange: (query: CustomerQuery) => void;
  /** Before the first chip, such as a sort button. */
  leading?: ReactNode;
}

export function CustomerFilters({
  query,
  onChange,
  leading,
}: CustomerFiltersProps): ReactNode {
  const {t} = useTranslation();
  const change = (part: Partial<CustomerQuery>): void =>
    onChange({...query, ...part});

  return (
    <View className="-mb-1 gap-1">
      <SearchBar
        placeholder={t('customers.search')}
        value={query.search}
        onChange={search => change({search})}
      />
      <ChipRow>
        {leading}
        {query.owes && (
          <FilterChip
            selected
            role="checkbox"
            label={t('terms.balanceStatus.owes')}
            trailingIcon="close"
            onPress={() => change({owes: false})}
          />
        )}
        {query.aging && (
          <FilterChip
            selected
            role="checkbox"
            label={t(`terms.aging.${query.aging}`)}
            trailingIcon="close"
            onPress={() => change({aging: null})}
          />
        )}
        <FilterChip
          role="checkbox"
          label={t('customers.filter.overdue')}
          selected={query.overdue}
          onPress={() => change({overdue: !query.overdue})}
        />
        <FilterChip
          role="checkbox"
          label={t('customers.filter.hasBalance')}
          selected={query.hasBalance}
          onPress={() => change({hasBalance: !query.hasBalance})}
        />
        <LabelFilter
          collection="groups"
          value={query.groupId}
          onChange={groupId => change({groupId})}
        />
        <LabelFilter
          collection="tags"
          value={query.tagId}
          onChange={tagId => change({tagId})}
        />
      </ChipRow>
    </View>
  );
}
