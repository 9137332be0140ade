import {useMemo} from 'react';

import type {LabelCollection} from '../../data/actions/customers/labels';
import {sortByName} from '../../domain/customers/customerList';
import type {Id} from '../../domain/records/fields';
import type {RecordOf} from '../../domain/records/records';
import {useBook} from '../useBook';
import {useLanguage} from '../useSession';

/** The live groups or tags, by name. */
export function useLabels<C extends LabelCollection>(
  collection: C,
): RecordOf<C>[] {
  const language = useLanguage();
  const labels = useBook(book => book[collection]) as readonly RecordOf<C>[];
  return useMemo(() => sortByName(labels, language), [labels, language]);
}

/** Gives a group's colour by its id. A tag has none. */
export function useLabelColor(): (id: Id) => string | undefined {
  const groups = useBook(book => book.records.groups);
  return id => groups.get(id)?.color;
}

/** How many customers each group and tag has, by its id. */
export function useLabelCounts(): ReadonlyMap<Id, number> {
  const customers = useBook(book => book.customers);
  return useMemo(() => {
    const counts = new Map<Id, number>();
    for (const {groupId, tagIds} of customers) {
      for (const id of groupId ? [groupId, ...tagIds] : tagIds) {
        counts.set(id, (counts.get(id) ?? 0) + 1);
      }
    }
    return counts;
  }, [customers]);
}
