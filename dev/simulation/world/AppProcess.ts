import {createClient, type Client} from '@ustapad/core/data/client';
import type {
  KeyValueStorage,
  PhotoFiles,
  Platform,
  TokenVault,
} from '@ustapad/core/data/platform';

import type {Timeline} from './Timeline';

export interface ProcessEvents {
  onStored(
    entries: ReadonlyMap<string, string>,
    overwritten: (string | null)[],
  ): void;
  onDeath(): void;
}

/** One life of the app: the real client on a disk that takes its time, until it dies. */
export class AppProcess {
  readonly client: Client;
  /** The app dies when it comes to the write after these. */
  writesLeft = Infinity;
  private isDead = false;

  constructor(
    private readonly timeline: Timeline,
    platform: Platform,
    private readonly events: ProcessEvents,
  ) {
    this.client = createClient({
      ...platform,
      fetch: (url, init) =>
        platform.fetch(url, init).finally(() => this.hangIfDead()),
      storage: this.slowStorage(platform.storage),
      vault: this.slowVault(platform.vault),
      photoFiles: accountId => this.slowFiles(platform.photoFiles(accountId)),
    });
  }

  kill(): void {
    this.isDead = true;
    this.events.onDeath();
  }

  private slowStorage(storage: KeyValueStorage): KeyValueStorage {
    return {
      keys: prefix => this.use(() => storage.keys(prefix)),
      getMany: keys => this.use(() => storage.getMany(keys)),
      removeMany: keys => this.write(() => storage.removeMany(keys)),
      setMany: entries =>
        this.write(async () => {
          const overwritten = storage.getMany([...entries.keys()]);
          await storage.setMany(entries);
          this.events.onStored(entries, await overwritten);
        }),
    };
  }

  private slowVault(vault: TokenVault): TokenVault {
    return {
      read: () => this.use(() => vault.read()),
      write: tokens => this.write(() => vault.write(tokens)),
      clear: () => this.write(() => vault.clear()),
    };
  }

  private slowFiles(files: PhotoFiles): PhotoFiles {
    return {
      ...files,
      keep: (key, uri) => this.write(() => files.keep(key, uri)),
      clear: () => this.write(() => files.clear()),
      uploadForm: key =>
        this.use(() => this.timeline.inNoTime(files.uploadForm(key))),
    };
  }

  private write(call: () => Promise<void>): Promise<void> {
    return this.use(async () => (this.writesLeft-- > 0 ? call() : this.kill()));
  }

  private async use<T>(call: () => Promise<T>): Promise<T> {
    const {timeline} = this;
    await timeline.sleep(
      timeline.random.between(0, timeline.chance(5) ? 300 : 8),
    );
    await this.hangIfDead();
    return call().finally(() => this.hangIfDead());
  }

  /** A dead app runs no error handlers either. */
  private hangIfDead(): Promise<never> | undefined {
    return this.isDead ? new Promise(() => undefined) : undefined;
  }
}
