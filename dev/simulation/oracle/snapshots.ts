import type {OpenAccount} from '@ustapad/core/data/session/openAccount';
import type {Id} from '@ustapad/core/domain/records/fields';
import type {Collection, RecordOf} from '@ustapad/core/domain/records/records';

import type {Disk} from '../../client/standInDevice';
import type {Owner} from '../../server/memory/state';

/** A book wherever it lies: each record's JSON, by a name such as `jobs/<id>`. */
export type Snapshot = Map<string, string>;

export function recordNameIn(storageKey: string, accountId: Id): string | null {
  const [owner, area, collection, id] = storageKey.split('/');
  const isRecord = owner === accountId && (area === 'book' || area === 'feed');
  return isRecord ? `${collection}/${id}` : null;
}

export function onServer({records}: Owner): Snapshot {
  return new Map(
    [...records].map(([name, {record}]) => [name, JSON.stringify(record)]),
  );
}

export function onDisk({entries}: Disk, accountId: Id): Snapshot {
  return new Map(
    [...entries].flatMap(([key, json]) => {
      const name = recordNameIn(key, accountId);
      return name ? [[name, json]] : [];
    }),
  );
}

export async function inMemory({db}: OpenAccount): Promise<Snapshot> {
  const records = {
    ...db.state.getState().records,
    // What the screen keeps goes over what is stored.
    activities: new Map([
      ...(await db.feed.withIds(await db.feed.ids())),
      ...(await db.feed.newestFirst()).map(line => [line.id, line] as const),
    ]),
  };
  return new Map(
    Object.entries(records).flatMap(([collection, byId]) =>
      [...byId].map(([id, record]) => [
        `${collection}/${id}`,
        JSON.stringify(record),
      ]),
    ),
  );
}

export function recordsIn<C extends Collection>(
  snapshot: Snapshot,
  collection: C,
): RecordOf<C>[] {
  return [...snapshot]
    .filter(([name]) => name.startsWith(`${collection}/`))
    .map(([, json]) => JSON.parse(json) as RecordOf<C>);
}

export function differences<T>(a: Map<string, T>, b: Map<string, T>): string[] {
  return [...new Set([...a.keys(), ...b.keys()])].filter(
    name => a.get(name) !== b.get(name),
  );
}
