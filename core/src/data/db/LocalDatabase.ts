import type {StoreApi} from 'zustand/vanilla';

import type {Book} from '../../domain/ledger/book';
import {logoToSend, photosToSend} from '../../domain/ledger/photosToSend';
import type {Day, Id} from '../../domain/records/fields';
import {LIMITS} from '../../domain/records/limits';
import type {Change, Settings} from '../../domain/records/records';
import {upgradeRecord} from '../../domain/records/upgrade';
import {dayOf} from '../../domain/values/days';
import {AppError} from '../AppError';
import {DeviceName} from '../DeviceName';
import type {Platform} from '../platform';
import {createYielder, slicesOf} from '../scheduling';
import {Queue, type QueueItem} from '../sync/Queue';
import {AccountStorage} from './AccountStorage';
import {BookStore} from './BookStore';
import {Clock} from './Clock';
import {Edit, type Author} from './Edit';
import {FeedStore} from './FeedStore';
import {RecordIndex} from './RecordIndex';
import {
  collectionIn,
  isFeedOnly,
  isRecordKey,
  recordKey,
  storageEntry,
} from './recordKeys';

const ITEMS_PER_WRITE = 250;

export type OnProgress = (done: number, total: number) => void;

/** The account's book on this device. Memory changes only after storage has. */
export class LocalDatabase {
  readonly state: StoreApi<Book>;
  readonly storage: AccountStorage;
  readonly clock: Clock;
  readonly deviceName: DeviceName;
  readonly feed: FeedStore;
  readonly recordQueue: Queue;
  readonly photoQueue: Queue;
  private readonly index = new RecordIndex();
  private readonly store: BookStore;
  private readonly author: Author;
  private readonly today: () => Day;

  constructor(platform: Platform, ownerId: Id, defaults: Settings) {
    this.deviceName = new DeviceName(platform);
    this.author = {
      ownerId,
      newId: () => platform.newId(),
      deviceName: () => this.deviceName.state.getState().name,
    };
    this.storage = new AccountStorage(platform, ownerId);
    this.clock = new Clock(() => platform.now());
    this.feed = new FeedStore(this.storage, this.index.byId.activities);
    this.recordQueue = new Queue(this.storage, 'queue/');
    this.photoQueue = new Queue(this.storage, 'photoQueue/');
    this.today = () => dayOf(platform.now());
    this.store = new BookStore(this.index, this.today, defaults);
    this.state = this.store.state;
  }

  /** Stores all that `write` does, with its place in the queue, or nothing at all. */
  save<T>(write: (edit: Edit) => T): Promise<T> {
    return this.storage.exclusively(async () => {
      const result = await this.commit(write);
      // Inside the lock, so that whoever takes it next reads a book with this save in it.
      await this.publish();
      return result;
    });
  }

  /** For imports and restores. Each item is stored whole; the book redraws once, at the end. */
  async saveEach<T>(
    items: readonly T[],
    write: (edit: Edit, item: T) => void,
    onProgress?: OnProgress,
  ): Promise<void> {
    const yieldIfSlow = createYielder();
    let done = 0;
    try {
      for (const slice of slicesOf(items, ITEMS_PER_WRITE)) {
        await this.storage.exclusively(() =>
          this.commit(edit => slice.forEach(item => write(edit, item)), {
            isBulk: true,
          }),
        );
        done += slice.length;
        onProgress?.(done, items.length);
        await yieldIfSlow();
      }
    } finally {
      await this.publish();
    }
  }

  /** Brings memory up to date with these storage keys. */
  async load(keys: readonly string[]): Promise<void> {
    await this.storage.exclusively(async () => {
      await this.storage.readEach<Change['record']>(
        keys.filter(isRecordKey),
        (key, record) => {
          if (record)
            this.mirror(
              upgradeRecord({collection: collectionIn(key), record} as Change),
            );
        },
      );
      await this.recordQueue.load(keys);
      await this.photoQueue.load(keys);
    });
    await this.publish();
  }

  /** Takes a stored record into memory. Screens see it at the next `publish`. */
  mirror(change: Change): void {
    if (change.collection === 'activities') this.feed.put(change.record);
    if (!isFeedOnly(change)) this.index.put(change);
  }

  async publish(): Promise<void> {
    await this.store.publish();
    this.feed.publish();
  }

  async showNewDay(): Promise<void> {
    if (this.today() !== this.state.getState().today) await this.publish();
  }

  private async commit<T>(
    write: (edit: Edit) => T,
    {isBulk}: {isBulk?: boolean} = {},
  ): Promise<T> {
    const edit = new Edit(
      this.state.getState(),
      this.clock.nextStamp(),
      this.index,
      this.author,
    );
    const result = write(edit);
    this.checkRoomFor(edit);

    const records = edit.changes.map((change): QueueItem => [
      recordKey(change),
      // A restore can change a record and leave its `updatedAt`, and a clock can repeat a time.
      {version: `${edit.now} ${change.record.updatedAt}`, isBulk},
    ]);
    const photos = newPhotoKeys(edit).map((key): QueueItem => [
      key,
      {version: edit.now},
    ]);
    await this.storage.setMany([
      ...edit.changes.map(storageEntry),
      ...this.recordQueue.storageEntries(records),
      ...this.photoQueue.storageEntries(photos),
    ]);

    edit.changes.forEach(change => this.mirror(change));
    this.recordQueue.mirror(records);
    this.photoQueue.mirror(photos);
    return result;
  }

  private checkRoomFor(edit: Edit): void {
    const added = edit.changes.filter(
      change =>
        !isFeedOnly(change) && !edit.find(change.collection, change.record.id),
    ).length;
    if (added > 0 && this.index.size + added > LIMITS.accountRecords)
      throw new AppError('record_limit');
  }
}

function newPhotoKeys(edit: Edit): string[] {
  return edit.changes.flatMap(({collection, record}) => {
    if (collection === 'settings')
      return logoToSend(edit.find('settings', record.id), record);
    if (collection !== 'jobs') return [];
    return photosToSend(edit.find('jobs', record.id), record);
  });
}
