import {v5 as uuidFrom} from 'uuid';

import type {RecordsById} from '../../../domain/ledger/book';
import type {Id} from '../../../domain/records/fields';
import {
  isLive,
  type Collection,
  type Customer,
  type Job,
  type Payment,
} from '../../../domain/records/records';
import type {Edit} from '../../db/Edit';

const NAMESPACE = '7c1f0a52-93d4-4b6e-8a17-5e2c40d9b3f8';

/**
 * Makes ids from what a row says, so that two phones that import one list
 * before they sync write the same records, and no debt is doubled.
 */
export function importedIds(
  collection: Collection,
): (edit: Edit, content: unknown[]) => Id {
  const lastIds = new Map<string, Id>();
  return (edit, content) => {
    const text = JSON.stringify([collection, ...content]);
    let id = lastIds.get(text) ?? NAMESPACE;
    // An identical row, or an import that was undone, has used the id before.
    do id = uuidFrom(text, id);
    while (edit.find(collection, id));
    lastIds.set(text, id);
    return id;
  };
}

export function openingBalanceId(customerId: Id): Id {
  return uuidFrom('opening', customerId);
}

export function regularJobId(customerId: Id): Id {
  return uuidFrom('regularJob', customerId);
}

export function importedOpening(
  {jobs, payments}: RecordsById,
  customerId: Id,
): Job | Payment | undefined {
  const id = openingBalanceId(customerId);
  return jobs.get(id) ?? payments.get(id);
}

/** The customer that this content was once imported as, however they were edited or merged since. */
export function importedCustomer(
  records: RecordsById,
  content: unknown[],
): Customer | undefined {
  const text = JSON.stringify(['customers', ...content]);
  let id = uuidFrom(text, NAMESPACE);
  while (records.customers.has(id)) {
    // A merge takes the opening balance to the customer who stays.
    const customer = records.customers.get(
      importedOpening(records, id)?.customerId ?? id,
    );
    if (customer && isLive(customer)) return customer;
    id = uuidFrom(text, id);
  }
  return undefined;
}
