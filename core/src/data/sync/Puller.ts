import {Mutex} from 'async-mutex';

import {MAX_WAIT_SECONDS, type PullReply} from '../../contract/sync';
import type {AccountApi} from '../api/AccountApi';
import type {LocalDatabase} from '../db/LocalDatabase';
import {createYielder, letScreenRedraw} from '../scheduling';
import type {Position, PositionStore} from './PositionStore';
import {createReadAhead} from './readAhead';
import {storePulled} from './storePulled';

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
  private readonly mutex = new Mutex();

  constructor(
    private readonly db: LocalDatabase,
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
    return this.mutex.runExclusive(async () => {
      const yieldIfSlow = createYielder();
      const fetchAfter = createReadAhead(from => this.fetch(from, 0, signal));
      try {
        let page: Page | null = first ?? (await this.fetchNext(0, signal));
        while (page)
          page = await this.storeAndFetchNext(page, fetchAfter, signal);
      } finally {
        await yieldIfSlow();
        await this.db.publish();
        this.events.onDownloading(false);
      }
    });
  }

  private async storeAndFetchNext(
    page: Page,
    fetchAfter: (page: Page) => Promise<Page>,
    signal: AbortSignal,
  ): Promise<Page | null> {
    // The next page travels while this one is stored.
    const next = page.more ? fetchAfter(page) : null;
    const wasStored = this.db.storage.exclusively(() => this.store(page));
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

    // Parsing a full page has held up the screen, and the next request too.
    if (page.more) await letScreenRedraw();
    // The cursor goes last, so that it never gets ahead of its page.
    await storePulled(this.db, page.changes);
    await this.position.move({
      cursor: page.cursor,
      lastSyncedAt: page.more ? lastSyncedAt : page.serverTime,
    });
    this.events.onPage(page.changes.length);
    return true;
  }
}
