import {setTimeout as sleep} from 'node:timers/promises';

import {SECOND} from './clock';
import {readConfig} from './config';
import {openPostgresStore} from './database/postgresStore';
import {createLogger} from './http/logging';
import {serve} from './serve';

/** A frozen database never lets its connections close. */
const TIME_TO_DISCONNECT = 0.4 * SECOND;

function reasonOf(error: unknown): string {
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

function blameDatabase(cause: unknown): never {
  const reason = reasonOf(cause);
  throw new Error(`The database at DATABASE_URL failed: ${reason}`, {cause});
}

async function main(command = 'serve'): Promise<void> {
  if (command !== 'serve' && command !== 'new-epoch') {
    throw new Error('Usage: node main.js [serve | new-epoch]');
  }
  const config = readConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const store = await openPostgresStore(config.DATABASE_URL, logger).catch(
    blameDatabase,
  );

  if (command === 'serve') {
    await serve(config, store, logger);
  } else {
    console.log(`Accounts in a new epoch: ${await store.startNewEpoch()}`);
  }
  await Promise.race([store.close(), sleep(TIME_TO_DISCONNECT)]);
}

try {
  await main(process.argv[2]);
  // A connection to a hanging SMTP server would keep the process alive.
  process.exit(0);
} catch (error) {
  console.error(`Ustapad cannot run.\n${reasonOf(error)}`);
  process.exit(1);
}
