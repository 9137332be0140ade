import type {Collection} from '@ustapad/core/domain/records/records';

import {columnsOf, tableOf} from './columns';
import {acrossCollections, type Statement} from './statement';

function upsertInto(collection: Collection, index: number): string {
  const columns = columnsOf(collection);
  const names = ['cursor', ...columns.map(column => column.name)];
  const fields = columns.map(({field, type}) => `"${field}" ${type}`);
  const cursors = `unnest($${5 + 2 * index}::bigint[])`;
  const records = `json_to_recordset($${6 + 2 * index}) as (${fields})`;
  return `upsert_${index} as (
    insert into ${tableOf(collection)} (owner_id, ${names})
    select $1::uuid, * from rows from (${cursors}, ${records})
    on conflict (owner_id, id) do update
      set ${names.map(name => `${name} = excluded.${name}`)}
  )`;
}

const SAVE_COUNTERS = `counters as (
  update books set cursor = $2, record_count = $3, next_receipt_no = $4
  where owner_id = $1
)`;

/** From $5 on, for each collection: its cursors, then its records as JSON. */
export const writeTo = acrossCollections(
  'write',
  collections =>
    `with ${[SAVE_COUNTERS, ...collections.map(upsertInto)]} select`,
);

export const NUMBER_PAYMENT: Statement = {
  name: 'number payment',
  text: `
    update payments set receipt_no = $3, cursor = $4
    where owner_id = $1 and id = $2`,
};
