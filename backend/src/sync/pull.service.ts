import type {PullReply} from '@ustapad/core/contract/sync';

import {unauthorized} from '../ApiError';
import type {Caller} from '../auth/session.repository';
import type {Clock} from '../clock';
import type {Store} from '../store';
import type {Page, PageLimits} from './book.repository';
import type {Wait} from './Wait';

export const PAGE_LIMITS: PageLimits = {records: 2000, bytes: 2 * 1024 * 1024};

export class PullService {
  constructor(
    private readonly store: Store,
    private readonly pageLimits: PageLimits,
    private readonly now: Clock,
  ) {}

  /** A `PullReply` as JSON. A device that is up to date waits for news. */
  async pull(caller: Caller, since: number, wait: Wait): Promise<Buffer> {
    const {books, wakeups} = this.store;
    const unsubscribe = wakeups.subscribe(caller.ownerId, () => wait.wake());
    try {
      for (;;) {
        // Asked for first, so that a push during the read is not missed.
        const wakeup = wait.nextWakeup();
        const page = await books.readPage(caller, since, this.pageLimits);
        if (!page) throw unauthorized();
        if (page.bookCursor !== since || wait.isOver) {
          return this.toJson(page, await this.endOfNext(caller, page));
        }
        await wakeup;
      }
    } finally {
      unsubscribe();
    }
  }

  /** Lets a device ask for two pages at once. Those cut short by size cannot be foreseen. */
  private async endOfNext(
    {ownerId}: Caller,
    {recordCount, lastCursor, bookCursor}: Page,
  ): Promise<number | undefined> {
    const {records} = this.pageLimits;
    if (lastCursor === null || recordCount < records) return undefined;
    const end = await this.store.books.findCursor(ownerId, lastCursor, records);
    return end === bookCursor ? undefined : end;
  }

  private toJson(
    {changesJson, lastCursor, bookCursor, epoch}: Page,
    nextCursor: number | undefined,
  ): Buffer {
    const cursor = lastCursor ?? bookCursor;
    const rest: Omit<PullReply, 'changes'> = {
      cursor,
      more: cursor < bookCursor,
      nextCursor,
      serverTime: new Date(this.now()).toISOString(),
      epoch,
    };
    const restOfObject = JSON.stringify(rest).slice(1);
    return Buffer.from(`{"changes":${changesJson},${restOfObject}`);
  }
}
