import {columnsOf, tableOf} from './columns';
import {perCollection, type Statement} from './statement';

/** $2 lists the cursors, and $3 is a JSON array of their records. */
export const UPSERT = perCollection('upsert into', collection => {
  const columns = columnsOf(collection);
  const names = ['cursor', ...columns.map(column => column.name)];
  const fields = columns.map(({field, type}) => `"${field}" ${type}`);
  return `
    insert into ${tableOf(collection)} (owner_id, ${names})
    select $1, *
    from rows from (unnest($2::bigint[]), json_to_recordset($3) as (${fields}))
    on conflict (owner_id, id) do update
      set ${names.map(name => `${name} = excluded.${name}`)}`;
});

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
