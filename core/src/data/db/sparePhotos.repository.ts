import type {Id} from '../../domain/records/fields';
import type {AccountStorage} from './AccountStorage';

const KEY = 'sparePhotos';

/** The customer of each photo, by its key. */
export type SparePhotos = Record<string, Id>;

/** Photos that this device added to a job which another device had filled meanwhile. */
export async function readSparePhotos(
  storage: AccountStorage,
): Promise<SparePhotos> {
  return (await storage.read<SparePhotos>(KEY)) ?? {};
}

/** Call it inside `storage.exclusively`. */
export async function addSparePhotos(
  storage: AccountStorage,
  customerId: Id,
  keys: readonly string[],
): Promise<void> {
  const spare = await readSparePhotos(storage);
  for (const key of keys) spare[key] = customerId;
  await storage.write(KEY, spare);
}

/** Call it inside `storage.exclusively`. */
export async function removeSparePhotos(
  storage: AccountStorage,
  keys: readonly string[],
): Promise<void> {
  const spare = Object.entries(await readSparePhotos(storage));
  await storage.write(
    KEY,
    Object.fromEntries(spare.filter(([key]) => !keys.includes(key))),
  );
}
