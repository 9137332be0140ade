import type {DeletionConflict} from '../../domain/ledger/book';
import {
  isLive,
  type Change,
  type Collection,
  type Customer,
  type Job,
  type Payment,
  type RecordOf,
} from '../../domain/records/records';
import type {CustomerRecords} from './RecordIndex';

const OWNED = ['jobs', 'payments', 'installmentPlans', 'installments'] as const;

export type OwnedChange = Change<(typeof OWNED)[number]>;

/** The records that go when their customer is deleted. */
export function liveRecords(records: CustomerRecords): OwnedChange[] {
  return ownedRecords(records).filter(({record}) => isLive(record));
}

/**
 * A customer and their records share one `deletedAt`. If another phone's edit
 * has since overwritten the customer, the `customer_deleted` activity lines
 * still hold that time.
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
  if (customer.deletedAt) stamps.add(customer.deletedAt);
  if (stamps.size === 0) return [];
  return ownedRecords(records).filter(
    ({record}) => record.deletedAt !== null && stamps.has(record.deletedAt),
  );
}

export function deletionConflict(
  customer: Customer,
  records: CustomerRecords,
): DeletionConflict | null {
  const outOfStep = isLive(customer)
    ? deletedWith(customer, records)
    : liveRecords(records);
  if (!outOfStep.some(({record}) => isEntry(record))) return null;
  return {
    customer,
    kind: isLive(customer) ? 'entriesStillDeleted' : 'entryForDeletedCustomer',
  };
}

/** An entry is what moves a balance: a job or a payment. */
export function isEntry(record: RecordOf<Collection>): record is Job | Payment {
  return 'kind' in record;
}

function ownedRecords(records: CustomerRecords): OwnedChange[] {
  return OWNED.flatMap(collection =>
    records[collection].map(record => ({collection, record}) as OwnedChange),
  );
}
