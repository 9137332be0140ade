import type {Id} from '@ustapad/core/domain/records/fields';
import type {Change, Collection} from '@ustapad/core/domain/records/records';

export interface RecordKey {
  collection: Collection;
  id: Id;
}

export function keyOf({collection, record}: Change): RecordKey {
  return {collection, id: record.id};
}

export function nameOf({collection, id}: RecordKey): string {
  return `${collection}/${id}`;
}
