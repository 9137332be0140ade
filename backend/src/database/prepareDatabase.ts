import {sql} from 'kysely';
import pg from 'pg';
import type {Logger} from 'pino';

import {migrate} from '../migrations/migrate';
import {createDatabase, type Database} from './database';
import {startNewEpochIfRestored} from './epoch';
import {connectionTo} from './pool';

// SQL_ASCII stores our UTF-8 bytes as they are.
const ENCODINGS = ['UTF8', 'SQL_ASCII'];

async function requireUnicode(db: Database): Promise<void> {
  const query = sql`select where getdatabaseencoding() = any(${ENCODINGS})`;
  const {rows} = await query.execute(db);
  if (rows.length === 0) throw new Error('its encoding must be UTF8');
}

/** On a connection of its own, free of the requests' time and planner limits. */
export async function prepareDatabase(url: string, log: Logger): Promise<void> {
  const db = createDatabase(new pg.Pool(connectionTo(url)));
  try {
    await requireUnicode(db);
    await migrate(db);
    const accounts = await startNewEpochIfRestored(db);
    if (accounts > 0) log.warn({accounts}, 'Restored data: began a new epoch');
  } finally {
    await db.destroy();
  }
}
