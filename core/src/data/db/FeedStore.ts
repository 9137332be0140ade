import {createStore} from 'zustand/vanilla';

import {
  countsTowardsLimit,
  filterFeed,
  type FeedFilter,
} from '../../domain/activity/activityFeed';
import type {Id} from '../../domain/records/fields';
import {isLive, type Activity} from '../../domain/records/records';
import {upgradeRecord} from '../../domain/records/upgrade';
import {boundsOf, type Period} from '../../domain/values/periods';
import {createYielder} from '../scheduling';
import type {AccountStorage} from './AccountStorage';
import {monthAt, type FeedIndex, type Month} from './FeedIndex';
import {feedKey} from './recordKeys';

type Lines = Map<Id, Activity>;

/** The activity lines. They outnumber all else, so they are read only when asked for, a month at a time. */
export class FeedStore {
  /** Goes up whenever there is something new to read. */
  readonly revision = createStore<number>(() => 0);
  private readonly kept = new Map<Month, Lines>();
  private readonly sorted = new Map<Month, Activity[]>();
  private hasNews = false;

  constructor(
    private readonly storage: AccountStorage,
    private readonly index: FeedIndex,
    private readonly linesInBook: ReadonlyMap<Id, Activity>,
    private readonly whenBookIsWhole: () => Promise<void>,
  ) {}

  put(line: Activity): void {
    this.hasNews = true;
    for (const [month, lines] of this.kept) {
      const isItsMonth = month === monthAt(line.at);
      if (isItsMonth) lines.set(line.id, line);
      if (isItsMonth || lines.delete(line.id)) this.sorted.delete(month);
    }
  }

  publish(): void {
    if (this.hasNews) this.revision.setState(revision => revision + 1);
    this.hasNews = false;
  }

  /** The live lines that match. It reads no further back than `limit` needs. */
  async newestFirst(
    filter: FeedFilter = {kind: null, period: null},
    limit = Infinity,
  ): Promise<Activity[]> {
    const yieldIfSlow = createYielder();
    const found: Activity[][] = [];
    let wanted = limit;
    for (const month of await this.months(filter.period)) {
      const lines = await this.storage.exclusively(() => this.sortedIn(month));
      const matches = filterFeed(lines, filter, wanted);
      found.push(matches);
      wanted -= matches.filter(line => countsTowardsLimit(line, filter)).length;
      if (wanted <= 0) break;
      await yieldIfSlow();
    }
    return found.flat();
  }

  /** Those that have lines and reach into the period, newest first. */
  async months(period: Period | null = null): Promise<Month[]> {
    await this.whenBookIsWhole();
    const months = new Set(
      await this.storage.exclusively(() => this.index.months()),
    );
    this.linesInBook.forEach(line => months.add(monthAt(line.at)));
    const newestFirst = [...months].sort().reverse();
    if (!period) return newestFirst;
    const {start, end} = boundsOf(period);
    return newestFirst.filter(
      month => month >= monthAt(start) && month <= monthAt(end),
    );
  }

  /** Of every line, deleted ones too, from the oldest month on. */
  async ids(): Promise<Id[]> {
    await this.whenBookIsWhole();
    return this.storage.exclusively(async () => {
      const yieldIfSlow = createYielder();
      const ids = new Set<Id>();
      for (const month of (await this.index.months()).sort()) {
        (await this.index.idsIn(month)).forEach(id => ids.add(id));
        await yieldIfSlow();
      }
      this.linesInBook.forEach(line => ids.add(line.id));
      return [...ids];
    });
  }

  /** Those of these lines that exist. They are not kept in memory. */
  async withIds(ids: readonly Id[]): Promise<Lines> {
    const lines = await this.stored(ids);
    for (const id of ids) {
      const line = this.linesInBook.get(id);
      if (line) lines.set(id, line);
    }
    return lines;
  }

  private async sortedIn(month: Month): Promise<Activity[]> {
    const lines = this.kept.get(month) ?? (await this.read(month));
    const sorted =
      this.sorted.get(month) ??
      [...lines.values()].filter(isLive).sort(byNewest);
    this.kept.set(month, lines);
    this.sorted.set(month, sorted);
    return sorted;
  }

  private async read(month: Month): Promise<Lines> {
    const lines: Lines = new Map();
    function add(line: Activity): void {
      if (monthAt(line.at) === month) lines.set(line.id, line);
    }
    (await this.stored(await this.index.idsIn(month))).forEach(add);
    this.linesInBook.forEach(add);
    return lines;
  }

  private async stored(ids: readonly Id[]): Promise<Lines> {
    const lines: Lines = new Map();
    await this.storage.readEach<Activity>(ids.map(feedKey), (_key, record) => {
      if (!record) return;
      const upgraded = upgradeRecord({collection: 'activities', record});
      lines.set(record.id, upgraded.record as Activity);
    });
    return lines;
  }
}

function byNewest(a: Activity, b: Activity): number {
  if (a.at !== b.at) return a.at < b.at ? 1 : -1;
  // Saved together: an opening balance follows the customer it belongs to.
  return a.type === b.type ? 0 : a.type < b.type ? 1 : -1;
}
