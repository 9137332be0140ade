import * as v from 'valibot';

import {
  COLLECTION_TABLE,
  COLLECTIONS,
  type Change,
  type Collection,
} from './records';

/** Release 1 knows these collections and no others. Never add to the list. */
export const FIRST_COLLECTIONS: readonly Collection[] = [
  'settings',
  'groups',
  'tags',
  'templates',
  'customers',
  'jobs',
  'installmentPlans',
  'installments',
  'payments',
  'activities',
];

function defaultsOf(collection: Collection): {field: string; value: unknown}[] {
  const fields: v.ObjectEntries = COLLECTION_TABLE[collection].schema.entries;
  return Object.entries(fields)
    .map(([field, schema]) => ({field, value: v.getDefault(schema)}))
    .filter(({value}) => value !== undefined);
}

const DEFAULTS = new Map(
  COLLECTIONS.map(collection => [collection, defaultsOf(collection)]),
);

/**
 * Gives a record of an earlier release the fields that were added since, from
 * the same schema defaults that fill a backup. Unknown fields stay.
 */
export function upgradeRecord(change: Change): Change {
  let {record} = change;
  for (const {field, value} of DEFAULTS.get(change.collection) ?? []) {
    if (!(field in record)) record = {...record, [field]: value};
  }
  return record === change.record ? change : ({...change, record} as Change);
}
