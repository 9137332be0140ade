import {makeBackup} from '@ustapad/core/data/restore/backup';
import type {Backup, RecordLists} from '@ustapad/core/documents/backup/format';
import {readBackup} from '@ustapad/core/documents/backup/readBackup';
import {COLLECTIONS} from '@ustapad/core/domain/records';

import type {TestPhone} from '../client/testPhone';

export function aBackup(records: Partial<RecordLists> = {}): Backup {
  const lists = COLLECTIONS.map(collection => [
    collection,
    records[collection] ?? [],
  ]);
  return {
    exportedAt: '2027-03-10T09:00:00.000Z',
    records: Object.fromEntries(lists) as RecordLists,
  };
}

/** Makes the phone's backup file, and reads it back. */
export async function backupOf(phone: TestPhone): Promise<Backup> {
  return readBackup(Buffer.from((await makeBackup(phone.account)).text));
}
