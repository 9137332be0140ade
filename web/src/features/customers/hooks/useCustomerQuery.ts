import type {CustomerQuery} from '@ustapad/core/domain/customers/customerList';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useAccount} from '@ustapad/core/hooks/useSession';
import {useMemo} from 'react';

import {useQueryParams} from '@/hooks/useQueryParams';
import {addressOfQuery, queryFromAddress} from '../customerQuery';
import {recallSearch, rememberSearch} from '../searchHistory';

export function useCustomerQuery(): [
  CustomerQuery,
  (change: Partial<CustomerQuery>) => void,
] {
  const [params, update] = useQueryParams();
  const account = useAccount();
  const groups = useBook(book => book.groups);
  const tags = useBook(book => book.tags);
  const query = useMemo(
    () => ({
      ...queryFromAddress(params, {groups, tags}),
      search: recallSearch(account, params.get('q')),
    }),
    [account, groups, params, tags],
  );

  function changeQuery(change: Partial<CustomerQuery>): void {
    const next = {...query, ...change};
    const q = next.search && rememberSearch(account, next.search);
    // Back undoes a whole search, and not one letter of it.
    const isTypingOn = query.search !== '' && Boolean(change.search);
    update({...addressOfQuery(next), q}, {replace: isTypingOn});
  }

  return [query, changeQuery];
}
