import type {Id, Instant} from '../../domain/records/fields';
import type {Activity} from '../../domain/records/records';
import {slicesOf} from '../scheduling';
import type {AccountStorage} from './AccountStorage';
import {FEED_COUNTS_KEY, feedIdsKey} from './cacheKeys';
import {FEED_PREFIX} from './recordKeys';

/** A save rewrites only its month's last page. */
const IDS_PER_PAGE = 250;

/** Such as "2027-03", in UTC. */
export type Month = string;
type Counts = Record<Month, number>;
type Line = Pick<Activity, 'id' | 'at'>;

export function monthAt(instant: Instant): Month {
  return instant.slice(0, 7);
}

/** Which activity lines are stored for each month. Call its methods inside `storage.exclusively`. */
export class FeedIndex {
  constructor(private readonly storage: AccountStorage) {}

  /** For writing in the same call as the lines. There are none until the index has been made. */
  async storageEntries(lines: readonly Line[]): Promise<[string, string][]> {
    if (lines.length === 0) return [];
    try {
      const counts = await this.storage.read<Counts>(FEED_COUNTS_KEY);
      return counts ? await this.entriesAdding(lines, counts) : [];
    } catch {
      // A damaged index must not stop a save. Without its counts, it is made again.
      return [[FEED_COUNTS_KEY, 'null']];
    }
  }

  /** Makes the index if the device has none. */
  async months(): Promise<Month[]> {
    return Object.keys(await this.counts());
  }

  /** A line that was stored again with another time is listed in its old month too. */
  async idsIn(month: Month): Promise<Id[]> {
    return this.readPages(month, await this.counts()).catch(async () =>
      this.readPages(month, await this.makeFromLines()),
    );
  }

  private async readPages(month: Month, counts: Counts): Promise<Id[]> {
    const keys = Array.from(
      {length: Math.ceil((counts[month] ?? 0) / IDS_PER_PAGE)},
      (_, page) => feedIdsKey(month, page),
    );
    const ids = new Set<Id>();
    await this.storage.readEach<Id[]>(keys, (_, page) =>
      page?.forEach(id => ids.add(id)),
    );
    return [...ids];
  }

  private async counts(): Promise<Counts> {
    const stored = await this.storage
      .read<Counts>(FEED_COUNTS_KEY)
      .catch(() => null);
    return stored ?? this.makeFromLines();
  }

  private async makeFromLines(): Promise<Counts> {
    const lines: Line[] = [];
    const keys = await this.storage.keys(FEED_PREFIX);
    await this.storage.readEach<Activity>(keys, (_, line) => {
      if (line) lines.push({id: line.id, at: line.at});
    });
    await this.storage.setMany(await this.entriesAdding(lines, {}));
    return (await this.storage.read<Counts>(FEED_COUNTS_KEY)) ?? {};
  }

  private async entriesAdding(
    lines: readonly Line[],
    before: Counts,
  ): Promise<[string, string][]> {
    const counts = {...before};
    const entries: [string, string][] = [];
    for (const [month, ids] of idsByMonth(lines)) {
      const count = counts[month] ?? 0;
      const lastPage = Math.floor(count / IDS_PER_PAGE);
      const isBegun = count % IDS_PER_PAGE > 0;
      const onIt = isBegun
        ? await this.storage.read<Id[]>(feedIdsKey(month, lastPage))
        : null;
      slicesOf((onIt ?? []).concat(ids), IDS_PER_PAGE).forEach((page, step) =>
        entries.push([
          feedIdsKey(month, lastPage + step),
          JSON.stringify(page),
        ]),
      );
      counts[month] = count + ids.length;
    }
    return [...entries, [FEED_COUNTS_KEY, JSON.stringify(counts)]];
  }
}

function idsByMonth(lines: readonly Line[]): Map<Month, Id[]> {
  const byMonth = new Map<Month, Id[]>();
  for (const {id, at} of lines) {
    const ids = byMonth.get(monthAt(at)) ?? [];
    ids.push(id);
    byMonth.set(monthAt(at), ids);
  }
  return byMonth;
}
