import type pg from 'pg';

import type {Caller} from '../../auth/session.repository';
import type {Database} from '../../database/database';
import type {BookRepository, LockedBook, Page} from '../book.repository';
import {PostgresLockedBook} from './PostgresLockedBook';
import {READ_PAGE} from './readStatements';
import {run} from './statement';

async function lockBook(
  db: Database,
  {ownerId, sessionId}: Caller,
): Promise<LockedBook | undefined> {
  const session = db
    .selectFrom('sessions')
    .select('sessionId')
    .where(row => row.and({ownerId, sessionId}));
  const book = await db
    .selectFrom('books')
    .select(['epoch', 'cursor', 'recordCount', 'recordBytes', 'nextReceiptNo'])
    .where('ownerId', '=', ownerId)
    .where(row => row.exists(session))
    .forUpdate()
    .executeTakeFirst();
  if (!book) return undefined;
  const {epoch, ...counters} = book;
  return new PostgresLockedBook(db, ownerId, counters, epoch);
}

/** Pulls use pg directly, since Kysely does not prepare statements. */
export function postgresBooks(db: Database, pool: pg.Pool): BookRepository {
  return {
    async readPage({ownerId, sessionId}, {since, collections}, limits) {
      const values = [
        ownerId,
        sessionId,
        since,
        limits.records,
        limits.bytes,
        collections,
      ];
      return (await run<Page>(pool, READ_PAGE, values))[0];
    },

    withLock: (caller, work) =>
      db.transaction().execute(async tx => {
        const book = await lockBook(tx, caller);
        return book && work(book);
      }),
  };
}
