import {isDeepStrictEqual} from 'node:util';

import type {Business} from '../world/Business';
import type {Phone} from '../world/Phone';
import type {World} from '../world/World';
import {
  differences,
  inMemory,
  onDisk,
  onServer,
  recordsIn,
  type Snapshot,
} from './snapshots';
import {sumsOfRecords, sumsOnScreen} from './sums';

/** All that is wrong with a world that has healed and gone quiet. */
export async function judge(world: World): Promise<string[]> {
  const ofPhones = await Promise.all(
    world.phones.map(phone =>
      judgePhone(phone, onServer(world.holdingsOf(phone.business))),
    ),
  );
  return [
    ...world.businesses.flatMap(business => judgeServer(world, business)),
    ...ofPhones.flat(),
  ];
}

function judgeServer(world: World, business: Business): string[] {
  const holdings = world.holdingsOf(business);
  const book = onServer(holdings);
  const missingPhotos = recordsIn(book, 'jobs')
    .flatMap(job => job.photoKeys)
    .filter(key => !holdings.photos.has(key));
  return [
    ...business.journal.judge(book),
    ...doubledEntries(recordsIn(book, 'jobs')),
    // A write-off's amount also follows its job's, so two can come to be equal.
    ...doubledEntries(
      recordsIn(book, 'payments').filter(({kind}) => kind !== 'write_off'),
    ),
    ...business.receipts.judge(
      recordsIn(book, 'payments'),
      world.hasRestoredDump,
    ),
    ...missingPhotos.map(key => `The server lacks photo ${key}`),
  ];
}

/** No amount is typed twice in a run. */
function doubledEntries(entries: {amount: number}[]): string[] {
  return entries
    .map(entry => entry.amount)
    .filter((amount, index, amounts) => amounts.indexOf(amount) < index)
    .map(amount => `The entry of ${amount} is in the book twice`);
}

/** The order of a record's fields is no difference: a device keeps its own as it wrote them. */
function differingRecords(a: Snapshot, b: Snapshot): string[] {
  const parse = (json = 'null'): unknown => JSON.parse(json);
  return differences(a, b).filter(
    name => !isDeepStrictEqual(parse(a.get(name)), parse(b.get(name))),
  );
}

async function judgePhone(
  {name, account, device: {disk}}: Phone,
  book: Snapshot,
): Promise<string[]> {
  if (!account) return [`${name} is not signed in`];
  const shown = sumsOnScreen(account.db.state.getState());
  const queued = [...disk.entries.keys()].filter(
    key => key.startsWith(account.id) && /\/(queue|photoQueue)\//.test(key),
  );
  return [
    ...differingRecords(book, onDisk(disk, account.id)).map(
      record => `${name} has stored another ${record} than the server`,
    ),
    ...differingRecords(book, await inMemory(account)).map(
      record => `${name} shows another ${record} than the server`,
    ),
    ...differences(sumsOfRecords(book), shown).map(
      sum => `${name} shows a wrong figure: ${sum}`,
    ),
    ...queued.map(
      key => `${name} still has ${key.slice(account.id.length + 1)}`,
    ),
  ];
}
