import {randomBytes} from 'node:crypto';

import pg from 'pg';

const SERVER_URL = process.env.DATABASE_URL ?? '';

/** Suites that need PostgreSQL begin `describe.skipIf(!hasPostgres)`. */
export const hasPostgres = SERVER_URL !== '';

type Rows = Promise<pg.QueryResultRow[]>;

export interface TestDatabase {
  url: string;
  query(text: string, values?: unknown[]): Rows;
  /** Ends every connection to this database, and refuses new ones. */
  takeDown(): Promise<void>;
  bringUp(): Promise<void>;
  drop(): Promise<void>;
}

async function queryOnce(url: string, text: string, values?: unknown[]): Rows {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

async function administer(text: string): Promise<void> {
  await queryOnce(SERVER_URL, text);
}

/** An empty database of its own, on the server at `DATABASE_URL`. */
export async function createTestDatabase(): Promise<TestDatabase> {
  if (!hasPostgres) throw new Error('Set DATABASE_URL first.');
  const name = `ustapad_test_${randomBytes(8).toString('hex')}`;
  const url = SERVER_URL.replace(/(?<=^\w+:\/\/)([^/?]*)[^?]*/, `$1/${name}`);
  await administer(
    `create database ${name} template template0 encoding 'UTF8'`,
  );

  return {
    url,
    query: (text, values) => queryOnce(url, text, values),
    async takeDown() {
      await administer(`alter database ${name} allow_connections false`);
      await administer(`select pg_terminate_backend(pid, 5000)
        from pg_stat_activity
        where datname = '${name}' and usename = current_user`);
    },
    bringUp: () => administer(`alter database ${name} allow_connections true`),
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
