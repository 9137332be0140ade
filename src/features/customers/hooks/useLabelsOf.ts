import {labelsOf} from '@ustapad/core/domain/customers/customerList';
import type {Customer, Group, Tag} from '@ustapad/core/domain/records/records';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useShallow} from 'zustand/react/shallow';

export interface Labels {
  group: Group | null;
  tags: Tag[];
}

/** Null for a customer with neither a group nor a tag. */
export function useLabelsOf(customer: Customer): Labels | null {
  const group = useBook(book => labelsOf(customer, book).group);
  const tags = useBook(useShallow(book => labelsOf(customer, book).tags));
  return group || tags.length > 0 ? {group, tags} : null;
}

export function labelNames({group, tags}: Labels): string {
  return (group ? [group, ...tags] : tags).map(({name}) => name).join(' · ');
}
