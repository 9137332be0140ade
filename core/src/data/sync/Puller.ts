import {Mutex} from 'async-mutex';

import {MAX_WAIT_SECONDS, type PullReply} from '../../contract/sync';
import type {Id} from '../../domain/records/fields';
import type {Collection} from '../../domain/records/records';
import type {AccountApi} from '../api/AccountApi';
import type {LocalDatabase} from '../db/LocalDatabase';
import {createYielder, letScreenRedraw} from '../scheduling';
import {finishAll} from './finishAll';
import {HALVES, nextPull, positionAfter, type Pull} from './nextPull';
import type {Position, PositionStore} from './PositionStore';
import {storePulled} from './storePulled';

interface Page extends PullReply {
  askedFrom: Position;
  /** Set if only these collections are being read. */
  half?: Collection[];
  pull: Pull & {sender?: Id};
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
    return this.download(() =>
      this.isFirstDownload ? this.readFirst(signal) : this.readOn(signal),
    );
  }

  /** Waits until another device changes something, or the server's wait runs out. */
  async listen(signal: AbortSignal): Promise<void> {
    const page = await this.fetchNext(MAX_WAIT_SECONDS, signal);
    await this.download(() => this.storeFrom(page, signal));
  }

  private get isFirstDownload(): boolean {
    return this.position.state.getState().lastSyncedAt === null;
  }

  private async fetchNext(
    waitSeconds: number,
    signal: AbortSignal,
    half?: Collection[],
  ): Promise<Page> {
    const position = this.position.state.getState();
    if (position.epoch !== null && position.cursors.payments === undefined)
      await this.events.beforeRereading(signal);
    return this.fetch(position, waitSeconds, signal, half);
  }

  private async fetch(
    from: Position,
    waitSeconds: number,
    signal: AbortSignal,
    half?: Collection[],
  ): Promise<Page> {
    if (waitSeconds === 0) this.events.onDownloading(true);
    const pull = {
      ...nextPull(from, half),
      sender: this.position.currentSender(),
    };
    const reply = await this.api.pull(pull, waitSeconds, signal);
    const askedFrom = {...from, epoch: from.epoch ?? reply.epoch};
    return {...reply, askedFrom, half, pull};
  }

  /** Screens see the pages together, so that no balance is shown from half its entries. */
  private download(read: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const yieldIfSlow = createYielder();
      try {
        await read();
      } finally {
        await yieldIfSlow();
        await this.db.publish();
        this.events.onDownloading(false);
      }
    });
  }

  /** One half's page keeps the link busy while the other's is asked for. */
  private async readFirst(signal: AbortSignal): Promise<void> {
    await finishAll(HALVES.map(half => this.readOn(signal, half)));
    // The halves are not level if the book has changed meanwhile.
    if (this.isFirstDownload) await this.readOn(signal);
  }

  private async readOn(
    signal: AbortSignal,
    half?: Collection[],
  ): Promise<void> {
    await this.storeFrom(await this.fetchNext(0, signal, half), signal);
  }

  private async storeFrom(first: Page, signal: AbortSignal): Promise<void> {
    let page: Page | null = first;
    while (page) page = await this.storeAndFetchNext(page, signal);
  }

  private async storeAndFetchNext(
    page: Page,
    signal: AbortSignal,
  ): Promise<Page | null> {
    const {askedFrom, half, pull} = page;
    const hasNext = page.more || page.cursor > pull.until;
    // The next page travels while this one is stored.
    const next = hasNext
      ? this.fetch(positionAfter(askedFrom, page, pull), 0, signal, half)
      : null;
    const wasStored = this.db.storage.exclusively(() => this.store(page));
    await Promise.allSettled([next, wasStored]);
    return (await wasStored) ? next : this.fetchNext(0, signal, half);
  }

  /** False when the position has moved since the page was asked for. */
  private async store(page: Page): Promise<boolean> {
    const position = await this.position.enterEpoch(page.epoch);
    if (!this.continuesFrom(position, page)) return false;

    // Parsing a full page has held up the screen, and the next request too.
    if (page.more) await letScreenRedraw();
    // The cursor goes last, so that it never gets ahead of its page.
    await storePulled(this.db, page.changes);
    await this.position.move(positionAfter(position, page, page.pull));
    this.events.onPage(page.changes.length);
    return true;
  }

  private continuesFrom(position: Position, {askedFrom, pull}: Page): boolean {
    return (
      position.epoch === askedFrom.epoch &&
      pull.collections.every(
        name => (position.cursors[name] ?? 0) === pull.since,
      ) &&
      // An earlier sender's page leaves out records that storage may no longer hold.
      (!pull.sender || pull.sender === this.position.currentSender())
    );
  }
}
