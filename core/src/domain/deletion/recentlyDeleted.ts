import type {Book} from '../ledger/book';
import type {Instant} from '../records/fields';
import type {Change, Customer} from '../records/records';
import {compareText} from '../values/order';

const RESTORABLE = [
  'customers',
  'jobs',
  'payments',
  'templates',
  'groups',
  'tags',
] as const;

export type DeletedItem = Change<(typeof RESTORABLE)[number]> & {
  deletedAt: Instant;
  /** Whose job or payment it is. */
  customer: Customer | null;
};

/** Newest first. A deleted customer's jobs and payments are listed only once the customer is back. */
export function recentlyDeleted(book: Book): DeletedItem[] {
  const items: DeletedItem[] = [];
  for (const collection of RESTORABLE) {
    for (const record of book.records[collection].values()) {
      const {deletedAt} = record;
      if (deletedAt === null) continue;
      const isEntry = 'customerId' in record;
      const ledger = isEntry ? book.ledgers.get(record.customerId) : undefined;
      if (isEntry && !ledger) continue;
      const customer = ledger?.customer ?? null;
      items.push({collection, record, deletedAt, customer} as DeletedItem);
    }
  }
  return items.sort((a, b) => compareText(b.deletedAt, a.deletedAt));
}
