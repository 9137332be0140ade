import {useMemo} from 'react';

import {
  colorForGroup,
  findLabel,
  saveLabel,
  type LabelCollection,
} from '../../data/actions/customers/labels';
import {sortByName} from '../../domain/customers/customerList';
import type {Id} from '../../domain/records/fields';
import type {RecordOf} from '../../domain/records/records';
import {useBook} from '../useBook';
import {useAccount, useClient, useLanguage} from '../useSession';

/** The live groups or tags, by name. */
export function useLabels<C extends LabelCollection>(
  collection: C,
): RecordOf<C>[] {
  const language = useLanguage();
  const labels = useBook(book => book[collection]) as readonly RecordOf<C>[];
  return useMemo(() => sortByName(labels, language), [labels, language]);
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

/** For adding a label inline: resolves to the id of the one with this name, new if need be. */
export function useLabelNamed(
  collection: LabelCollection,
): (name: string) => Promise<Id> {
  const {platform} = useClient();
  const {db} = useAccount();
  return async name => {
    const labels = db.state.getState()[collection];
    const existing = findLabel(labels, name);
    if (existing) return existing.id;

    const id = platform.newId();
    const fields = {name: name.trim(), color: colorForGroup(labels.length)};
    await saveLabel(db, collection, id, fields);
    return id;
  };
}
