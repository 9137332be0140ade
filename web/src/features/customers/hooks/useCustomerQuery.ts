import type {CustomerQuery} from '@ustapad/core/domain/customers/customerList';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useMemo} from 'react';

import {useQueryParams} from '@/hooks/useQueryParams';
import {useSearchText} from '@/hooks/useSearchText';
import {addressOfFilters, queryFromAddress} from '../customerQuery';

export function useCustomerQuery(): [
  query: CustomerQuery,
  changeFilters: (change: Partial<CustomerQuery>) => void,
] {
  const [params, update] = useQueryParams();
  const [search] = useSearchText();
  const groups = useBook(book => book.groups);
  const tags = useBook(book => book.tags);
  const query = useMemo(
    () => ({...queryFromAddress(params, {groups, tags}), search}),
    [groups, params, search, tags],
  );
  return [query, change => update(addressOfFilters({...query, ...change}))];
}
