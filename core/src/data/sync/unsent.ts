import type {Book} from '../../domain/ledger/book';
import type {Change, Collection} from '../../domain/records/records';
import type {ErrorCode} from '../AppError';
import {collectionIn, idIn} from '../db/recordKeys';
import type {QueueState} from './Queue';

/** These go along with an edit; nobody thinks of them as edits of their own. */
const COMPANIONS = ['activities', 'installments', 'closedVisits'] as const;
type Companion = (typeof COMPANIONS)[number];

export type UnsentChange = Change<Exclude<Collection, Companion>>;

export interface Unsent {
  waiting: UnsentChange[];
  refused: {change: UnsentChange; reason: ErrorCode}[];
  waitingPhotos: number;
  refusedPhotos: ErrorCode[];
  /** All that signing out now would lose. */
  total: number;
}

export function listUnsent(
  book: Book,
  records: QueueState,
  photos: QueueState,
): Unsent {
  const waiting = [...records.waiting.keys()].flatMap(
    key => changeAt(book, key) ?? [],
  );
  const refused = [...records.refused].flatMap(([key, {refusal}]) => {
    const change = changeAt(book, key);
    return change ? [{change, reason: refusal}] : [];
  });
  return {
    waiting,
    refused,
    waitingPhotos: photos.waiting.size,
    refusedPhotos: [...photos.refused.values()].map(entry => entry.refusal),
    total:
      waiting.length +
      refused.length +
      photos.waiting.size +
      photos.refused.size,
  };
}

function changeAt(book: Book, key: string): UnsentChange | null {
  const collection = collectionIn(key);
  if (COMPANIONS.some(companion => companion === collection)) return null;
  const record = book.records[collection].get(idIn(key));
  return record ? ({collection, record} as UnsentChange) : null;
}
