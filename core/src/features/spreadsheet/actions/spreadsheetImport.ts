import {importCustomer} from '../../../data/actions/customers/customers';
import {
  importedIds,
  openingBalanceId,
} from '../../../data/actions/customers/importedIds';
import {
  colorForGroup,
  createLabel,
  type LabelCollection,
} from '../../../data/actions/customers/labels';
import {removeCustomer} from '../../../data/actions/deletion/deletion';
import {addOpeningBalance} from '../../../data/actions/ledger/entries';
import {AppError} from '../../../data/AppError';
import type {Edit} from '../../../data/db/Edit';
import type {LocalDatabase, OnProgress} from '../../../data/db/LocalDatabase';
import type {OpenAccount} from '../../../data/session/openAccount';
import {LabelNames} from '../../../domain/customers/labelNames';
import type {Id} from '../../../domain/records/fields';
import {
  isLive,
  type Collection,
  type Customer,
  type RecordOf,
} from '../../../domain/records/records';
import type {ListedCustomer} from '../rows/outcome';
import {rowContent} from '../rows/alreadyOnFile';
import {readLastImport, writeLastImport} from './lastImport.repository';
import {addRegularJob, oneOffVisitAt} from './listedVisits';

export type ImportCustomers = (
  customers: readonly ListedCustomer[],
  onProgress?: OnProgress,
) => Promise<void>;

export interface UndoneImport {
  removed: number;
  /** Customers who stay, because they were edited or given entries since. */
  kept: number;
}

/** One import. If it fails part-way, call it again with the rest: an undo takes back both parts. */
export function createImport({db, sync}: OpenAccount): ImportCustomers {
  const addedIds = new Set<Id>();

  return async (customers, onProgress) => {
    // Until the first download ends, we cannot tell who is already in the book.
    if (sync.state.getState().lastSyncedAt === null)
      throw new AppError('book_not_ready');
    const customerId = importedIds('customers');
    const groupId = labelFinder(db, 'groups', addedIds);
    const tagId = labelFinder(db, 'tags', addedIds);

    function add(edit: Edit, listed: ListedCustomer): void {
      const {
        name,
        phone,
        email,
        address,
        notes,
        group,
        tags,
        balance,
        dueDate,
      } = listed;
      const id = customerId(edit, rowContent(listed));
      const fields = {
        name,
        phone,
        address,
        email,
        notes,
        nextAppointmentAt: oneOffVisitAt(listed),
        groupId: group === null ? null : groupId(edit, group),
        tagIds: Array.from(new Set(tags.map(tag => tagId(edit, tag)))),
      };
      importCustomer(edit, fields, id);
      addOpeningBalance(edit, id, balance, openingBalanceId(id), dueDate);
      addRegularJob(edit, id, listed);
      addedIds.add(id);
    }

    try {
      await db.saveEach(customers, add, onProgress);
    } finally {
      await writeLastImport(db.storage, [...addedIds]);
    }
  };
}

/** The customers from this device's last import who are still in the book. */
export async function lastImportedCustomers(db: LocalDatabase): Promise<Id[]> {
  const ids = await readLastImport(db.storage);
  const {ledgers} = db.state.getState();
  return ids.filter(id => ledgers.has(id));
}

export async function undoLastImport(
  db: LocalDatabase,
  onProgress?: OnProgress,
): Promise<UndoneImport> {
  const customerIds = await lastImportedCustomers(db);
  let removed = 0;
  await db.saveEach(
    customerIds,
    (edit, id) => {
      if (!isAsImported(edit, edit.get('customers', id))) return;
      removeCustomer(edit, id);
      removed += 1;
    },
    onProgress,
  );
  await removeUnusedLabels(db, await readLastImport(db.storage));
  await writeLastImport(db.storage, []);
  return {removed, kept: customerIds.length - removed};
}

/** Gives a label's id by its name, creating the label the first time. */
function labelFinder(
  db: LocalDatabase,
  collection: LabelCollection,
  addedIds: Set<Id>,
): (edit: Edit, name: string) => Id {
  const labels = db.state.getState()[collection];
  const names = new LabelNames<{id: Id; name: string}>(labels);
  let count = labels.length;
  return (edit, name) => {
    const known = names.find(name);
    if (known) return known.id;
    const color = colorForGroup(count);
    const id = createLabel(edit, collection, {name, color});
    names.add({id, name});
    count += 1;
    addedIds.add(id);
    return id;
  };
}

/** Whatever was edited or entered after the import has a later stamp than the customer's creation. */
function isAsImported(edit: Edit, customer: Customer): boolean {
  const {jobs, payments, installmentPlans, regularJobs} = edit.recordsOf(
    customer.id,
  );
  const isUnchanged = (record: RecordOf<Collection>): boolean =>
    record.createdAt <= customer.createdAt &&
    record.updatedAt <= customer.createdAt;
  return (
    isUnchanged(customer) &&
    !installmentPlans.some(isLive) &&
    regularJobs.filter(isLive).every(isUnchanged) &&
    [...jobs, ...payments]
      .filter(isLive)
      .every(entry => entry.kind === 'opening' && isUnchanged(entry))
  );
}

async function removeUnusedLabels(
  db: LocalDatabase,
  addedIds: readonly Id[],
): Promise<void> {
  const shown = db.state.getState();
  const unused = new Set<Id | null>(addedIds);
  for (const {groupId, tagIds} of shown.customers) {
    for (const id of [groupId, ...tagIds]) unused.delete(id);
  }
  for (const collection of ['groups', 'tags'] as const) {
    const labels = shown[collection].filter(({id}) => unused.has(id));
    await db.saveEach(labels, (edit, label) => edit.remove(collection, label));
  }
}
