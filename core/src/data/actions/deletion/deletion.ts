import {isEntry, type Restorable} from '../../../domain/records/collections';
import type {Id} from '../../../domain/records/fields';
import {
  isLive,
  type Change,
  type Collection,
} from '../../../domain/records/records';
import {deletedWith, liveRecords} from '../../db/deletedTogether';
import type {Edit} from '../../db/Edit';
import type {LocalDatabase} from '../../db/LocalDatabase';
import {forEachInSlices} from '../../scheduling';
import {logCustomer} from '../customers/customers';
import {reviveLabel} from '../customers/labels';
import {logEntry} from '../ledger/logEntry';
import {removeWriteOffsOf, reviveWriteOffsOf} from '../ledger/writeOffs';

/**
 * A customer goes with all their records. Customers keep the id of a deleted
 * group or tag, so bringing it back restores its members.
 */
export function deleteRecord(
  db: LocalDatabase,
  collection: Restorable,
  id: Id,
): Promise<void> {
  return db.save(async edit => {
    if (collection === 'customers')
      await forEachInSlices(beginRemoval(edit, id), change =>
        edit.remove(change.collection, change.record),
      );
    else removeOne(edit, collection, id);
  });
}

export function deletePayments(
  db: LocalDatabase,
  ids: readonly Id[],
): Promise<void> {
  return db.save(edit => ids.forEach(id => removeOne(edit, 'payments', id)));
}

export interface SavedWithJob {
  paymentId?: Id;
  regularJobId?: Id;
}

/** Deletes a job with the payment and the regular job that were saved together with it. */
export function deleteNewJob(
  db: LocalDatabase,
  jobId: Id,
  {paymentId, regularJobId}: SavedWithJob,
): Promise<void> {
  return db.save(edit => {
    removeOne(edit, 'jobs', jobId);
    if (paymentId) removeOne(edit, 'payments', paymentId);
    if (regularJobId) removeOne(edit, 'regularJobs', regularJobId);
  });
}

/** Undoes `deleteRecord`. A customer comes back with exactly the records deleted with them. */
export function restoreRecord(
  db: LocalDatabase,
  collection: Restorable,
  id: Id,
): Promise<void> {
  return db.save(async edit => {
    if (collection === 'customers') await reviveCustomer(edit, id);
    else if (collection === 'groups' || collection === 'tags')
      reviveLabel(edit, collection, id);
    else reviveOne(edit, collection, id);
  });
}

/** Settles a `DeletionConflict` by leaving its entries deleted. `restoreRecord` is the other way. */
export function confirmDeletion(
  db: LocalDatabase,
  customerId: Id,
): Promise<void> {
  return db.save(edit => {
    const customer = edit.get('customers', customerId);
    const records = edit.recordsOf(customerId);
    if (isLive(customer)) {
      // With a new `deletedAt`, they no longer count as deleted together with the customer.
      deletedWith(customer, records).forEach(({collection, record}) =>
        edit.remove(collection, record),
      );
    } else {
      liveRecords(records).forEach(({collection, record}) =>
        removeOne(edit, collection, record.id),
      );
    }
  });
}

/** In one go, so only for a customer with few records. */
export function removeCustomer(edit: Edit, id: Id): void {
  for (const {collection, record} of beginRemoval(edit, id))
    edit.remove(collection, record);
}

/** Removes the customer, and returns the records that the same edit must remove with them. */
function beginRemoval(edit: Edit, id: Id): Change[] {
  const customer = edit.get('customers', id);
  if (!isLive(customer)) return [];
  edit.remove('customers', customer);
  logCustomer(edit, 'deleted', customer);
  return liveRecords(edit.recordsOf(id));
}

async function reviveCustomer(edit: Edit, id: Id): Promise<void> {
  const customer = edit.get('customers', id);
  const deleted = deletedWith(customer, edit.recordsOf(id));
  if (isLive(customer) && deleted.length === 0) return;
  edit.revive('customers', customer);
  logCustomer(edit, 'restored', customer);
  await forEachInSlices(deleted, ({collection, record}) =>
    edit.revive(collection, record),
  );
}

export function removeOne(edit: Edit, collection: Collection, id: Id): void {
  const record = edit.get(collection, id);
  if (!isLive(record)) return;
  edit.remove(collection, record);
  const change = {collection, record} as Change;
  if (isEntry(change)) logEntry(edit, 'deleted', change);
  if (change.collection === 'jobs') removeWriteOffsOf(edit, change.record);
}

function reviveOne(edit: Edit, collection: Collection, id: Id): void {
  const record = edit.get(collection, id);
  if (isLive(record)) return;
  edit.revive(collection, record);
  const change = {collection, record} as Change;
  if (isEntry(change)) logEntry(edit, 'restored', change);
  if (change.collection === 'jobs') reviveWriteOffsOf(edit, change.record);
}
