import {Mutex} from 'async-mutex';

import {MAX_WAIT_SECONDS, type PullReply} from '../../contract/sync';
import {COLLECTIONS} from '../../domain/records/records';
import type {AccountApi} from '../api/AccountApi';
import type {LocalDatabase} from '../db/LocalDatabase';
import {createYielder, letScreenRedraw} from '../scheduling';
import {nextPull, positionAfter} from './nextPull';
import type {Position, PositionStore} from './PositionStore';
import {storePulled} from './storePulled';

interface Page extends PullReply {
  askedFrom: Position;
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
    const position = this.position.state.getState();
    if (position.epoch !== null && position.cursors.payments === undefined)
      await this.events.beforeRereading(signal);
    return this.fetch(position, waitSeconds, signal);
  }

  private async fetch(
    from: Position,
    waitSeconds: number,
    signal: AbortSignal,
  ): Promise<Page> {
    if (waitSeconds === 0) this.events.onDownloading(true);
    const reply = await this.api.pull(nextPull(from), waitSeconds, signal);
    return {...reply, askedFrom: {...from, epoch: from.epoch ?? reply.epoch}};
  }

  /** Screens see the pages together, so that no balance is shown from half its entries. */
  private storeFrom(first: Page | null, signal: AbortSignal): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const yieldIfSlow = createYielder();
      try {
        let page: Page | null = first ?? (await this.fetchNext(0, signal));
        while (page) page = await this.storeAndFetchNext(page, signal);
      } finally {
        await yieldIfSlow();
        await this.db.publish();
        this.events.onDownloading(false);
      }
    });
  }

  private async storeAndFetchNext(
    page: Page,
    signal: AbortSignal,
  ): Promise<Page | null> {
    const {askedFrom} = page;
    const hasNext = page.more || page.cursor > nextPull(askedFrom).until;
    // The next page travels while this one is stored.
    const next = hasNext
      ? this.fetch(positionAfter(askedFrom, page), 0, signal)
      : null;
    const wasStored = this.db.storage.exclusively(() => this.store(page));
    await Promise.allSettled([next, wasStored]);
    return (await wasStored) ? next : this.fetchNext(0, signal);
  }

  /** False when the position has moved since the page was asked for. */
  private async store(page: Page): Promise<boolean> {
    const position = await this.position.enterEpoch(page.epoch);
    if (!isSamePlace(position, page.askedFrom)) return false;

    // Parsing a full page has held up the screen, and the next request too.
    if (page.more) await letScreenRedraw();
    // The cursor goes last, so that it never gets ahead of its page.
    await storePulled(this.db, page.changes);
    await this.position.move(positionAfter(position, page));
    this.events.onPage(page.changes.length);
    return true;
  }
}

function isSamePlace(a: Position, b: Position): boolean {
  return (
    a.epoch === b.epoch &&
    COLLECTIONS.every(name => a.cursors[name] === b.cursors[name])
  );
}
