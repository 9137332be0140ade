import type {AccountStorage} from '../../../data/db/AccountStorage';
import {slicesOf} from '../../../data/scheduling';
import type {Id} from '../../../domain/records/fields';

const PREFIX = 'lastImport/';
/** Android cannot read back a value of more than about 2 MB. */
const IDS_PER_VALUE = 10_000;

/** The customers, groups and tags that this device's last import added. */
export async function readLastImport(storage: AccountStorage): Promise<Id[]> {
  const slices: Id[][] = [];
  await storage.readEach<Id[]>(await storage.keys(PREFIX), (_, ids) =>
    slices.push(ids ?? []),
  );
  return slices.flat();
}

export async function writeLastImport(
  storage: AccountStorage,
  ids: readonly Id[],
): Promise<void> {
  await storage.removeMany(await storage.keys(PREFIX));
  await storage.setMany(
    slicesOf(ids, IDS_PER_VALUE).map((slice, index) => [
      PREFIX + index,
      JSON.stringify(slice),
    ]),
  );
}
