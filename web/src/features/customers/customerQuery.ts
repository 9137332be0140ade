import {
  CUSTOMER_SORTS,
  DEFAULT_QUERY,
  type CustomerQuery,
} from '@ustapad/core/domain/customers/customerList';
import {AGING_BUCKETS} from '@ustapad/core/domain/ledger/aging';
import type {Book} from '@ustapad/core/domain/ledger/book';

import {oneOf, type QueryChange} from '@/hooks/useQueryParams';

/** A bookmark may name a group or tag that has since been deleted. That filter is dropped. */
export function queryFromAddress(
  params: URLSearchParams,
  {groups, tags}: Pick<Book, 'groups' | 'tags'>,
): Omit<CustomerQuery, 'search'> {
  return {
    overdue: params.has('overdue'),
    owes: params.has('owes'),
    hasBalance: params.has('balance'),
    groupId: groups.find(({id}) => id === params.get('group'))?.id ?? null,
    tagId: tags.find(({id}) => id === params.get('tag'))?.id ?? null,
    aging: oneOf(AGING_BUCKETS, params.get('aging')),
    sort: oneOf(CUSTOMER_SORTS, params.get('sort')) ?? DEFAULT_QUERY.sort,
    reversed: params.has('reversed'),
  };
}

/** The table writes its own search and order to the address. */
export function addressOfFilters(query: CustomerQuery): QueryChange {
  const flag = (isOn: boolean): string | null => (isOn ? '1' : null);
  return {
    overdue: flag(query.overdue),
    owes: flag(query.owes),
    balance: flag(query.hasBalance),
    group: query.groupId,
    tag: query.tagId,
    aging: query.aging,
  };
}
