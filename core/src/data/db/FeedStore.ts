import {createStore} from 'zustand/vanilla';

import type {Id} from '../../domain/records/fields';
import {isLive, type Activity} from '../../domain/records/records';
import {upgradeRecord} from '../../domain/records/upgrade';
import type {AccountStorage} from './AccountStorage';
import {FEED_PREFIX} from './recordKeys';

/** The activity lines. They outnumber all else, so they are read only when asked for. */
export class FeedStore {
  /** Goes up whenever there is something new to read. */
  readonly revision = createStore<number>(() => 0);
  private readonly lines = new Map<Id, Activity>();
  private sorted: Activity[] = [];
  private unsorted: Activity[] = [];
  private isLoaded = false;
  private hasNews = false;

  constructor(
    private readonly storage: AccountStorage,
    private readonly linesInBook: ReadonlyMap<Id, Activity>,
  ) {}

  put(line: Activity): void {
    this.hasNews = true;
    if (this.isLoaded) this.keep(line);
  }

  publish(): void {
    if (this.hasNews) this.revision.setState(revision => revision + 1);
    this.hasNews = false;
  }

  /** Every line by id, deleted ones too. */
  async all(): Promise<ReadonlyMap<Id, Activity>> {
    await this.storage.exclusively(() => this.loadOnce());
    return this.lines;
  }

  /** The live lines, newest first. */
  async newestFirst(): Promise<readonly Activity[]> {
    await this.all();
    const fresh = this.unsorted.sort(byNewest);
    const newest = this.sorted[0]?.at ?? '';
    this.unsorted = [];
    // New lines nearly always belong on top, which spares sorting the rest again.
    this.sorted = fresh.every(
      line => line.at > newest && this.lines.get(line.id) === line,
    )
      ? fresh.filter(isLive).concat(this.sorted)
      : [...this.lines.values()].filter(isLive).sort(byNewest);
    return this.sorted;
  }

  private async loadOnce(): Promise<void> {
    if (this.isLoaded) return;
    const keys = await this.storage.keys(FEED_PREFIX);
    await this.storage.readEach<Activity>(keys, (_key, line) => {
      if (!line) return;
      const {record} = upgradeRecord({collection: 'activities', record: line});
      this.keep(record as Activity);
    });
    this.linesInBook.forEach(line => this.keep(line));
    this.isLoaded = true;
  }

  private keep(line: Activity): void {
    this.lines.set(line.id, line);
    this.unsorted.push(line);
  }
}

function byNewest(a: Activity, b: Activity): number {
  if (a.at !== b.at) return a.at < b.at ? 1 : -1;
  // Saved together: an opening balance follows the customer it belongs to.
  return a.type === b.type ? 0 : a.type < b.type ? 1 : -1;
}
