import {FIRST_COLLECTIONS} from '../../domain/records/upgrade';
import type {AccountStorage} from '../db/AccountStorage';
import {POSITION_KEY} from '../sync/PositionStore';

export const VERSION_KEY = 'version';

/** Version 1 has one cursor for all its collections. */
async function keepACursorForEachCollection(
  storage: AccountStorage,
): Promise<void> {
  const position = await storage.read<{cursor?: number}>(POSITION_KEY);
  if (position?.cursor === undefined) return;
  const {cursor, ...rest} = position;
  const cursors = Object.fromEntries(
    FIRST_COLLECTIONS.map(collection => [collection, cursor]),
  );
  await storage.write(POSITION_KEY, {...rest, cursors});
}

/** From version 1, in order. The app can be killed during one, so each must be safe to repeat. */
const UPGRADES = [keepACursorForEachCollection];

/** Brings what an earlier release stored to this release's layout. Version 1 stored no number. */
export function upgradeStorage(storage: AccountStorage): Promise<void> {
  return storage.exclusively(async () => {
    let version = (await storage.read<number>(VERSION_KEY)) ?? 1;
    if (version > UPGRADES.length + 1)
      throw new Error(`Storage version ${version} needs a newer release.`);
    for (const upgrade of UPGRADES.slice(version - 1)) {
      await upgrade(storage);
      version += 1;
      await storage.write(VERSION_KEY, version);
    }
  });
}
