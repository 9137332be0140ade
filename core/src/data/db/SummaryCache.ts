import {summaryOf, type Summary} from '../../domain/ledger/standing';
import type {Id} from '../../domain/records/fields';
import {
  COLLECTION_TABLE,
  COLLECTIONS,
  type Collection,
} from '../../domain/records/records';
import {timeZoneOffsets} from '../../domain/values/days';
import {createYielder} from '../scheduling';
import type {AccountStorage} from './AccountStorage';
import type {BookStore} from './BookStore';
import type {RecordIndex} from './RecordIndex';
import {bookKey} from './recordKeys';
import {
  HEAD_KEY,
  LAST_WRITE_KEY,
  recordIdsKey,
  shardKey,
  shardOf,
  SHARDS,
} from './cacheKeys';

/** Listing more would slow each of that customer's saves, so they open with the whole book. */
const MOST_LISTED_RECORDS = 5000;

/** Settings, labels and templates. */
const OF_NO_CUSTOMER = COLLECTIONS.filter(
  name => name !== 'customers' && !COLLECTION_TABLE[name].parent,
);

type RecordIds = Partial<Record<Collection, Id[]>>;

interface Head {
  /** The write that the summaries were made after. They count only while it is the last one. */
  madeAfter: Id | null;
  /** A one-off visit's day and time are local, so the summaries count only in this zone. */
  timeZone: string;
  otherRecords: RecordIds;
}

export interface CachedList {
  summaries: Summary[];
  /** The storage keys of the records that belong to no customer. */
  otherKeys: string[];
}

/** Stores a summary of each customer, and which records are theirs, so that a start need not read the whole book first. */
export class SummaryCache {
  /** The last write that is in memory along with all before it. Null once that is not known. */
  private lastWrite: Id | null = null;
  private readonly timeZone = timeZoneOffsets();
  private readonly outdated = new Map<number, Set<Id>>();

  constructor(
    private readonly storage: AccountStorage,
    private readonly index: RecordIndex,
    private readonly store: BookStore,
    private readonly newId: () => Id,
  ) {}

  /** Stores these entries, and in the same write puts the summaries out of date. */
  async outdateWith(entries: readonly [string, string][]): Promise<void> {
    const hadEveryWrite = await this.hasEveryWrite();
    const mark = this.newId();
    await this.storage.setMany([
      ...entries,
      [LAST_WRITE_KEY, JSON.stringify(mark)],
    ]);
    this.lastWrite = hadEveryWrite ? mark : null;
  }

  /** Null if the summaries are missing or out of date. */
  async read(): Promise<CachedList | null> {
    this.lastWrite = await this.storedMark();
    // A book from release 1, or from another account, has no mark yet.
    if (this.lastWrite === null) await this.storeFirstMark();
    const head = await this.storage.read<Head>(HEAD_KEY);
    if (head?.madeAfter !== this.lastWrite || head.timeZone !== this.timeZone)
      return null;

    const shards: Summary[][] = [];
    await this.storage.readEach<Summary[]>(SHARDS.map(shardKey), (_, shard) =>
      shards.push(shard ?? []),
    );
    return {summaries: shards.flat(), otherKeys: keysOf(head.otherRecords)};
  }

  /** The storage keys of each customer's records. Those who have too many are left out. */
  async recordKeysOf(customerIds: readonly Id[]): Promise<Map<Id, string[]>> {
    const lists = await this.storage.getMany(customerIds.map(recordIdsKey));
    const keys = new Map<Id, string[]>();
    customerIds.forEach((customerId, place) => {
      const ids = JSON.parse(lists[place] ?? 'null') as RecordIds | null;
      if (ids) keys.set(customerId, keysOf(ids));
    });
    return keys;
  }

  /** Brings the stored summaries up to date, a shard at a time so that saves get their turn. */
  async refresh(): Promise<void> {
    const yieldIfSlow = createYielder();
    while (await this.storage.exclusively(() => this.refreshOneShard()))
      await yieldIfSlow();
  }

  private storedMark(): Promise<Id | null> {
    return this.storage.read<Id>(LAST_WRITE_KEY).catch(() => null);
  }

  private async storeFirstMark(): Promise<void> {
    const mark = this.newId();
    await this.storage.write(LAST_WRITE_KEY, mark);
    this.lastWrite = mark;
  }

  /** False once another tab has written or erased the book, since the news of that can still be on its way. */
  private async hasEveryWrite(): Promise<boolean> {
    return (
      this.lastWrite !== null && (await this.storedMark()) === this.lastWrite
    );
  }

  /** True if there is more to do. */
  private async refreshOneShard(): Promise<boolean> {
    // A book that is not current is about to be redrawn, which refreshes them.
    if (!this.store.isCurrent || !(await this.hasEveryWrite())) return false;

    for (const id of this.store.takeChangedIds()) {
      const ids = this.outdated.get(shardOf(id)) ?? new Set();
      this.outdated.set(shardOf(id), ids.add(id));
    }
    const [next, another] = this.outdated;
    const values = next ? this.valuesOf(...next) : new Map<string, unknown>();
    // The head makes the summaries count, so it goes with the last of them.
    if (!another) values.set(HEAD_KEY, this.head());
    await this.storage.writeChanged(values);
    if (next) this.outdated.delete(next[0]);
    return another !== undefined;
  }

  private valuesOf(shard: number, changedIds: Set<Id>): Map<string, unknown> {
    const {customers, standings} = this.store.state.getState();
    const summaries = customers
      .filter(({id}) => shardOf(id) === shard)
      .flatMap(({id}) => standings.get(id) ?? [])
      .map(summaryOf);
    const values = new Map<string, unknown>([[shardKey(shard), summaries]]);
    for (const id of changedIds) values.set(recordIdsKey(id), this.idsOf(id));
    return values;
  }

  private idsOf(customerId: Id): RecordIds | null {
    const lists = Object.entries(this.index.recordsOf(customerId));
    const count = lists.reduce((sum, [, records]) => sum + records.length, 0);
    if (count > MOST_LISTED_RECORDS) return null;
    return Object.fromEntries(
      lists
        .filter(([, records]) => records.length > 0)
        .map(([name, records]) => [name, records.map(({id}) => id)]),
    );
  }

  private head(): Head {
    const otherRecords = Object.fromEntries(
      OF_NO_CUSTOMER.map(name => [name, [...this.index.byId[name].keys()]]),
    );
    return {madeAfter: this.lastWrite, timeZone: this.timeZone, otherRecords};
  }
}

function keysOf(ids: RecordIds): string[] {
  return COLLECTIONS.flatMap(name =>
    (ids[name] ?? []).map(id => bookKey(name, id)),
  );
}
