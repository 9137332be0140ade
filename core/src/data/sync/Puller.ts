import {MAX_WAIT_SECONDS, type PullReply} from '../../contract/sync';
import type {Change} from '../../domain/records';
import type {AccountApi} from '../api/AccountApi';
import type {LocalBook} from '../book/LocalBook';
import {recordKey, storageEntry} from '../book/recordKeys';
import {createTurns} from '../scheduling';
import type {Position, PositionStore} from './position.store';

type Place = Pick<Position, 'cursor' | 'epoch'>;

interface Page extends PullReply {
  askedFrom: Place;
}

export interface PullEvents {
  onPage(recordCount: number): void;
  /** True while the server may have records that the screens do not show yet. */
  onDownloading(isDownloading: boolean): void;
  /** Awaited before a restored server's older records are read. */
  beforeRereading(signal: AbortSignal): Promise<void>;
}

/** Brings the server's changes into the book. */
export class Puller {
  private readonly inTurn = createTurns();

  constructor(
    private readonly book: LocalBook,
    private readonly api: AccountApi,
    private readonly position: PositionStore,
    private readonly events: PullEvents,
  ) {}

  catchUp(signal: AbortSignal): Promise<void> {
    return this.storeFrom(null, signal);
  }

  /** Waits until another device changes something, or the server's wait runs out. */
  async listen(signal: AbortSignal): Promise<void> {
    await this.storeFrom(
      await this.fetchNext(MAX_WAIT_SECONDS, signal),
      signal,
    );
  }

  private async fetchNext(
    waitSeconds: number,
    signal: AbortSignal,
  ): Promise<Page> {
    const {cursor, epoch} = this.position.state.getState();
    if (cursor === 0 && epoch !== null)
      await this.events.beforeRereading(signal);
    return this.fetch({cursor, epoch}, waitSeconds, signal);
  }

  private async fetch(
    {cursor, epoch}: Place,
    waitSeconds: number,
    signal: AbortSignal,
  ): Promise<Page> {
    if (waitSeconds === 0) this.events.onDownloading(true);
    const reply = await this.api.pull(cursor, waitSeconds, signal);
    return {...reply, askedFrom: {cursor, epoch: epoch ?? reply.epoch}};
  }

  /** Screens see the pages together, so that no balance is shown from half its entries. */
  private storeFrom(first: Page | null, signal: AbortSignal): Promise<void> {
    return this.inTurn(async () => {
      try {
        let page: Page | null = first ?? (await this.fetchNext(0, signal));
        while (page) page = await this.storeAndFetchNext(page, signal);
      } finally {
        await this.book.publish();
        this.events.onDownloading(false);
      }
    });
  }

  private async storeAndFetchNext(
    page: Page,
    signal: AbortSignal,
  ): Promise<Page | null> {
    // The next page travels while this one is stored.
    const next = page.more ? this.fetch(page, 0, signal) : null;
    const wasStored = this.book.storage.exclusively(() => this.store(page));
    await Promise.allSettled([next, wasStored]);
    return (await wasStored) ? next : this.fetchNext(0, signal);
  }

  /** False when the position has moved since the page was asked for. */
  private async store(page: Page): Promise<boolean> {
    const {cursor, epoch, lastSyncedAt} = await this.position.enterEpoch(
      page.epoch,
    );
    const {askedFrom} = page;
    if (cursor !== askedFrom.cursor || epoch !== askedFrom.epoch) return false;

    const changes = await this.withoutOutdated(page.changes);
    const entries = changes.map(storageEntry);
    await this.position.move(
      {
        cursor: page.cursor,
        lastSyncedAt: page.more ? lastSyncedAt : page.serverTime,
      },
      entries,
    );
    changes.forEach(change => this.book.mirror(change));
    this.events.onPage(page.changes.length);

    const {refused} = this.book.recordQueue.state.getState();
    await this.book.recordQueue.remove(
      entries.map(([key]) => key).filter(key => refused.has(key)),
    );
    return true;
  }

  /** On a tie the server's version wins, so that all devices agree. */
  private async withoutOutdated(changes: Change[]): Promise<Change[]> {
    const stored = await this.book.storage.getMany(changes.map(recordKey));
    return changes.filter(({record}, index) => {
      const json = stored[index];
      return (
        !json ||
        record.updatedAt >= (JSON.parse(json) as Change['record']).updatedAt
      );
    });
  }
}
