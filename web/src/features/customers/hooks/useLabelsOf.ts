import {labelsOf} from '@ustapad/core/domain/customers/customerList';
import type {Customer} from '@ustapad/core/domain/records/records';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useCallback} from 'react';

export type LabelsOf = (customer: Customer) => ReturnType<typeof labelsOf>;

/** Redraws only when a group or a tag changes. */
export function useLabelsOf(): LabelsOf {
  const groups = useBook(book => book.records.groups);
  const tags = useBook(book => book.records.tags);
  return useCallback(
    customer => labelsOf(customer, {records: {groups, tags}}),
    [groups, tags],
  );
}
