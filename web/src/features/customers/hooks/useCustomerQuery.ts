import type {CustomerQuery} from '@ustapad/core/domain/customers/customerList';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useMemo} from 'react';

import {useQueryParams} from '@/hooks/useQueryParams';
import {addressOfQuery, queryFromAddress} from '../customerQuery';

export function useCustomerQuery(): [
  CustomerQuery,
  (change: Partial<CustomerQuery>) => void,
] {
  const [params, update] = useQueryParams();
  const groups = useBook(book => book.groups);
  const tags = useBook(book => book.tags);
  const query = useMemo(
    () => queryFromAddress(params, {groups, tags}),
    [groups, params, tags],
  );

  function changeQuery(change: Partial<CustomerQuery>): void {
    // Back undoes a whole search, and not one letter of it.
    const isTypingOn = query.search !== '' && Boolean(change.search);
    update(addressOfQuery({...query, ...change}), {replace: isTypingOn});
  }

  return [query, changeQuery];
}
