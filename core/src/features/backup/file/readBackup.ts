import * as v from 'valibot';

import type {OnProgress} from '../../../data/db/LocalDatabase';
import type {IncomingFile} from '../../../documents/files';
import {perCollection} from '../../../domain/records/collections';
import {instantField, type Id} from '../../../domain/records/fields';
import {
  isLive,
  COLLECTION_TABLE,
  SETTINGS_ID,
  type Collection,
  type RecordOf,
} from '../../../domain/records/records';
import {FIRST_COLLECTIONS} from '../../../domain/records/upgrade';
import {compareText} from '../../../domain/values/order';
import {halvesOf} from '../halvesOf';
import {BackupRefusal} from './BackupRefusal';
import {
  BACKUP_FORMAT,
  SCHEMA_VERSION,
  SMALL_FILE_BYTES,
  type Backup,
} from './format';
import {parseBackupFile} from './parseBackupFile';
import {piecesOf, readAll, walkPieces, type Piece} from './pieces';
import {withUtcTimes} from './withUtcTimes';

type AnyRecord = RecordOf<Collection>;
type CheckedLists = Omit<Backup, 'exportedAt'>;

const formatSchema = v.object({format: v.literal(BACKUP_FORMAT)});
const versionField = v.pipe(v.number(), v.integer(), v.minValue(1));

function checkVersion(version: unknown): void {
  if (!v.is(versionField, version))
    throw new BackupRefusal({cause: 'badHeader', field: 'schemaVersion'});
  if (version > SCHEMA_VERSION) throw new BackupRefusal({cause: 'newer'});
}

function listIn(
  fields: Record<string, unknown>,
  collection: Collection,
): unknown[] {
  // An earlier release's backup lacks the collections that were added since.
  const list =
    fields[collection] ?? (FIRST_COLLECTIONS.includes(collection) ? null : []);
  if (!Array.isArray(list))
    throw new BackupRefusal({cause: 'missingList', collection});
  return list;
}

/** `earlierIds` gains the ids of these records. */
function checkRecords(
  collection: Collection,
  inputs: unknown[],
  firstPosition: number,
  earlierIds = new Set<Id>(),
): AnyRecord[] {
  const {schema} = COLLECTION_TABLE[collection];
  return inputs.map((input, index) => {
    const place = {collection, position: firstPosition + index};
    const result = v.safeParse(schema, withUtcTimes(input), {abortEarly: true});
    if (!result.success) {
      const field = v.getDotPath(result.issues[0]) ?? 'id';
      throw new BackupRefusal({cause: 'badRecord', ...place, field});
    }
    const record = result.output;
    if (earlierIds.has(record.id))
      throw new BackupRefusal({cause: 'duplicate', ...place, field: 'id'});
    earlierIds.add(record.id);
    return record;
  });
}

/** Records that are not kept are read from the file again each time. */
async function checkLists(
  unchecked: Record<Collection, Piece<unknown>[]>,
  {keepsRecords}: {keepsRecords: boolean},
  onProgress: OnProgress,
): Promise<CheckedLists> {
  const lists = perCollection((): Piece<AnyRecord>[] => []);
  const liveCounts = perCollection(() => 0);
  const ids = perCollection(() => new Set<Id>());

  async function checkPiece(
    collection: Collection,
    read: Piece<unknown>,
  ): Promise<void> {
    const position = ids[collection].size + 1;
    const records = checkRecords(
      collection,
      await read(),
      position,
      ids[collection],
    );
    liveCounts[collection] += records.filter(isLive).length;
    if (keepsRecords) lists[collection].push(...piecesOf(records));
    else
      lists[collection].push(async () =>
        checkRecords(collection, await read(), position),
      );
  }

  await walkPieces(unchecked, checkPiece, onProgress);
  // The pieces outlive this call, and would keep the ids in memory.
  Object.values(ids).forEach(set => set.clear());
  return {lists: lists as Backup['lists'], liveCounts};
}

/** An account has one settings record, whatever id the file gave it. */
function newestSettings(all: RecordOf<'settings'>[]): RecordOf<'settings'>[] {
  const newest = all
    .filter(isLive)
    .sort((a, b) => compareText(a.updatedAt, b.updatedAt))
    .at(-1);
  return newest ? [{...newest, id: SETTINGS_ID}] : [];
}

/** Checks the size, then the version, then every record. Rejects with a `BackupRefusal`. */
export async function readBackup(
  file: IncomingFile,
  onProgress?: OnProgress,
): Promise<Backup> {
  const [onParsed, onChecked] = halvesOf(onProgress);
  const {json, itemsOf} = await parseBackupFile(file, onParsed);
  if (!v.is(formatSchema, json)) throw new BackupRefusal({cause: 'foreign'});
  const fields = withUtcTimes(json);
  checkVersion(fields.schemaVersion);
  const {exportedAt} = fields;
  if (!v.is(instantField, exportedAt))
    throw new BackupRefusal({cause: 'badHeader', field: 'exportedAt'});

  const {lists, liveCounts} = await checkLists(
    perCollection(collection => itemsOf(listIn(fields, collection))),
    {keepsRecords: file.size <= SMALL_FILE_BYTES},
    onChecked,
  );
  const settings = newestSettings(await readAll(lists.settings));
  return {
    exportedAt,
    lists: {...lists, settings: piecesOf(settings)},
    liveCounts: {...liveCounts, settings: settings.length},
  };
}
