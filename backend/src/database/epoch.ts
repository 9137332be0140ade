import {sql} from 'kysely';

import {RECEIPT_GAP_AFTER_RESTORE} from '../sync/receiptNumbers';
import type {Database} from './database';
import {EVERYONE, WAKEUP_CHANNEL} from './wakeupRelay';

/** Restoring a dump changes at least one part of this. A snapshot changes none. */
const FINGERPRINT = sql<string>`concat_ws('/',
  (select system_identifier from pg_control_system()),
  (select oid from pg_database where datname = current_database()),
  'books'::regclass::oid
)`;

/** Makes every device send all it has. Returns the number of accounts. */
export async function startNewEpoch(db: Database): Promise<number> {
  const {numUpdatedRows} = await db
    .updateTable('books')
    .set(book => ({
      epoch: sql`gen_random_uuid()`,
      // A moved cursor ends the wait of a device that is up to date.
      cursor: book('cursor', '+', 1),
      nextReceiptNo: book('nextReceiptNo', '+', RECEIPT_GAP_AFTER_RESTORE),
    }))
    .executeTakeFirstOrThrow();
  await sql`select pg_notify(${WAKEUP_CHANNEL}, ${EVERYONE})`.execute(db);
  return Number(numUpdatedRows);
}

/** Of processes that start at once, only the first sees the old fingerprint. */
export function startNewEpochIfRestored(db: Database): Promise<number> {
  return db.transaction().execute(async transaction => {
    const {numUpdatedRows} = await transaction
      .updateTable('installation')
      .set({fingerprint: FINGERPRINT})
      .where('fingerprint', '<>', FINGERPRINT)
      .executeTakeFirstOrThrow();
    return numUpdatedRows > 0 ? startNewEpoch(transaction) : 0;
  });
}
