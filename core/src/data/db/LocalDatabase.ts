import type {StoreApi} from 'zustand/vanilla';

import type {Book} from '../../domain/ledger/book';
import {logoToSend, photosToSend} from '../../domain/ledger/photosToSend';
import type {Day, Id} from '../../domain/records/fields';
import {LIMITS} from '../../domain/records/limits';
import type {Activity, Change, Settings} from '../../domain/records/records';
import {dayOf} from '../../domain/values/days';
import {AppError} from '../AppError';
import {DeviceName} from '../DeviceName';
import type {Platform} from '../platform';
import {createYielder, forEachInSlices, slicesOf} from '../scheduling';
import {
  PHOTO_QUEUE_PREFIX,
  Queue,
  RECORD_QUEUE_PREFIX,
  type QueueItem,
} from '../sync/Queue';
import {AccountStorage} from './AccountStorage';
import {BookReader} from './BookReader';
import {BookStore} from './BookStore';
import {Clock} from './Clock';
import {Edit, type Author} from './Edit';
import {FeedIndex} from './FeedIndex';
import {FeedStore} from './FeedStore';
import {RecordIndex} from './RecordIndex';
import {isFeedOnly, recordKey, storageEntry} from './recordKeys';
import {SummaryCache} from './SummaryCache';

const ITEMS_PER_WRITE = 250;

export type OnProgress = (done: number, total: number) => void;

/** A long one may pause for the screen. Nothing else is written meanwhile, so it must not wait for another save. */
type Write<T> = (edit: Edit) => T | Promise<T>;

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
  private readonly summaries: SummaryCache;
  private readonly feedIndex: FeedIndex;
  private readonly reader: BookReader;
  private whole = Promise.resolve();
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
    this.feedIndex = new FeedIndex(this.storage);
    this.feed = new FeedStore(
      this.storage,
      this.feedIndex,
      this.index.byId.activities,
      () => this.whole,
    );
    this.recordQueue = new Queue(this.storage, RECORD_QUEUE_PREFIX);
    this.photoQueue = new Queue(this.storage, PHOTO_QUEUE_PREFIX);
    this.today = () => dayOf(platform.now());
    this.store = new BookStore(this.index, this.today, defaults);
    this.state = this.store.state;
    this.summaries = new SummaryCache(
      this.storage,
      this.index,
      this.store,
      this.author.newId,
    );
    this.reader = new BookReader(this.storage, this.summaries, {
      index: this.index,
      store: this.store,
      queues: [this.recordQueue, this.photoQueue],
      mirror: change => this.mirror(change),
    });
  }

  /** Resolves once the list of customers can be shown. The rest of the book follows by itself. */
  async open(): Promise<void> {
    const hasList = this.reader.readList();
    this.whole = hasList
      .then(() => this.reader.readRest())
      .then(() => this.publish());
    if (!(await hasList.catch(() => false))) await this.whole;
  }

  /** Resolves once every record and the queues are in memory. */
  whenWhole(): Promise<void> {
    return this.whole;
  }

  /** Resolves once this customer's records are in memory, reading them ahead of the rest. */
  async whenRead(customerId: Id): Promise<void> {
    await this.reader.readCustomers([customerId]);
    if (!this.state.getState().ledgers.has(customerId)) await this.whole;
  }

  /** Stores all that `write` does, with its place in the queue, or nothing at all. */
  async save<T>(write: Write<T>): Promise<T> {
    if (!this.state.getState().isWhole) await this.whole;
    return this.saveNow(write);
  }

  /** Like `save`, for a `write` that looks at no other customer, and so need not wait for the whole book. */
  async saveFor<T>(customerId: Id, write: Write<T>): Promise<T> {
    if (!this.state.getState().isWhole) await this.whenRead(customerId);
    return this.saveNow(write);
  }

  /** For imports. Each item is stored whole; the book redraws once, at the end. */
  saveEach<T>(
    items: readonly T[],
    write: (edit: Edit, item: T) => void,
    onProgress?: OnProgress,
  ): Promise<void> {
    return this.storeEach(items, write, onProgress).finally(() =>
      this.publish(),
    );
  }

  /** Like `saveEach`, but screens see the items only at the next `publish`. */
  async storeEach<T>(
    items: readonly T[],
    write: (edit: Edit, item: T) => void,
    onProgress?: OnProgress,
  ): Promise<void> {
    await this.whole;
    const yieldIfSlow = createYielder();
    let done = 0;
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
  }

  /** Brings memory up to date with the storage keys that another tab has written. */
  async load(keys: readonly string[]): Promise<void> {
    await this.whole;
    await this.storage.exclusively(() => this.reader.read(keys));
    await this.publish();
  }

  /** The one way for records into storage and memory. Call it inside `storage.exclusively`. Screens see them at the next `publish`. */
  async storeRecords(
    changes: readonly Change[],
    alongWith: readonly [string, string][] = [],
  ): Promise<void> {
    if (changes.length === 0) return;
    const lines = changes
      .filter(isFeedOnly)
      .map(({record}) => record as Activity);
    const yieldIfSlow = createYielder();
    const entries: [string, string][] = [];
    await forEachInSlices(changes, change =>
      entries.push(storageEntry(change)),
    );
    await this.summaries.outdateWith([
      ...entries,
      ...alongWith,
      ...(await this.feedIndex.storageEntries(lines)),
    ]);
    await yieldIfSlow();
    changes.forEach(change => this.mirror(change));
  }

  async publish(): Promise<void> {
    await this.store.publish();
    this.feed.publish();
    // Nobody waits for this. If it fails, the next start merely reads the whole book first.
    this.summaries.refresh().catch(() => undefined);
  }

  async showNewDay(): Promise<void> {
    if (this.today() !== this.state.getState().today) await this.publish();
  }

  private mirror(change: Change): void {
    if (change.collection === 'activities') this.feed.put(change.record);
    if (!isFeedOnly(change)) this.index.put(change);
  }

  private saveNow<T>(write: Write<T>): Promise<T> {
    return this.storage.exclusively(async () => {
      const yieldIfSlow = createYielder();
      const result = await this.commit(write);
      await yieldIfSlow();
      // Inside the lock, so that whoever takes it next reads a book with this save in it.
      await this.publish();
      return result;
    });
  }

  private async commit<T>(
    write: Write<T>,
    {isBulk}: {isBulk?: boolean} = {},
  ): Promise<T> {
    const edit = new Edit(
      this.state.getState(),
      this.clock.nextStamp(),
      this.index,
      this.author,
    );
    const result = await write(edit);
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
    await this.storeRecords(edit.changes, [
      ...this.recordQueue.storageEntries(records),
      ...this.photoQueue.storageEntries(photos),
    ]);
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
