// Each of these is cleaned up when the running test ends, the newest first.
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {onTestFinished} from 'vitest';

import {startPostgresServer} from './postgresServer';
import {startServerProcess, type ServerProcess} from './serverProcess';
import type {StandInServer} from './standInServer';
import {createTestDatabase, type TestDatabase} from './testDatabase';

export function folderForTest(): string {
  const folder = mkdtempSync(join(tmpdir(), 'ustapad-test-'));
  onTestFinished(() => rmSync(folder, {recursive: true}));
  return folder;
}

export async function databaseForTest(): Promise<TestDatabase> {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return database;
}

export async function serverForTest({
  url,
}: TestDatabase): Promise<StandInServer> {
  const server = await startPostgresServer(url);
  onTestFinished(server.close);
  return server;
}

export async function processForTest(
  {url}: TestDatabase,
  env?: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const server = await startServerProcess(url, env);
  onTestFinished(async () => {
    await server.stop('SIGKILL');
  });
  return server;
}
