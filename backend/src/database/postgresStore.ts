import type {Logger} from 'pino';
import {RateLimiterPostgres} from 'rate-limiter-flexible';

import {postgresAccounts} from '../account/account.postgres';
import {postgresSessions} from '../auth/session.postgres';
import {postgresPhotos} from '../media/photo.postgres';
import {postgresLinks} from '../statementLinks/link.postgres';
import type {Store} from '../store';
import {postgresBooks} from '../sync/postgres/book.postgres';
import {createDatabase} from './database';
import {startNewEpoch} from './epoch';
import {createPool} from './pool';
import {prepareDatabase} from './prepareDatabase';
import {WakeupRelay} from './WakeupRelay';

export interface PostgresStore extends Store {
  startNewEpoch(): Promise<number>;
  close(): Promise<void>;
}

/** Connects, migrates, and notices a restored dump. */
export async function openPostgresStore(
  url: string,
  log: Logger,
): Promise<PostgresStore> {
  await prepareDatabase(url, log);
  const pool = createPool(url, log);
  const db = createDatabase(pool);
  const relay = new WakeupRelay(url, log);
  await relay.connect();

  return {
    accounts: postgresAccounts(db),
    sessions: postgresSessions(db),
    books: postgresBooks(pool),
    photos: postgresPhotos(db),
    links: postgresLinks(db, pool),
    wakeups: relay.wakeups,
    createAttemptCounter: limit =>
      new RateLimiterPostgres({
        ...limit,
        storeClient: pool,
        tableName: 'attempts',
        tableCreated: true,
      }),
    async ping() {
      // A read-only database refuses this, although it matches no row.
      await pool.query('delete from attempts where false');
    },
    startNewEpoch: () => startNewEpoch(db),
    async close() {
      await Promise.all([relay.close(), pool.end()]);
    },
  };
}
