import type {Collection} from '@ustapad/core/domain/records';

import {columnsOf, tableOf, type Column} from './columns';
import type {Statement} from './readStatements';

const CURSOR: Column = {field: 'cursor', name: 'cursor', type: 'bigint'};

/** $2 is a JSON array of records, each with its cursor. */
export function upsertInto(collection: Collection): Statement {
  const columns = [CURSOR, ...columnsOf(collection)];
  const names = columns.map(column => column.name);
  return {
    name: `upsert into ${collection}`,
    text: `
      insert into ${tableOf(collection)} (owner_id, ${names})
      select $1, * from json_to_recordset($2)
        as record (${columns.map(({field, type}) => `"${field}" ${type}`)})
      on conflict (owner_id, id) do update
        set ${names.map(name => `${name} = excluded.${name}`)}`,
  };
}

export const NUMBER_PAYMENT: Statement = {
  name: 'number payment',
  text: `
    update payments set receipt_no = $3, cursor = $4
    where owner_id = $1 and id = $2`,
};

export const SAVE_COUNTERS: Statement = {
  name: 'save counters',
  text: `
    update books set cursor = $2, record_count = $3, next_receipt_no = $4
    where owner_id = $1`,
};
