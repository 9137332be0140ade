import {Mutex} from 'async-mutex';

import type {Id} from '../../domain/records/fields';
import {AppError} from '../AppError';
import type {KeyValueStorage, Platform, Unsubscribe} from '../platform';
import {createYielder, slicesOf} from '../scheduling';
import {withTabLock} from '../withTabLock';

const USUAL_KEYS_PER_CALL = 2000;
/** Room in a call for what is written along with its records. */
const KEYS_BESIDE_RECORDS = 100;

/** The device's storage, limited to the keys of one account. */
export class AccountStorage implements KeyValueStorage {
  private readonly prefix: string;
  private readonly mutex = new Mutex();
  private isClosed = false;

  constructor(
    private readonly platform: Platform,
    accountId: Id,
  ) {
    this.prefix = `${accountId}/`;
  }

  async keys(prefix: string, except?: string): Promise<string[]> {
    const keys = await this.use(storage =>
      storage.keys(this.prefix + prefix, except && this.prefix + except),
    );
    return keys.map(key => key.slice(this.prefix.length));
  }

  getMany(keys: readonly string[]): Promise<(string | null)[]> {
    return this.use(storage =>
      storage.getMany(keys.map(key => this.prefix + key)),
    );
  }

  async setMany(entries: Iterable<readonly [string, string]>): Promise<void> {
    const prefixed = new Map<string, string>();
    for (const [key, value] of entries) prefixed.set(this.prefix + key, value);
    if (prefixed.size > 0) await this.use(storage => storage.setMany(prefixed));
  }

  async removeMany(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.use(storage =>
      storage.removeMany(keys.map(key => this.prefix + key)),
    );
  }

  async read<T>(key: string): Promise<T | null> {
    const [json] = await this.getMany([key]);
    return json ? (JSON.parse(json) as T) : null;
  }

  write(key: string, value: unknown): Promise<void> {
    return this.setMany([[key, JSON.stringify(value)]]);
  }

  /** Writes, as one, those of the values that differ from what is stored. */
  async writeChanged(values: ReadonlyMap<string, unknown>): Promise<void> {
    const stored = await this.getMany([...values.keys()]);
    await this.setMany(
      Array.from(
        values,
        ([key, value]) => [key, JSON.stringify(value)] as const,
      ).filter(([, json], index) => json !== stored[index]),
    );
  }

  /** Cuts bulk work into slices that suit this device's storage. */
  inCalls<T>(items: readonly T[]): T[][] {
    const {keysPerCall = USUAL_KEYS_PER_CALL} = this.platform.storage;
    return slicesOf(items, keysPerCall - KEYS_BESIDE_RECORDS);
  }

  /** Reads any number of values without holding up the screen. */
  async readEach<T>(
    keys: readonly string[],
    visit: (key: string, value: T | null) => void,
  ): Promise<void> {
    const yieldIfSlow = createYielder();
    let visited: Promise<void> = Promise.resolve();
    for (const slice of this.inCalls(keys)) {
      // Storage reads this slice while the one before it is visited.
      const [values] = await Promise.all([this.getMany(slice), visited]);
      visited = yieldIfSlow().then(() =>
        slice.forEach((key, index) =>
          visit(key, JSON.parse(values[index] ?? 'null') as T | null),
        ),
      );
    }
    await visited;
  }

  /** Nothing else writes the book, here or in another tab, while the task runs. */
  exclusively<T>(task: () => Promise<T>): Promise<T> {
    return this.mutex.runExclusive(() =>
      withTabLock(this.platform, this.prefix, task),
    );
  }

  watchOtherTabs(listener: (keys: string[]) => void): Unsubscribe | undefined {
    return this.platform.otherTabs?.watchWrites(keys =>
      listener(
        keys
          .filter(key => key.startsWith(this.prefix))
          .map(key => key.slice(this.prefix.length)),
      ),
    );
  }

  erase(): Promise<void> {
    return this.exclusively(async () => this.removeMany(await this.keys('')));
  }

  /** Lets saves under way finish, and refuses all later use. */
  close(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.isClosed = true;
    });
  }

  private async use<T>(
    call: (storage: KeyValueStorage) => Promise<T>,
  ): Promise<T> {
    if (this.isClosed) throw new AppError('session_ended');
    try {
      return await call(this.platform.storage);
    } catch (cause) {
      throw new AppError('storage_failed', cause);
    }
  }
}
