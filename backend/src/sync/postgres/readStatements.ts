import {COLLECTIONS, type Collection} from '@ustapad/core/domain/records';

import {columnsOf, tableOf, type Column} from './columns';

/** pg prepares a named statement once on each connection. */
export interface Statement {
  name: string;
  text: string;
}

/** $1 is the owner and $2 the session. */
const CALLERS_BOOK = `
  books where owner_id = $1
  and exists (select from sessions where owner_id = $1 and session_id = $2)`;

function asInstant(column: string): string {
  return `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function asField({field, name, type}: Column): string {
  return `${type === 'timestamptz' ? asInstant(name) : name} as "${field}"`;
}

function changesIn(collection: Collection): string {
  return `(
    select cursor, concat(
      '{"collection":"${collection}","record":', row_to_json(record), '}'
    ) as change
    from ${tableOf(collection)}, lateral (
      select owner_id as "ownerId", ${columnsOf(collection).map(asField)}
    ) as record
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
      select string_agg(change, ',') as list, max(cursor) as last_cursor
      from measured where bytes_so_far - octet_length(change) < $5
    )
    select concat('[', list, ']') as "changesJson", last_cursor as "lastCursor",
      cursor as "bookCursor", epoch
    from page, ${CALLERS_BOOK}`,
};

export const LOCK_BOOK: Statement = {
  name: 'lock book',
  text: `
    select epoch, cursor, record_count as "recordCount",
      next_receipt_no as "nextReceiptNo"
    from ${CALLERS_BOOK} for update`,
};

/** $2 lists the ids. The limit keeps it to one look-up by key for each. */
export function findVersionsIn(collection: Collection): Statement {
  const receiptNo = collection === 'payments' ? 'receipt_no' : 'null';
  return {
    name: `find versions in ${collection}`,
    text: `
      select version.* from unnest($2::uuid[]) as wanted, lateral (
        select '${collection}' as collection, id,
          ${asInstant('updated_at')} as "updatedAt", ${receiptNo} as "receiptNo"
        from ${tableOf(collection)} where owner_id = $1 and id = wanted limit 1
      ) as version`,
  };
}

export const FIND_TAKEN_RECEIPT_NOS: Statement = {
  name: 'find taken receipt numbers',
  text: `
    select taken.* from unnest($2::integer[]) as wanted, lateral (
      select receipt_no as "receiptNo" from payments
      where owner_id = $1 and receipt_no = wanted limit 1
    ) as taken`,
};
