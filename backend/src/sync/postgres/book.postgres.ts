import type pg from 'pg';

import type {Caller} from '../../auth/session.repository';
import type {
  BookRepository,
  Counters,
  LockedBook,
  Page,
} from '../book.repository';
import {PostgresLockedBook} from './PostgresLockedBook';
import {LOCK_BOOK, READ_PAGE} from './readStatements';
import {run} from './statement';

async function beginAndLock(
  client: pg.ClientBase,
  {ownerId, sessionId}: Caller,
): Promise<LockedBook | undefined> {
  const [, [book]] = await Promise.all([
    client.query('begin'),
    run<Counters & {epoch: string}>(client, LOCK_BOOK, [ownerId, sessionId]),
  ]);
  if (!book) return undefined;
  const {epoch, ...counters} = book;
  return new PostgresLockedBook(client, ownerId, counters, epoch);
}

/** Uses pg directly: Kysely builds each statement anew and prepares none, which costs a push far more CPU. */
export function postgresBooks(pool: pg.Pool): BookRepository {
  return {
    async readPage({ownerId, sessionId}, {since, collections, sender}, limits) {
      const values = [
        ownerId,
        sessionId,
        since,
        limits.records,
        limits.bytes,
        collections,
        sender,
      ];
      return (await run<Page>(pool, READ_PAGE, values))[0];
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
