import type {Change} from '../../domain/records';
import type {LocalBook} from '../book/LocalBook';
import {recordKey, storageEntry} from '../book/recordKeys';
import {createBreather} from '../scheduling';

interface Arrival {
  change: Change;
  key: string;
  json: string;
  storedJson: string | null;
}

/** Stores the server's records, except where this device has a later version. */
export async function storePulled(
  book: LocalBook,
  changes: readonly Change[],
): Promise<void> {
  const breathe = createBreather();
  for (const slice of book.storage.inCalls(changes)) {
    await breathe();
    await storeSlice(book, slice);
  }
}

async function storeSlice(book: LocalBook, changes: Change[]): Promise<void> {
  const winners = (await besideStored(book, changes)).filter(wins);
  // This device's own edits come back too, and need no write or redraw.
  const news = winners.filter(({json, storedJson}) => json !== storedJson);
  await book.storage.setMany(news.map(({key, json}) => [key, json]));
  news.forEach(({change}) => book.mirror(change));

  const {refused} = book.recordQueue.state.getState();
  if (refused.size === 0) return;
  await book.recordQueue.remove(
    winners.map(({key}) => key).filter(key => refused.has(key)),
  );
}

async function besideStored(
  book: LocalBook,
  changes: Change[],
): Promise<Arrival[]> {
  const stored = await book.storage.getMany(changes.map(recordKey));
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
