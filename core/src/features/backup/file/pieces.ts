import type {OnProgress} from '../../../data/db/LocalDatabase';
import {createYielder, slicesOf} from '../../../data/scheduling';
import {COLLECTIONS, type Collection} from '../../../domain/records/records';

const RECORDS_PER_PIECE = 250;

/** Reads a few hundred records. A list of pieces can be far longer than memory could hold. */
export type Piece<T> = () => Promise<T[]>;

export function piecesOf<T>(items: readonly T[]): Piece<T>[] {
  return slicesOf(items, RECORDS_PER_PIECE).map(slice => async () => slice);
}

/** For a list that is known to be short. */
export async function readAll<T>(pieces: readonly Piece<T>[]): Promise<T[]> {
  return (await Promise.all(pieces.map(read => read()))).flat();
}

/** Visits every piece, parents first, without holding up the screen. */
export async function walkPieces<T>(
  lists: Record<Collection, readonly Piece<T>[]>,
  visit: (collection: Collection, read: Piece<T>) => Promise<void>,
  onProgress?: OnProgress,
): Promise<void> {
  const yieldIfSlow = createYielder();
  const total = Object.values(lists).flat().length;
  let done = 0;
  for (const collection of COLLECTIONS) {
    for (const piece of lists[collection]) {
      await visit(collection, piece);
      done += 1;
      onProgress?.(done, total);
      await yieldIfSlow();
    }
  }
}
