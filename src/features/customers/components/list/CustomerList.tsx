import {
  DEFAULT_QUERY,
  type CustomerQuery,
} from '@ustapad/core/domain/customers/customerList';
import {useCustomerList} from '@ustapad/core/hooks/customers/useCustomerList';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {CustomerFilters, DayLine, TermOfferBanner} from '@components/customers';
import {List, Text} from '@components/ui';
import {ConflictBanner} from './ConflictBanner';
import {CustomerCard} from './CustomerCard';
import {DebtAction} from './DebtAction';
import {NoMatch} from './NoMatch';
import {TotalsCard} from './TotalsCard';
import {UnconfirmedEmailBanner} from './UnconfirmedEmailBanner';

interface CustomerListProps {
  query: CustomerQuery;
  onChange: (query: CustomerQuery) => void;
}

export function CustomerList({query, onChange}: CustomerListProps): ReactNode {
  const {t} = useTranslation();
  const customers = useCustomerList(query);
  const {search, sort} = query;

  return (
    <List
      data={customers}
      keyExtractor={customer => customer.id}
      renderItem={({item}) => (
        <CustomerCard customer={item} sort={sort} search={search} />
      )}
      resetKey={query}
      header={
        <>
          <ConflictBanner />
          <UnconfirmedEmailBanner isHidden={search !== ''} />
          {/* These give way to the results, which have little room above the keyboard. */}
          {search === '' && <TotalsCard query={query} onChange={onChange} />}
          {search === '' && <DayLine />}
          {search === '' && <TermOfferBanner place="customers" />}
          <CustomerFilters query={query} onChange={onChange} />
          {customers.length > 0 && <DebtAction query={query} />}
        </>
      }
      empty={<NoMatch onClear={() => onChange({...DEFAULT_QUERY, sort})} />}
      ListFooterComponent={
        customers.length > 0 ? (
          <Text variant="caption" className="pt-card text-center">
            {t('customers.count', {count: customers.length})}
          </Text>
        ) : null
      }
    />
  );
}
