import type {Change} from '../../domain/records/records';
import type {LocalDatabase} from '../db/LocalDatabase';
import {recordKey, storageEntry} from '../db/recordKeys';
import {createYielder} from '../scheduling';

interface Arrival {
  change: Change;
  key: string;
  json: string;
  storedJson: string | null;
}

/** Stores the server's records, except where this device has a later version. */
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
  const winners = (await besideStored(db, changes)).filter(wins);
  // This device's own edits come back too, and need no write or redraw.
  const news = winners.filter(({json, storedJson}) => json !== storedJson);
  await db.storage.setMany(news.map(({key, json}) => [key, json]));
  news.forEach(({change}) => db.mirror(change));

  const {refused} = db.recordQueue.state.getState();
  if (refused.size === 0) return;
  await db.recordQueue.remove(
    winners.map(({key}) => key).filter(key => refused.has(key)),
  );
}

async function besideStored(
  db: LocalDatabase,
  changes: Change[],
): Promise<Arrival[]> {
  const stored = await db.storage.getMany(changes.map(recordKey));
  return changes.map((change, index) => {
    const [key, json] = storageEntry(change);
    return {change, key, json, storedJson: stored[index] ?? null};
  });
}

/** On a tie the server's version wins, so that all devices agree. */
function wins({change, json, storedJson}: Arrival): boolean {
  if (!storedJson || storedJson === json) return true;
  const stored = JSON.parse(storedJson) as Change['record'];
  return change.record.updatedAt >= stored.updatedAt;
}
