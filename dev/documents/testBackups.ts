import type {OpenAccount} from '@ustapad/core/data/session/openAccount';
import type {LongTextFile} from '@ustapad/core/documents/files';
import {perCollection} from '@ustapad/core/domain/records/collections';
import {
  COLLECTIONS,
  isLive,
  type Collection,
  type RecordOf,
} from '@ustapad/core/domain/records/records';
import type {Backup} from '@ustapad/core/features/backup/file/format';
import {piecesOf, readAll} from '@ustapad/core/features/backup/file/pieces';
import {readBackup} from '@ustapad/core/features/backup/file/readBackup';
import {makeBackup} from '@ustapad/core/features/backup/makeBackup';

import {fileOf, textOf} from './testFiles';

type AnyRecord = RecordOf<Collection>;
type RecordLists = {[C in Collection]: RecordOf<C>[]};

/** With its records at hand, to look at. */
export interface TestBackup extends Backup {
  records: RecordLists;
}

export function aBackup(some: Partial<RecordLists> = {}): TestBackup {
  const records = perCollection((name): AnyRecord[] => some[name] ?? []);
  return {
    exportedAt: '2027-03-10T09:00:00.000Z',
    lists: perCollection(name => piecesOf(records[name])) as Backup['lists'],
    liveCounts: perCollection(name => records[name].filter(isLive).length),
    records: records as RecordLists,
  };
}

export async function backupIn(bytes: Uint8Array): Promise<TestBackup> {
  const backup = await readBackup(fileOf(bytes));
  const records = perCollection((): AnyRecord[] => []);
  for (const name of COLLECTIONS)
    records[name] = await readAll<AnyRecord>(backup.lists[name]);
  return {...backup, records: records as RecordLists};
}

export async function backupTextOf({
  account,
}: {
  account: OpenAccount;
}): Promise<string> {
  return textOf(await makeBackup(account));
}

/** Makes the phone's backup file, and reads it back. */
export async function backupOf(phone: {
  account: OpenAccount;
}): Promise<TestBackup> {
  return backupIn(Buffer.from(await backupTextOf(phone)));
}

/** A buffer lies outside the heap, as a file would. */
export async function bytesOf(file: LongTextFile): Promise<Uint8Array> {
  const pieces: Buffer[] = [];
  await file.writeTo(text => pieces.push(Buffer.from(text)));
  return Buffer.concat(pieces);
}
