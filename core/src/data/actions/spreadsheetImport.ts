import type {ListedCustomer} from '../../documents/spreadsheet/rows/outcome';
import type {Id} from '../../domain/fields';
import {
  isLive,
  type Collection,
  type Customer,
  type RecordOf,
} from '../../domain/records';
import {foldText} from '../../domain/search';
import {AppError} from '../AppError';
import type {Edit} from '../book/Edit';
import type {LocalBook, OnProgress} from '../book/LocalBook';
import type {OpenAccount} from '../session/openAccount';
import {addCustomer} from './customers';
import {removeCustomer} from './deletion';
import {addOpeningBalance} from './entries';
import {importedIds, openingBalanceId} from './importedIds';
import {colorForGroup, type LabelCollection} from './labels';
import {readLastImport, writeLastImport} from './lastImport.repository';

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
export function createImport({book, sync}: OpenAccount): ImportCustomers {
  const addedIds = new Set<Id>();

  return async (customers, onProgress) => {
    // Until the first download ends, we cannot tell who is already in the book.
    if (sync.state.getState().lastSyncedAt === null)
      throw new AppError('book_not_ready');
    const customerId = importedIds('customers');
    const groupId = labelFinder(book, 'groups', addedIds);
    const tagId = labelFinder(book, 'tags', addedIds);

    function add(
      edit: Edit,
      {row, group, tags, balance, ...details}: ListedCustomer,
    ): void {
      const id = customerId(edit, [
        details.name,
        details.phone,
        details.address,
        balance,
      ]);
      const fields = {
        ...details,
        groupId: group === null ? null : groupId(edit, group),
        tagIds: Array.from(new Set(tags.map(tag => tagId(edit, tag)))),
      };
      addCustomer(edit, fields, id);
      addOpeningBalance(edit, id, balance, openingBalanceId(id));
      addedIds.add(id);
    }

    try {
      await book.saveEach(customers, add, onProgress);
    } finally {
      await writeLastImport(book.storage, [...addedIds]);
    }
  };
}

/** The customers from this device's last import who are still in the book. */
export async function lastImportedCustomers(book: LocalBook): Promise<Id[]> {
  const ids = await readLastImport(book.storage);
  const {ledgers} = book.state.getState();
  return ids.filter(id => ledgers.has(id));
}

export async function undoLastImport(
  book: LocalBook,
  onProgress?: OnProgress,
): Promise<UndoneImport> {
  const customerIds = await lastImportedCustomers(book);
  let removed = 0;
  await book.saveEach(
    customerIds,
    (edit, id) => {
      if (!isAsImported(edit, edit.get('customers', id))) return;
      removeCustomer(edit, id);
      removed += 1;
    },
    onProgress,
  );
  await removeUnusedLabels(book, await readLastImport(book.storage));
  await writeLastImport(book.storage, []);
  return {removed, kept: customerIds.length - removed};
}

/** Gives a label's id by its name, creating the label the first time. */
function labelFinder(
  book: LocalBook,
  collection: LabelCollection,
  addedIds: Set<Id>,
): (edit: Edit, name: string) => Id {
  const labels = book.state.getState()[collection];
  const ids = new Map(labels.map(({name, id}) => [foldText(name), id]));
  const newId = importedIds(collection);
  return (edit, name) => {
    const known = ids.get(foldText(name));
    if (known) return known;
    const id = newId(edit, [name]);
    if (collection === 'tags') edit.create('tags', {name}, id);
    else edit.create('groups', {name, color: colorForGroup(ids.size)}, id);
    ids.set(foldText(name), id);
    addedIds.add(id);
    return id;
  };
}

/** A customer and their opening balance are written under one stamp. */
function isAsImported(edit: Edit, customer: Customer): boolean {
  const {jobs, payments, installmentPlans} = edit.recordsOf(customer.id);
  const isUnchanged = (record: RecordOf<Collection>): boolean =>
    record.updatedAt === customer.createdAt;
  return (
    isUnchanged(customer) &&
    !installmentPlans.some(isLive) &&
    [...jobs, ...payments]
      .filter(isLive)
      .every(entry => entry.kind === 'opening' && isUnchanged(entry))
  );
}

async function removeUnusedLabels(
  book: LocalBook,
  addedIds: readonly Id[],
): Promise<void> {
  const shown = book.state.getState();
  const unused = new Set<Id | null>(addedIds);
  for (const {groupId, tagIds} of shown.customers) {
    for (const id of [groupId, ...tagIds]) unused.delete(id);
  }
  for (const collection of ['groups', 'tags'] as const) {
    const labels = shown[collection].filter(({id}) => unused.has(id));
    await book.saveEach(labels, (edit, label) =>
      edit.remove(collection, label),
    );
  }
}
