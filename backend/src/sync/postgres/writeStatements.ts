import {columnsOf, tableOf} from './columns';
import {forEachCollection, type Statement} from './statement';

const SYNC_COLUMNS = [
  {field: 'cursor', name: 'cursor', type: 'bigint'},
  {field: 'sender', name: 'sender', type: 'uuid'},
];

/** $1 is the owner, and $2 a JSON array of records, each with its cursor and sender. */
export const UPSERT_RECORDS = forEachCollection('upsert', collection => {
  const columns = [...SYNC_COLUMNS, ...columnsOf(collection)];
  const names = columns.map(({name}) => name);
  const fields = columns.map(({field, type}) => `"${field}" ${type}`);
  return `
    insert into ${tableOf(collection)} (owner_id, ${names})
    select $1::uuid, * from json_to_recordset($2) as (${fields})
    on conflict (owner_id, id) do update
      set ${names.map(name => `${name} = excluded.${name}`)}`;
});

export const SAVE_COUNTERS: Statement = {
  name: 'save counters',
  text: `
    update books
    set cursor = $2, record_count = $3, record_bytes = $4, next_receipt_no = $5
    where owner_id = $1`,
};
