import {restoreBackup} from '@ustapad/core/features/backup/restore/restore';
import type {RestoreMode} from '@ustapad/core/features/backup/restore/wantedRecords';
import {
  createImport,
  undoLastImport,
} from '@ustapad/core/features/spreadsheet/actions/spreadsheetImport';

import {
  backupIn,
  backupTextOf,
  type TestBackup,
} from '../../documents/testBackups';
import type {Owner} from '../../server/memory/state';
import type {User} from './User';

export async function makesBackup(user: User): Promise<void> {
  user.phone.business.backups.push(await backupTextOf(user));
}

export async function mergesBackup(user: User): Promise<void> {
  const backup = await openBackup(user);
  if (backup) await restore(user, backup, 'merge');
}

export async function replacesWithBackup(user: User): Promise<void> {
  const backup = await openBackup(user);
  if (!backup) return;
  const before = user.world.holdingsOf(user.phone.business);
  user.phone.business.journal.noteReplaceBegun(user.phone.name);
  await restore(user, backup, 'replace');
  const isSameServer =
    user.world.holdingsOf(user.phone.business).epoch === before.epoch;
  if (isSameServer) noteEntriesReplaced(user, before, backup);
}

export async function importsSpreadsheet(user: User): Promise<void> {
  const rows = [1, 2].map(row => ({
    row,
    name: user.newText(),
    phone: null,
    address: null,
    notes: null,
    email: null,
    dueDate: null,
    price: null,
    frequency: null,
    nextVisit: null,
    group: 'Imported',
    tags: [],
    balance: user.newAmount(),
  }));
  await createImport(user.account)(rows);
  for (const {name, balance} of rows) {
    user.wasToldSaved('customers', null, {name});
    user.wasToldSaved('jobs', null, {amount: balance});
  }
}

export async function undoesImport(user: User): Promise<void> {
  await undoLastImport(user.db);
}

async function restore(
  {phone, account}: User,
  backup: TestBackup,
  mode: RestoreMode,
): Promise<void> {
  // A first sync may write the account's settings, which are no part of the restore.
  await account.sync.syncNow();
  phone.isRestoring = true;
  try {
    await restoreBackup(account, backup, mode);
  } finally {
    phone.isRestoring = false;
  }
}

async function openBackup({random, phone}: User): Promise<TestBackup | null> {
  const {backups} = phone.business;
  return backups.length > 0
    ? backupIn(Buffer.from(random.pick(backups)))
    : null;
}

/** No entry that the server had when "replace" began may outlive it, unless the file agrees. */
function noteEntriesReplaced(
  {phone}: User,
  server: Owner,
  backup: TestBackup,
): void {
  for (const {collection, record} of server.records.values()) {
    if (collection !== 'jobs' && collection !== 'payments') continue;
    const inFile = backup.records[collection].find(({id}) => id === record.id);
    const wanted = inFile?.deletedAt === null ? inFile.amount : null;
    const held = record.deletedAt === null ? record.amount : null;
    if (held !== wanted)
      phone.business.journal.noteReplaced(JSON.stringify(record));
  }
}
