import {withCompanions} from '../../../domain/merge/fieldRules';
import {mergeRecords} from '../../../domain/merge/mergeRecords';
import {
  changedFields,
  fieldStamp,
  OLDEST_STAMP,
  stampAfter,
  stampsOf,
  withStamps,
} from '../../../domain/merge/stamps';
import type {Instant} from '../../../domain/records/fields';
import type {Collection, RecordOf} from '../../../domain/records/records';

type AnyRecord = RecordOf<Collection>;

/** A stamp in the future would beat every real edit, so it counts as the time of the backup. */
export function withoutFutureStamps(
  record: AnyRecord,
  exportedAt: Instant,
  now: Instant,
): AnyRecord {
  if (record.updatedAt <= now) return record;
  const stamps = {...stampsOf(record)};
  for (const [key, stamp] of Object.entries(stamps)) {
    if (stamp > now) stamps[key] = exportedAt < now ? exportedAt : now;
  }
  return withStamps(record, stamps);
}

/** The file's version, with every field written anew. */
export function replacing(
  current: AnyRecord,
  inFile: AnyRecord,
  now: Instant,
): AnyRecord {
  return withStamps(
    {...current, ...inFile},
    {rest: stampAfter(current.updatedAt, now)},
  );
}

/** Takes each field that is newer in the file, or as new. Returns `current` itself if there is none. */
export function mergedInto(
  collection: Collection,
  current: AnyRecord,
  inFile: AnyRecord,
  now: Instant,
): AnyRecord {
  const wanted = {
    ...mergeRecords(collection, inFile, current),
    // The counter has been fitted to the book already, and follows no stamp.
    ...('nextReceiptNo' in inFile && {nextReceiptNo: inFile.nextReceiptNo}),
  };

  // The server keeps its own value on a tie, so those fields go a moment later.
  const tied = changedFields(mergeRecords(collection, current, wanted), wanted);
  const stamps = {...stampsOf(wanted)};
  for (const field of withCompanions(collection, tied))
    stamps[field] = stampAfter(fieldStamp(stamps, field), OLDEST_STAMP);
  // A receipt number travels only on a newer version.
  if (tied.includes('receiptNo'))
    stamps.receiptNo = stampAfter(current.updatedAt, now);

  const merged = mergeRecords(collection, current, withStamps(wanted, stamps));
  return changedFields(current, merged).length > 0 ? merged : current;
}
