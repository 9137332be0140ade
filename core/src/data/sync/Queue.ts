import {createStore} from 'zustand/vanilla';

import type {ErrorCode} from '../AppError';
import type {AccountStorage} from '../db/AccountStorage';
import {FEED_PREFIX} from '../db/recordKeys';

export const RECORD_QUEUE_PREFIX = 'queue/';
export const PHOTO_QUEUE_PREFIX = 'photoQueue/';

export interface QueueEntry {
  /** Differs each time the item is queued, so that a reply can be matched to what was sent. */
  version: string;
  /** Part of an import, a restore or the like, which waits for what was entered by hand. */
  isBulk?: boolean;
  refusal?: ErrorCode;
}

type RefusedEntry = QueueEntry & {refusal: ErrorCode};

/** The maps are updated in place; the object around them is new after each change. */
export interface QueueState {
  waiting: ReadonlyMap<string, QueueEntry>;
  refused: ReadonlyMap<string, RefusedEntry>;
}

export type QueueItem = readonly [key: string, entry: QueueEntry];

/** What the server does not have yet, by key. Storage holds the truth, and memory mirrors it. */
export class Queue {
  private readonly waiting = new Map<string, QueueEntry>();
  private readonly refused = new Map<string, RefusedEntry>();
  readonly state = createStore<QueueState>(() => ({
    waiting: this.waiting,
    refused: this.refused,
  }));

  constructor(
    private readonly storage: AccountStorage,
    private readonly prefix: string,
  ) {}

  get hasWaiting(): boolean {
    return this.waiting.size > 0;
  }

  get hasRefused(): boolean {
    return this.refused.size > 0;
  }

  /** The newest items, in the order that they were queued. Bulk items come only when no others wait, and their activity lines last. */
  mostUrgent(count: number, except: ReadonlySet<string>): QueueItem[] {
    const byHand: QueueItem[] = [];
    const bulk: QueueItem[] = [];
    const bulkLines: QueueItem[] = [];
    this.waiting.forEach((entry, key) => {
      if (except.has(key)) return;
      if (!entry.isBulk) byHand.push([key, entry]);
      else if (key.startsWith(FEED_PREFIX)) bulkLines.push([key, entry]);
      else bulk.push([key, entry]);
    });
    const items = [byHand, bulk].find(({length}) => length > 0) ?? bulkLines;
    return items.slice(-count);
  }

  /** For writing items in the same call as the records they stand for. */
  storageEntries(items: readonly QueueItem[]): [string, string][] {
    return items.map(([key, entry]) => [
      this.prefix + key,
      JSON.stringify(entry),
    ]);
  }

  /** Mirrors items that are in storage by now. A null entry is one that has gone. */
  mirror(items: readonly (readonly [string, QueueEntry | null])[]): void {
    for (const [key, entry] of items) {
      this.waiting.delete(key);
      this.refused.delete(key);
      if (entry?.refusal)
        this.refused.set(key, {...entry, refusal: entry.refusal});
      else if (entry) this.waiting.set(key, entry);
    }
    if (items.length > 0) this.state.setState({});
  }

  /** Mirrors those of the storage keys that belong to this queue. */
  async load(storageKeys: readonly string[]): Promise<void> {
    const items: [string, QueueEntry | null][] = [];
    await this.storage.readEach<QueueEntry>(
      storageKeys.filter(key => key.startsWith(this.prefix)),
      (key, entry) => items.push([key.slice(this.prefix.length), entry]),
    );
    // Storage keeps no order, but an edit's version is its time.
    this.mirror(items.sort(([, a], [, b]) => compareVersions(a, b)));
  }

  async add(items: readonly QueueItem[]): Promise<void> {
    for (const slice of this.storage.inCalls(items)) {
      await this.storage.setMany(this.storageEntries(slice));
      this.mirror(slice);
    }
  }

  async remove(keys: readonly string[]): Promise<void> {
    await this.storage.removeMany(keys.map(key => this.prefix + key));
    this.mirror(keys.map(key => [key, null]));
  }

  /** Records the server's answer. An item queued again since it was sent stays waiting. */
  async settle(
    sent: readonly QueueItem[],
    refusalOf: (key: string) => ErrorCode | undefined,
  ): Promise<void> {
    await this.load(sent.map(([key]) => this.prefix + key));
    const answered = sent
      .filter(([key, {version}]) => this.waiting.get(key)?.version === version)
      .map(([key, {version}]): QueueItem => [
        key,
        {version, refusal: refusalOf(key)},
      ]);
    await this.add(answered.filter(([, entry]) => entry.refusal));
    await this.remove(
      answered.filter(([, entry]) => !entry.refusal).map(([key]) => key),
    );
  }

  retryRefused(): Promise<void> {
    return this.add(
      [...this.refused].map(([key, {version}]) => [key, {version}]),
    );
  }

  /** So that an item that keeps failing does not hold up the others. */
  moveToBack(key: string): void {
    const entry = this.waiting.get(key);
    this.waiting.delete(key);
    if (entry) this.waiting.set(key, entry);
  }
}

function compareVersions(a: QueueEntry | null, b: QueueEntry | null): number {
  const [first, second] = [a?.version ?? '', b?.version ?? ''];
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
