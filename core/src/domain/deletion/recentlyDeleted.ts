import type {Book} from '../ledger/book';
import {
  collectionsWith,
  parentIdOf,
  type Restorable,
} from '../records/collections';
import type {Instant} from '../records/fields';
import type {Change, Customer} from '../records/records';
import {compareText} from '../values/order';

export type DeletedItem = Change<Restorable> & {
  deletedAt: Instant;
  /** Whose job or payment it is. */
  customer: Customer | null;
};

/** Newest first. A deleted customer's jobs and payments are listed only once the customer is back. */
export function recentlyDeleted(book: Book): DeletedItem[] {
  const items: DeletedItem[] = [];
  for (const collection of collectionsWith('restorable')) {
    for (const record of book.records[collection].values()) {
      const {deletedAt} = record;
      if (deletedAt === null) continue;
      const customerId = parentIdOf({collection, record} as Change);
      const ledger = customerId ? book.ledgers.get(customerId) : undefined;
      if (customerId && !ledger) continue;
      const customer = ledger?.customer ?? null;
      items.push({collection, record, deletedAt, customer} as DeletedItem);
    }
  }
  return items.sort((a, b) => compareText(b.deletedAt, a.deletedAt));
}
