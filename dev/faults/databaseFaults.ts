// Each of these touches only the test's own database.
import {execFileSync} from 'node:child_process';

import pg from 'pg';
import {expect} from 'vitest';

import {databaseForTest} from '../server/perTest';
import type {TestDatabase} from '../server/testDatabase';

const SERVERS_CONNECTIONS = `pg_stat_activity
  where datname = current_database() and application_name = 'ustapad'`;

/** Cuts every connection, including the one that listens for wakeups. */
export async function cutConnections(database: TestDatabase): Promise<void> {
  await database.query(
    `select pg_terminate_backend(pid, 5000) from ${SERVERS_CONNECTIONS}`,
  );
}

/** Runs `fault` while the transaction that `send` causes is held half-way. */
export async function whilePaymentIsPushed(
  database: TestDatabase,
  {send, fault}: Record<'send' | 'fault', () => unknown>,
): Promise<void> {
  const held = `select from ${SERVERS_CONNECTIONS} and wait_event = 'relation'`;
  const holder = new pg.Client(database.url);
  await holder.connect();
  try {
    await holder.query('begin; lock table payments in share mode');
    await send();
    await expect.poll(() => database.query(held)).toHaveLength(1);
    await fault();
  } finally {
    await holder.end();
  }
}

// The two commands below are those in docs/server.md.

export function dumpOf({url}: TestDatabase): Buffer {
  return execFileSync('pg_dump', ['--format=custom', url]);
}

export async function restoredFrom(dump: Buffer): Promise<TestDatabase> {
  const database = await databaseForTest();
  execFileSync(
    'pg_restore',
    ['--no-owner', '--single-transaction', `--dbname=${database.url}`],
    {input: dump},
  );
  return database;
}
