import {AppError} from '../AppError';
import {AccountStorage} from '../db/AccountStorage';
import type {Platform} from '../platform';
import {SessionRepository} from '../session/SessionRepository';

/** The account's storage as JSON, for a book that will not open. No value is parsed or checked. */
export async function copyStoredBook(platform: Platform): Promise<string> {
  const {session} = await new SessionRepository(platform).read();
  if (!session) throw new AppError('not_found');
  const storage = new AccountStorage(platform, session.account.id);
  const entries: Record<string, string | null> = {};
  for (const keys of storage.inCalls(await storage.keys(''))) {
    const values = await storage
      .getMany(keys)
      .catch(() => readOneByOne(storage, keys));
    keys.forEach((key, index) => (entries[key] = values[index] ?? null));
  }
  return JSON.stringify({format: 'ustapad-stored-book', entries});
}

/** A value that cannot be read comes out as null, and costs no other. */
async function readOneByOne(
  storage: AccountStorage,
  keys: string[],
): Promise<(string | null)[]> {
  const values = await Promise.all(
    keys.map(key => storage.getMany([key]).catch(() => [null])),
  );
  return values.flat();
}
