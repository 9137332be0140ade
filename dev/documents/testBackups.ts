import {COLLECTIONS} from '@ustapad/core/domain/records/records';
import type {
  Backup,
  RecordLists,
} from '@ustapad/core/features/backup/file/format';
import {readBackup} from '@ustapad/core/features/backup/file/readBackup';
import {makeBackup} from '@ustapad/core/features/backup/makeBackup';

import type {TestPhone} from '../client/TestPhone';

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
