import {
  COLLECTIONS,
  type Collection,
} from '@ustapad/core/domain/records/records';

import {columnsOf, tableOf, type Column} from './columns';
import {forEachCollection, type Statement} from './statement';

/** $1 is the owner and $2 the session. */
const CALLERS_BOOK = `
  books where owner_id = $1
  and exists (select from sessions where owner_id = $1 and session_id = $2)`;

const INSTANT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';

/** Faster than `row_to_json`, which looks each type up on every row. */
function asJson({name, type}: Column): string {
  switch (type) {
    case 'integer':
    case 'bigint':
      return `${name}::text`;
    case 'uuid':
    case 'date':
      return `'"' || ${name} || '"'`;
    case 'timestamptz':
      return `'"' || to_char(${name}, '${INSTANT}') || '"'`;
    default:
      return `to_json(${name})`;
  }
}

/**
 * PostgreSQL writes the JSON, because building a full page from rows costs Node
 * six times the CPU.
 */
export function recordJson(collection: Collection): string {
  const fields = columnsOf(collection)
    .filter(({field}) => field !== 'id' && field !== 'stamps')
    .map(
      column => `',"${column.field}":', coalesce(${asJson(column)}, 'null')`,
    );
  // `concat` skips a null, so a record without stamps has no such key.
  return `concat(
    '{"id":"', id,
    '","ownerId":"', owner_id, '"', ${fields}, ',"stamps":' || stamps::text, '}'
  )`;
}

function changeJson(collection: Collection): string {
  return `concat('{"collection":"${collection}","record":', ${recordJson(collection)}, '}')`;
}

function changesIn(collection: Collection): string {
  return `(
    select cursor, ${changeJson(collection)} as change
    from ${tableOf(collection)}
    where owner_id = $1 and cursor > $3 and cursor > 0
      and '${collection}' = any($6) and (sender = $7) is not true
    order by cursor limit $4
  )`;
}

/**
 * $3 is the cursor to read from; $4 and $5 limit the records and the bytes; $6
 * names the collections; $7 is the sender whose records are left out, or null.
 */
export const READ_PAGE: Statement = {
  name: 'read page',
  text: `
    with changes as (
      ${COLLECTIONS.map(changesIn).join(' union all ')}
      order by cursor limit $4
    ), measured as (
      select *, sum(octet_length(change))
        over (order by cursor rows unbounded preceding) as bytes_so_far
      from changes
    ), page as (
      select string_agg(change, ',') as list,
        case when count(*) = $4 or max(bytes_so_far) >= $5
          then max(cursor) end as cut_at
      from measured where bytes_so_far - octet_length(change) < $5
    )
    select concat('[', list, ']') as "changesJson", cut_at as "cutAt",
      cursor as "bookCursor", epoch
    from page, ${CALLERS_BOOK}`,
};

export const LOCK_BOOK: Statement = {
  name: 'lock book',
  text: `
    select epoch, cursor, record_count as "recordCount",
      record_bytes as "recordBytes", next_receipt_no as "nextReceiptNo"
    from ${CALLERS_BOOK} for update`,
};

export const FIND_RECEIPT_NOS: Statement = {
  name: 'find receipt numbers',
  text: `
    select receipt_no as "receiptNo" from payments
    where owner_id = $1 and receipt_no = any($2)`,
};

export const FIND_RECORDS = forEachCollection(
  'find',
  collection => `
    select ${changeJson(collection)} as json from ${tableOf(collection)}
    where owner_id = $1 and id = any($2)`,
);
