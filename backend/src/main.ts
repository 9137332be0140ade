import {setTimeout as sleep} from 'node:timers/promises';

import {emailField} from '@ustapad/core/contract/auth';
import * as v from 'valibot';

import {deleteAccount} from './account/deleteAccount';
import {SECOND} from './clock';
import {readConfig} from './config';
import {openPostgresStore} from './database/postgresStore';
import {createLogger} from './http/logging';
import {serve} from './serve';
import type {Store} from './store';

const COMMANDS = ['serve', 'new-epoch', 'delete-account'];
const USAGE = 'Usage: node main.js [serve | new-epoch | delete-account EMAIL]';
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

async function deleteAccountOf(email: string, store: Store): Promise<void> {
  const account = await store.accounts.findBy(
    'email',
    v.parse(emailField, email),
  );
  if (!account) throw new Error(`No account has the email "${email}".`);
  await deleteAccount(store, account.ownerId, new Date());
  console.log(`Deleted the account of ${account.email}`);
}

async function main(command = 'serve', email = ''): Promise<void> {
  if (!COMMANDS.includes(command)) throw new Error(USAGE);
  const config = readConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const store = await openPostgresStore(config.DATABASE_URL, logger).catch(
    blameDatabase,
  );

  if (command === 'serve') {
    await serve(config, store, logger);
  } else if (command === 'delete-account') {
    await deleteAccountOf(email, store);
  } else {
    console.log(`Accounts in a new epoch: ${await store.startNewEpoch()}`);
  }
  await Promise.race([store.close(), sleep(TIME_TO_DISCONNECT)]);
}

try {
  await main(...process.argv.slice(2));
  // A connection to a hanging SMTP server would keep the process alive.
  process.exit(0);
} catch (error) {
  console.error(`Ustapad cannot run.\n${reasonOf(error)}`);
  process.exit(1);
}
