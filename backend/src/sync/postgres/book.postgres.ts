import type pg from 'pg';

import type {Caller} from '../../auth/session.repository';
import type {
  BookRepository,
  Counters,
  LockedBook,
  Page,
} from '../book.repository';
import {PostgresLockedBook} from './PostgresLockedBook';
import {FIND_CURSOR, LOCK_BOOK, READ_PAGE} from './readStatements';
import {run} from './statement';

async function beginAndLock(
  client: pg.PoolClient,
  {ownerId, sessionId}: Caller,
): Promise<LockedBook | undefined> {
  const values = [ownerId, sessionId];
  const [, [row]] = await Promise.all([
    client.query('begin'),
    run<Counters & {epoch: string}>(client, LOCK_BOOK, values),
  ]);
  if (!row) return undefined;
  const {epoch, ...counters} = row;
  return new PostgresLockedBook(client, ownerId, counters, epoch);
}

/** Uses pg directly, since Kysely does not prepare statements. */
export function postgresBooks(pool: pg.Pool): BookRepository {
  return {
    async readPage({ownerId, sessionId}, since, limits) {
      const values = [ownerId, sessionId, since, limits.records, limits.bytes];
      return (await run<Page>(pool, READ_PAGE, values))[0];
    },

    async findCursor(ownerId, since, places) {
      const values = [ownerId, since, places - 1];
      const [row] = await run<{cursor: number}>(pool, FIND_CURSOR, values);
      return row?.cursor;
    },

    async withLock(caller, work) {
      const client = await pool.connect();
      try {
        const book = await beginAndLock(client, caller);
        const result = book && (await work(book));
        await client.query('commit');
        return result;
      } catch (error) {
        await client.query('rollback');
        throw error;
      } finally {
        client.release();
      }
    },
  };
}
