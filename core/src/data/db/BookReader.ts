import type {Id} from '../../domain/records/fields';
import type {Change} from '../../domain/records/records';
import {upgradeRecord} from '../../domain/records/upgrade';
import {isOnTodaysList} from '../../domain/visits/dayList';
import {createYielder, forEachInSlices, letScreenRedraw} from '../scheduling';
import type {Queue} from '../sync/Queue';
import type {AccountStorage} from './AccountStorage';
import type {BookStore} from './BookStore';
import type {RecordIndex} from './RecordIndex';
import {collectionIn, FEED_PREFIX, idIn, isRecordKey} from './recordKeys';
import type {SummaryCache} from './SummaryCache';
import {shardOf, SHARDS} from './cacheKeys';

/** A customer who is opened waits for the batch being read, but each batch costs calls to storage. */
const RECORDS_PER_BATCH = 1000;

/** Where what is read goes. */
export interface Memory {
  index: RecordIndex;
  store: BookStore;
  queues: Queue[];
  mirror(change: Change): void;
}

/** Reads the book into memory: the list from its summaries, a customer when asked for, and the rest behind them. */
export class BookReader {
  constructor(
    private readonly storage: AccountStorage,
    private readonly cache: SummaryCache,
    private readonly memory: Memory,
  ) {}

  /** False if there are no summaries to go by, so that the list has to wait for `readRest`. */
  readList(): Promise<boolean> {
    const {store, mirror} = this.memory;
    return this.storage.exclusively(async () => {
      // Damaged summaries are made again, like missing ones.
      const list = await this.cache.read().catch(() => null);
      if (!list) return false;

      for (const summary of list.summaries) {
        const change = upgradeRecord({
          collection: 'customers',
          record: summary.customer,
        }) as Change<'customers'>;
        mirror(change);
        store.markUnread({...summary, customer: change.record});
      }
      await this.readRecords(list.otherKeys);
      await store.publish();
      return true;
    });
  }

  async readCustomers(customerIds: readonly Id[]): Promise<void> {
    const {store} = this.memory;
    const unread = (): Id[] => customerIds.filter(id => store.isUnread(id));
    if (unread().length === 0) return;
    await this.storage.exclusively(async () => {
      // Those whose list is damaged are read with the rest.
      const keys = await this.cache.recordKeysOf(unread()).catch(() => null);
      if (!keys) return;
      await this.readRecords([...keys.values()].flat());
      for (const customerId of keys.keys()) store.markRead(customerId);
      await store.publish();
    });
  }

  /** Goes by the stored keys in the end, so that it misses nothing whatever the summaries say. */
  async readRest(): Promise<void> {
    await this.readListedCustomers();
    const keys = await this.storage.keys('', FEED_PREFIX);
    await this.storage.exclusively(async () => {
      const unread: string[] = [];
      await forEachInSlices(keys, key => {
        if (!this.wasRead(key)) unread.push(key);
      });
      await this.read(unread);
      this.memory.store.markWhole();
      await this.memory.store.publish();
    });
  }

  /** Brings memory up to date with these storage keys. Call it inside `storage.exclusively`. */
  async read(keys: readonly string[]): Promise<void> {
    await this.readRecords(keys.filter(isRecordKey));
    for (const queue of this.memory.queues) await queue.load(keys);
  }

  /** In batches, between which the user can open a customer or save. Today's visits come first. */
  private async readListedCustomers(): Promise<void> {
    const {standings, today} = this.memory.store.state.getState();
    if (standings.size === 0) return;
    await letScreenRedraw();

    const visited: Id[] = [];
    const others = SHARDS.map((): Id[] => []);
    for (const [id, standing] of standings)
      (isOnTodaysList(standing, today) ? visited : others[shardOf(id)])?.push(
        id,
      );

    await this.readInBatches([visited, ...others].flat());
  }

  /** How many records a customer has is known only once they are read, so the batches find their own size. */
  private async readInBatches(customerIds: Id[]): Promise<void> {
    const {index} = this.memory;
    const yieldIfSlow = createYielder();
    let count = 1;
    while (customerIds.length > 0) {
      const sizeBefore = index.size;
      await this.readCustomers(customerIds.splice(0, count));
      const wasSmall = index.size - sizeBefore < RECORDS_PER_BATCH;
      count = wasSmall ? count * 2 : Math.ceil(count * 0.75);
      await yieldIfSlow();
    }
  }

  private readRecords(keys: readonly string[]): Promise<void> {
    return this.storage.readEach<Change['record']>(keys, (key, record) => {
      if (!record) return;
      const collection = collectionIn(key);
      const change = upgradeRecord({collection, record} as Change);
      const held = this.memory.index.byId[collection].get(record.id);
      // Replacing a record with its equal would only make screens redraw.
      if (!held || JSON.stringify(held) !== JSON.stringify(change.record))
        this.memory.mirror(change);
    });
  }

  /** A customer in memory came from their summary, and not from their own key. */
  private wasRead(key: string): boolean {
    if (!isRecordKey(key)) return false;
    const collection = collectionIn(key);
    return (
      collection !== 'customers' &&
      this.memory.index.byId[collection].has(idIn(key))
    );
  }
}
