import {useEffect, useMemo} from 'react';

import {forEachInSlices} from '../../data/scheduling';
import {
  dependsOnEntries,
  listStandings,
  type CustomerQuery,
} from '../../domain/customers/customerList';
import {createNameSorter} from '../../domain/customers/nameOrder';
import {
  foldCustomer,
  searchCustomers,
  searchesJobs,
} from '../../domain/customers/searchCustomers';
import type {Customer} from '../../domain/records/records';
import {useBook} from '../useBook';
import {useAccount, useLanguage} from '../useSession';

/** False just after a start, if the query looks in jobs. A search can then still find more, after those it has. */
export function useIsListComplete({aging, search}: CustomerQuery): boolean {
  return useBook(book => book.isWhole) || !(aging || searchesJobs(search));
}

/** Gets the customers' text ready for a first search, once the start has no more to read. */
function useFoldingAhead(): void {
  const {state} = useAccount().db;
  const isWhole = useBook(book => book.isWhole);
  useEffect(() => {
    if (isWhole) forEachInSlices(state.getState().customers, foldCustomer);
  }, [isWhole, state]);
}

/** Rows read their own balance with `useStanding`, so a payment redraws one row and not the list. */
export function useCustomerList(query: CustomerQuery): Customer[] {
  const {state} = useAccount().db;
  const language = useLanguage();
  const customers = useBook(book => book.customers);
  const watched = useBook(book =>
    dependsOnEntries(query) ? book.standings : null,
  );
  const searched = useBook(book =>
    query.search.trim() ? book.standings : null,
  );
  useFoldingAhead();

  const sortByName = useMemo(() => createNameSorter(language), [language]);
  const byName = useMemo(() => sortByName(customers), [customers, sortByName]);
  const {overdue, owes, hasBalance, groupId, tagId, aging, sort, reversed} =
    query;
  const choices = useMemo(
    () => ({overdue, owes, hasBalance, groupId, tagId, aging, sort, reversed}),
    [overdue, owes, hasBalance, groupId, tagId, aging, sort, reversed],
  );
  const listed = useMemo(() => {
    const book = state.getState();
    const standings = watched ?? book.standings;
    return listStandings(byName, {...book, standings}, choices);
  }, [byName, choices, state, watched]);
  // `listed` is not made again for a new job, which a search must still find.
  const current = useMemo(
    () =>
      searched &&
      listed.map(standing => searched.get(standing.customer.id) ?? standing),
    [listed, searched],
  );
  return useMemo(
    () =>
      current
        ? searchCustomers(current, query.search)
        : listed.map(ledger => ledger.customer),
    [current, listed, query.search],
  );
}
