import type {OnProgress} from '../../../data/db/LocalDatabase';
import {createYielder, slicesOf} from '../../../data/scheduling';
import {COLLECTIONS, type Collection} from '../../../domain/records/records';
import {countRecords} from './format';

const RECORDS_PER_SLICE = 250;

/** Visits every record, parents first, without holding up the screen. */
export async function walkSlices<T>(
  lists: Record<Collection, readonly T[]>,
  visit: (collection: Collection, records: T[]) => void,
  onProgress?: OnProgress,
): Promise<void> {
  const yieldIfSlow = createYielder();
  const total = countRecords(lists);
  let done = 0;
  for (const collection of COLLECTIONS) {
    for (const slice of slicesOf(lists[collection], RECORDS_PER_SLICE)) {
      visit(collection, slice);
      done += slice.length;
      onProgress?.(done, total);
      await yieldIfSlow();
    }
  }
}

export function walkRecords<T>(
  lists: Record<Collection, readonly T[]>,
  visit: (collection: Collection, record: T) => void,
  onProgress?: OnProgress,
): Promise<void> {
  return walkSlices(
    lists,
    (collection, slice) => slice.forEach(record => visit(collection, record)),
    onProgress,
  );
}
