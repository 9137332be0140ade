import * as v from 'valibot';

import type {OnProgress} from '../../../data/db/LocalDatabase';
import {instantField, type Id} from '../../../domain/records/fields';
import {
  COLLECTIONS,
  isLive,
  COLLECTION_TABLE,
  SETTINGS_ID,
  type Collection,
  type RecordOf,
} from '../../../domain/records/records';
import {FIRST_COLLECTIONS} from '../../../domain/records/upgrade';
import {compareText} from '../../../domain/values/order';
import {BackupRefusal} from './BackupRefusal';
import {
  BACKUP_FORMAT,
  listRecords,
  SCHEMA_VERSION,
  type Backup,
  type RecordLists,
} from './format';
import {parseBackupFile} from './parseBackupFile';
import {walkRecords} from './walkRecords';
import {withUtcTimes} from './withUtcTimes';

type UncheckedLists = Record<Collection, unknown[]>;
type Checked = {[C in Collection]: Map<Id, RecordOf<C>>};

const formatSchema = v.object({format: v.literal(BACKUP_FORMAT)});
const versionField = v.pipe(v.number(), v.integer(), v.minValue(1));

function checkVersion(version: unknown): void {
  if (!v.is(versionField, version))
    throw new BackupRefusal({cause: 'badHeader', field: 'schemaVersion'});
  if (version > SCHEMA_VERSION) throw new BackupRefusal({cause: 'newer'});
}

function listsIn(file: Record<string, unknown>): UncheckedLists {
  const lists = COLLECTIONS.map(collection => {
    // An earlier release's backup lacks the collections that were added since.
    const list =
      file[collection] ?? (FIRST_COLLECTIONS.includes(collection) ? null : []);
    if (!Array.isArray(list))
      throw new BackupRefusal({cause: 'missingList', collection});
    return [collection, list];
  });
  return Object.fromEntries(lists) as UncheckedLists;
}

function checkRecord<C extends Collection>(
  collection: C,
  input: unknown,
  checked: Checked,
): void {
  const earlier = checked[collection];
  const place = {collection, position: earlier.size + 1};
  const result = v.safeParse(
    COLLECTION_TABLE[collection].schema,
    withUtcTimes(input),
    {
      abortEarly: true,
    },
  );
  if (!result.success) {
    const field = v.getDotPath(result.issues[0]) ?? 'id';
    throw new BackupRefusal({cause: 'badRecord', ...place, field});
  }
  const record = result.output as RecordOf<C>;
  if (earlier.has(record.id))
    throw new BackupRefusal({cause: 'duplicate', ...place, field: 'id'});
  earlier.set(record.id, record);
}

async function checkRecords(
  lists: UncheckedLists,
  onProgress?: OnProgress,
): Promise<RecordLists> {
  const checked = Object.fromEntries(
    COLLECTIONS.map(collection => [collection, new Map()]),
  ) as Checked;
  await walkRecords(
    lists,
    (collection, input) => checkRecord(collection, input, checked),
    onProgress,
  );
  return listRecords(checked);
}

/** An account has one settings record, whatever id the file gave it. */
function newestSettings(all: RecordLists['settings']): RecordLists['settings'] {
  const newest = all
    .filter(isLive)
    .sort((a, b) => compareText(a.updatedAt, b.updatedAt))
    .at(-1);
  return newest ? [{...newest, id: SETTINGS_ID}] : [];
}

/** Checks the size, then the version, then every record. Rejects with a `BackupRefusal`. */
export async function readBackup(
  bytes: Uint8Array,
  onProgress?: OnProgress,
): Promise<Backup> {
  const json = parseBackupFile(bytes);
  if (!v.is(formatSchema, json)) throw new BackupRefusal({cause: 'foreign'});
  const file = withUtcTimes(json);
  checkVersion(file.schemaVersion);
  const {exportedAt} = file;
  if (!v.is(instantField, exportedAt))
    throw new BackupRefusal({cause: 'badHeader', field: 'exportedAt'});

  const records = await checkRecords(listsIn(file), onProgress);
  return {
    exportedAt,
    records: {...records, settings: newestSettings(records.settings)},
  };
}
