import * as v from 'valibot';

import {OLDEST_STAMP, stampsOf} from '../merge/stamps';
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
  const missing = DEFAULTS.get(change.collection)?.filter(
    ({field}) => !(field in change.record),
  );
  if (!missing?.length) return change;

  const record = {...change.record, stamps: {...stampsOf(change.record)}};
  for (const {field, value} of missing) {
    Reflect.set(record, field, value);
    // Nobody chose this value, so it must lose to one that another device wrote.
    record.stamps[field] = OLDEST_STAMP;
  }
  return {...change, record} as Change;
}
