import {hasComeBack} from '../../domain/ledger/photosToSend';
import {crowdedOutPhotos} from '../../domain/merge/crowdedOutPhotos';
import {mergeRecords} from '../../domain/merge/mergeRecords';
import type {Change, Job} from '../../domain/records/records';
import type {LocalDatabase} from '../db/LocalDatabase';
import {recordKey} from '../db/recordKeys';
import {addSparePhotos} from '../db/sparePhotos.repository';
import {createYielder} from '../scheduling';

interface Arrival {
  /** The server's version, with this device's later edits. */
  change: Change;
  storedJson: string | null;
  hasUnsentEdits: boolean;
}

/** Stores the server's records, keeping the fields that this device has written later. */
export async function storePulled(
  db: LocalDatabase,
  changes: readonly Change[],
): Promise<void> {
  const yieldIfSlow = createYielder();
  for (const slice of db.storage.inCalls(changes)) {
    await yieldIfSlow();
    await storeSlice(db, slice);
  }
}

async function storeSlice(db: LocalDatabase, changes: Change[]): Promise<void> {
  const stored = await db.storage.getMany(changes.map(recordKey));
  const arrivals = changes.map((change, index) =>
    mergeWithStored(change, stored[index] ?? null),
  );
  // A record that this device already has needs no write or redraw.
  const news = arrivals.filter(
    ({change, storedJson}) =>
      !storedJson || JSON.stringify(change.record) !== storedJson,
  );
  await lookAfterPhotos(db, news);
  await db.storeRecords(news.map(({change}) => change));

  const {refused} = db.recordQueue.state.getState();
  if (refused.size === 0) return;
  await db.recordQueue.remove(
    arrivals
      .filter(({hasUnsentEdits}) => !hasUnsentEdits)
      .map(({change}) => recordKey(change))
      .filter(key => refused.has(key)),
  );
}

async function lookAfterPhotos(
  db: LocalDatabase,
  arrivals: Arrival[],
): Promise<void> {
  for (const {change, storedJson} of arrivals) {
    if (change.collection !== 'jobs' || !storedJson) continue;
    const stored = JSON.parse(storedJson) as Job;
    if (hasComeBack(stored, change.record)) {
      const entry = {version: change.record.updatedAt};
      await db.photoQueue.add(change.record.photoKeys.map(key => [key, entry]));
    }
    const keys = crowdedOutPhotos(stored, change.record);
    if (keys.length > 0)
      await addSparePhotos(db.storage, change.record.customerId, keys);
  }
}

function mergeWithStored(pulled: Change, storedJson: string | null): Arrival {
  const {collection} = pulled;
  const record = storedJson
    ? mergeRecords(
        collection,
        pulled.record,
        JSON.parse(storedJson) as Change['record'],
      )
    : pulled.record;
  const change = {collection, record} as Change;
  const hasUnsentEdits = record !== pulled.record;
  return {change, storedJson, hasUnsentEdits};
}
