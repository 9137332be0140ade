import type {Id} from '../../domain/records/fields';
import type {
  ActivityType,
  Change,
  Collection,
} from '../../domain/records/records';

/** Read at start-up. */
const BOOK_PREFIX = 'book/';
/** Read when the activity feed is opened. */
export const FEED_PREFIX = 'feed/';

/** The book needs these lines for "last reminded" and to undo a deletion. */
const LINES_IN_BOOK: readonly ActivityType[] = [
  'reminder_opened',
  'customer_deleted',
];

export function isFeedOnly({collection, record}: Change): boolean {
  return collection === 'activities' && !LINES_IN_BOOK.includes(record.type);
}

/** Each record has a storage key of its own, such as `book/jobs/<id>`. */
export function recordKey(change: Change): string {
  const {collection, record} = change;
  return isFeedOnly(change)
    ? feedKey(record.id)
    : bookKey(collection, record.id);
}

export function bookKey(collection: Collection, id: Id): string {
  return `${BOOK_PREFIX}${collection}/${id}`;
}

export function feedKey(id: Id): string {
  return `${FEED_PREFIX}activities/${id}`;
}

export function collectionIn(key: string): Collection {
  return key.slice(key.indexOf('/') + 1, key.lastIndexOf('/')) as Collection;
}

export function idIn(key: string): Id {
  return key.slice(key.lastIndexOf('/') + 1);
}

export function isRecordKey(key: string): boolean {
  return key.startsWith(BOOK_PREFIX) || key.startsWith(FEED_PREFIX);
}

export function storageEntry(change: Change): [key: string, json: string] {
  return [recordKey(change), JSON.stringify(change.record)];
}
