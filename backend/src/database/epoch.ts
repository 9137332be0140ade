import {sql} from 'kysely';

import {RECEIPT_GAP_AFTER_RESTORE} from '../sync/ReceiptNumbers';
import type {Database} from './database';
import {EVERYONE, WAKEUP_CHANNEL} from './WakeupRelay';

/**
 * Identifies this copy of the database. Restoring a dump changes it; restoring
 * a disk snapshot does not.
 */
const FINGERPRINT = sql<string>`concat_ws('/',
  (select system_identifier from pg_control_system()),
  (select oid from pg_database where datname = current_database()),
  'books'::regclass::oid
)`;

/**
 * How long ago the restored data last saw a device. Skipping a receipt number for
 * each of those seconds keeps a second restore of one dump clear of the numbers
 * that were given out after the first. Cursors would not do as the time, because
 * one account's large pushes put its cursor ahead of the clock.
 */
const SECONDS_LOST = sql<number>`(
  greatest(0, ceil(extract(epoch from now() - greatest(
    (select max(last_seen_at) from sessions),
    (select max(created_at) from accounts)
  ))))::integer
)`;

/** Makes every device send all it has. Returns the number of accounts. */
export async function startNewEpoch(db: Database): Promise<number> {
  const {numUpdatedRows} = await db
    .updateTable('books')
    .set(book => ({
      epoch: sql`gen_random_uuid()`,
      // Raising the cursor ends the waiting pull of a device that is up to
      // date, so it sees the new epoch.
      cursor: book('cursor', '+', 1),
      nextReceiptNo: sql`next_receipt_no + ${RECEIPT_GAP_AFTER_RESTORE} + ${SECONDS_LOST}`,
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
