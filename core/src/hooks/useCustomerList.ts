import {useMemo} from 'react';

import {
  dependsOnEntries,
  listCustomers,
  sortByName,
  type CustomerQuery,
} from '../domain/customerList';
import type {Customer} from '../domain/records';
import {useBook} from './useBook';
import {useAccount, useLanguage} from './useSession';

/** Rows read their own balance with `useLedger`, so a payment redraws one row and not the list. */
export function useCustomerList(query: CustomerQuery): Customer[] {
  const {state} = useAccount().book;
  const language = useLanguage();
  const customers = useBook(book => book.customers);
  const watchedBook = useBook(book => (dependsOnEntries(query) ? book : null));

  const byName = useMemo(
    () => sortByName(customers, language),
    [customers, language],
  );
  return useMemo(() => {
    const {ledgers, today} = watchedBook ?? state.getState();
    return listCustomers(byName, ledgers, today, query);
  }, [byName, query, state, watchedBook]);
}
