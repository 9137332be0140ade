import type {Id} from './fields';
import {
  COLLECTION_TABLE,
  COLLECTIONS,
  type Change,
  type Collection,
} from './records';

type Trait = 'deletedWithCustomer' | 'restorable';

type CollectionWith<T extends Trait> = {
  [C in Collection]: (typeof COLLECTION_TABLE)[C][T] extends true ? C : never;
}[Collection];

export type Owned = CollectionWith<'deletedWithCustomer'>;
export type Restorable = CollectionWith<'restorable'>;

export function collectionsWith<T extends Trait>(
  trait: T,
): CollectionWith<T>[] {
  return COLLECTIONS.filter(
    (collection): collection is CollectionWith<T> =>
      COLLECTION_TABLE[collection][trait],
  );
}

export function parentIdOf({collection, record}: Change): Id | null {
  const {parent} = COLLECTION_TABLE[collection];
  return parent && (Reflect.get(record, parent.field) as Id);
}

/** An entry is what moves a balance: a job or a payment. */
export function isEntry(change: Change): change is Change<'jobs' | 'payments'> {
  return change.collection === 'jobs' || change.collection === 'payments';
}

export function perCollection<T>(
  valueFor: (collection: Collection) => T,
): Record<Collection, T> {
  const entries = COLLECTIONS.map(name => [name, valueFor(name)]);
  return Object.fromEntries(entries) as Record<Collection, T>;
}
