import type {Change} from '@ustapad/core/domain/records/records';

import type {RecordKey, Version} from './book.repository';

/** A pushed change, beside the version of it that the server holds. */
export interface Contest {
  change: Change;
  stored: Version | undefined;
}

export function keyOf({collection, record}: Change): RecordKey {
  return {collection, id: record.id};
}

export function nameOf({collection, id}: RecordKey): string {
  return `${collection}/${id}`;
}

/** One contest a record. Of its duplicates, the first with the latest stamp. */
export function pairUp(changes: Change[], versions: Version[]): Contest[] {
  const stored = new Map(versions.map(version => [nameOf(version), version]));
  const contests = new Map<string, Contest>();
  for (const change of changes) {
    const name = nameOf(keyOf(change));
    const earlier = contests.get(name)?.change;
    if (!earlier || change.record.updatedAt > earlier.record.updatedAt) {
      contests.set(name, {change, stored: stored.get(name)});
    }
  }
  return [...contests.values()];
}

export function wins({change, stored}: Contest): boolean {
  return !stored || change.record.updatedAt > stored.updatedAt;
}
