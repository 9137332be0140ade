import {
  DEFAULT_QUERY,
  type CustomerQuery,
} from '@ustapad/core/domain/customers/customerList';
import {useCustomerList} from '@ustapad/core/hooks/customers/useCustomerList';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CustomerFilters, DayLine, TermOfferBanner} from '@components/customers';
import {List, Text} from '@components/ui';
import {ConflictBanner} from './ConflictBanner';
import {CustomerRow} from './CustomerRow';
import {DebtAction} from './DebtAction';
import {NoMatch} from './NoMatch';
import {SetUpCard} from './SetUpCard';
import {SortButton} from './SortButton';
import {TotalsCard} from './TotalsCard';
import {UnconfirmedEmailBanner} from './UnconfirmedEmailBanner';

// Rows reach the screen's edges, and the last can scroll clear of a snackbar.
const CONTENT = {paddingBottom: 64};

interface CustomerListProps {
  query: CustomerQuery;
  onChange: (query: CustomerQuery) => void;
}

/** The search and the filters stay in place. Everything else scrolls with the rows. */
export function CustomerList({query, onChange}: CustomerListProps): ReactNode {
  const {t} = useTranslation();
  const customers = useCustomerList(query);
  const {search, sort, overdue} = query;

  return (
    <>
      <View className="px-page pb-1">
        <CustomerFilters
          query={query}
          onChange={onChange}
          leading={
            <SortButton
              value={sort}
              onChange={chosen => onChange({...query, sort: chosen})}
            />
          }
        />
      </View>
      <List
        data={customers}
        keyExtractor={customer => customer.id}
        renderItem={({item}) => (
          <CustomerRow
            customer={item}
            sort={sort}
            search={search}
            listsOverdue={overdue}
          />
        )}
        resetKey={query}
        separator="none"
        contentContainerStyle={CONTENT}
        ListHeaderComponent={
          <View className="gap-2 px-page pb-2">
            <ConflictBanner />
            <UnconfirmedEmailBanner isHidden={search !== ''} />
            {/* These give way to the results, which have little room above the keyboard. */}
            {search === '' && <TotalsCard query={query} onChange={onChange} />}
            {search === '' && <DayLine />}
            {search === '' && <SetUpCard />}
            {search === '' && <TermOfferBanner place="customers" />}
            {customers.length > 0 && <DebtAction query={query} />}
          </View>
        }
        empty={<NoMatch onClear={() => onChange({...DEFAULT_QUERY, sort})} />}
        ListFooterComponent={
          customers.length > 0 ? (
            <Text
              variant="caption"
              className="border-t border-border pt-card text-center">
              {t('customers.count', {count: customers.length})}
            </Text>
          ) : null
        }
      />
    </>
  );
}
