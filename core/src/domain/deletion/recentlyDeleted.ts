import {hasLabel, LabelNames} from '../customers/labelNames';
import type {Book} from '../ledger/book';
import {
  collectionsWith,
  parentIdOf,
  type Restorable,
} from '../records/collections';
import type {Id, Instant} from '../records/fields';
import type {Change, Customer} from '../records/records';
import {compareText} from '../values/order';

export type DeletedItem = Change<Restorable> & {
  deletedAt: Instant;
  /** Whose job or payment it is. */
  customer: Customer | null;
  /** A group or tag whose name another now has. Bringing it back moves its customers to that one. */
  hasNamesake: boolean;
};

/**
 * Newest first. A deleted customer's jobs and payments are listed only once the
 * customer is back, and a group or tag with a namesake only while it has customers.
 */
export function recentlyDeleted(book: Book): DeletedItem[] {
  const names = {
    groups: new LabelNames(book.groups),
    tags: new LabelNames(book.tags),
  };
  const isNameTaken = ({collection, record}: Change): boolean =>
    (collection === 'groups' || collection === 'tags') &&
    names[collection].find(record.name) !== undefined;
  const hasCustomers = (labelId: Id): boolean =>
    book.customers.some(customer => hasLabel(customer, labelId));

  const items: DeletedItem[] = [];
  for (const collection of collectionsWith('restorable')) {
    for (const record of book.records[collection].values()) {
      const {deletedAt} = record;
      if (deletedAt === null) continue;
      const change = {collection, record} as Change<Restorable>;
      const hasNamesake = isNameTaken(change);
      if (hasNamesake && !hasCustomers(record.id)) continue;
      const customerId = parentIdOf(change);
      const ledger = customerId ? book.ledgers.get(customerId) : undefined;
      if (customerId && !ledger) continue;
      const customer = ledger?.customer ?? null;
      items.push({...change, deletedAt, customer, hasNamesake});
    }
  }
  return items.sort((a, b) => compareText(b.deletedAt, a.deletedAt));
}
