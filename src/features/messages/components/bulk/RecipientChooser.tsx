import {
  DEFAULT_QUERY,
  type CustomerQuery,
} from '@ustapad/core/domain/customers/customerList';
import type {Id} from '@ustapad/core/domain/records/fields';
import {useCustomerList} from '@ustapad/core/hooks/customers/useCustomerList';
import type {Selection} from '@ustapad/core/hooks/useSelection';
import {useDeferredValue, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CustomerFilters} from '@components/customers';
import {ChoiceRow, List, Text} from '@components/ui';
import {NoRecipients} from './NoRecipients';
import {RecipientRow} from './RecipientRow';

const EDGE_TO_EDGE = {paddingHorizontal: 4};

export function RecipientChooser({
  firstQuery,
  customerIds,
  selection,
}: {
  firstQuery: CustomerQuery;
  /** A fixed list to choose from, in place of the filters. */
  customerIds?: Id[];
  selection: Selection;
}): ReactNode {
  const {t} = useTranslation();
  const [query, setQuery] = useState(firstQuery);
  const listedQuery = useDeferredValue(query);
  const filtered = useCustomerList(listedQuery);
  const shownIds = customerIds ?? filtered.map(({id}) => id);
  const areAllChosen = shownIds.every(id => selection.has(id));

  return (
    <>
      {!customerIds && (
        <View className="px-page pb-2 pt-1">
          <CustomerFilters query={query} onChange={setQuery} />
        </View>
      )}
      <View className="flex-1 border-t border-border bg-card">
        <List
          data={shownIds}
          resetKey={listedQuery}
          separator="line"
          contentContainerStyle={EDGE_TO_EDGE}
          keyExtractor={id => id}
          renderItem={({item}) => (
            <RecipientRow customerId={item} selection={selection} />
          )}
          ListHeaderComponent={
            shownIds.length > 0 ? (
              <View className="border-b border-border">
                <ChoiceRow
                  title={t('common.selectAll')}
                  trailing={
                    <Text variant="secondary">
                      {t('customers.count', {count: shownIds.length})}
                    </Text>
                  }
                  checked={areAllChosen}
                  onPress={() => selection.set(shownIds, !areAllChosen)}
                />
              </View>
            ) : null
          }
          empty={
            <NoRecipients onClearFilters={() => setQuery(DEFAULT_QUERY)} />
          }
        />
      </View>
    </>
  );
}
