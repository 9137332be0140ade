import type {DeletionConflict} from '../../domain/ledger/book';
import {deletionsOf} from '../../domain/merge/deletions';
import {
  collectionsWith,
  isEntry,
  type Owned,
} from '../../domain/records/collections';
import {isLive, type Change, type Customer} from '../../domain/records/records';
import type {CustomerRecords} from './RecordIndex';

type OwnedChange = Change<Owned>;

/** The records that go when their customer is deleted. */
export function liveRecords(records: CustomerRecords): OwnedChange[] {
  return ownedRecords(records).filter(({record}) => isLive(record));
}

/**
 * The records that were deleted with their customer, under one `deletedAt`, and
 * not also on their own. If another phone has since brought the customer back,
 * the `customer_deleted` activity lines still hold that time.
 */
export function deletedWith(
  customer: Customer,
  records: CustomerRecords,
): OwnedChange[] {
  const stamps = new Set(
    records.activities
      .filter(line => line.type === 'customer_deleted' && isLive(line))
      .map(line => line.at),
  );
  deletionsOf(customer).forEach(time => stamps.add(time));
  if (stamps.size === 0) return [];
  return ownedRecords(records).filter(
    ({record}) =>
      !isLive(record) && deletionsOf(record).every(time => stamps.has(time)),
  );
}

export function deletionConflict(
  customer: Customer,
  records: CustomerRecords,
): DeletionConflict | null {
  const outOfStep = isLive(customer)
    ? deletedWith(customer, records)
    : liveRecords(records);
  if (!outOfStep.some(isEntry)) return null;
  return {
    customer,
    kind: isLive(customer) ? 'entriesStillDeleted' : 'entryForDeletedCustomer',
  };
}

function ownedRecords(records: CustomerRecords): OwnedChange[] {
  return collectionsWith('deletedWithCustomer').flatMap(collection =>
    records[collection].map(record => ({collection, record}) as OwnedChange),
  );
}
