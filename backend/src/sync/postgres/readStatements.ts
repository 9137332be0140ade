import {
  COLLECTIONS,
  type Collection,
} from '@ustapad/core/domain/records/records';

import {columnsOf, tableOf, type Column} from './columns';
import {acrossCollections, type Statement} from './statement';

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

/** Fields keep the order of their schema, so a device knows its own edits by their text. */
function changesIn(collection: Collection): string {
  const fields = columnsOf(collection)
    .filter(column => column.field !== 'id')
    .map(
      column => `',"${column.field}":', coalesce(${asJson(column)}, 'null')`,
    );
  return `(
    select cursor, concat(
      '{"collection":"${collection}","record":{"id":"', id,
      '","ownerId":"', owner_id, '"', ${fields}, '}}'
    ) as change
    from ${tableOf(collection)}
    where owner_id = $1 and cursor > $3 and cursor > 0
    order by cursor limit $4
  )`;
}

/** $3 is the cursor to read from; $4 and $5 limit the records and the bytes. */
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
      select string_agg(change, ',') as list, count(*) as size,
        max(cursor) as last_cursor
      from measured where bytes_so_far - octet_length(change) < $5
    )
    select concat('[', list, ']') as "changesJson", last_cursor as "lastCursor",
      size as "recordCount", cursor as "bookCursor", epoch
    from page, ${CALLERS_BOOK}`,
};

function cursorsIn(collection: Collection): string {
  return `(
    select cursor from ${tableOf(collection)}
    where owner_id = $1 and cursor > $2 and cursor > 0 order by cursor
  )`;
}

/** $2 is the cursor to count from, and $3 the records to pass over. */
export const FIND_CURSOR: Statement = {
  name: 'find cursor',
  text: `
    ${COLLECTIONS.map(cursorsIn).join(' union all ')}
    order by cursor offset $3 limit 1`,
};

export const LOCK_BOOK: Statement = {
  name: 'lock book',
  text: `
    select epoch, cursor, record_count as "recordCount",
      next_receipt_no as "nextReceiptNo"
    from ${CALLERS_BOOK} for update`,
};

/** The limit keeps the planner to one look-up by key for each id. */
function versionsIn(collection: Collection, index: number): string {
  const receiptNo = collection === 'payments' ? 'receipt_no' : 'null::integer';
  return `
    select version.* from unnest($${2 + index}::uuid[]) as wanted, lateral (
      select '${collection}' as collection, id, ${receiptNo} as "receiptNo",
        to_char(updated_at, '${INSTANT}') as "updatedAt"
      from ${tableOf(collection)} where owner_id = $1 and id = wanted limit 1
    ) as version`;
}

/** From $2 on, a list of ids for each collection. */
export const findVersionsIn = acrossCollections('find', collections =>
  collections.map(versionsIn).join(' union all '),
);

export const FIND_TAKEN_RECEIPT_NOS: Statement = {
  name: 'find taken receipt numbers',
  text: `
    select taken.* from unnest($2::integer[]) as wanted, lateral (
      select receipt_no as "receiptNo" from payments
      where owner_id = $1 and receipt_no = wanted limit 1
    ) as taken`,
};
