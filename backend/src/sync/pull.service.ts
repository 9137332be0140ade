import type {PullReply} from '@ustapad/core/contract/sync';

import {unauthorized} from '../ApiError';
import type {Caller} from '../auth/session.repository';
import type {Clock} from '../clock';
import {PULL_CONNECTIONS} from '../database/connections';
import {FairQueue} from '../FairQueue';
import type {Store} from '../store';
import type {Page, PageLimits, PageQuery} from './book.repository';
import type {Wait} from './Wait';

export const PAGE_LIMITS: PageLimits = {records: 2000, bytes: 2 * 1024 * 1024};

export class PullService {
  private readonly reads = new FairQueue(PULL_CONNECTIONS);

  constructor(
    private readonly store: Store,
    private readonly pageLimits: PageLimits,
    private readonly now: Clock,
  ) {}

  /** A `PullReply` as JSON. A device that is up to date waits for news. */
  async pull(caller: Caller, query: PageQuery, wait: Wait): Promise<Buffer> {
    const {books, wakeups} = this.store;
    const unsubscribe = wakeups.subscribe(caller.ownerId, knownTo => {
      if (!knownTo || knownTo !== query.sender) wait.wake();
    });
    try {
      for (;;) {
        // Asked for first, so that a push during the read is not missed.
        const wakeup = wait.nextWakeup();
        const page = await this.reads.run(caller.ownerId, () =>
          books.readPage(caller, query, this.pageLimits),
        );
        if (!page) throw unauthorized();
        if (page.bookCursor !== query.since || wait.isOver)
          return this.toJson(page);
        await wakeup;
      }
    } finally {
      unsubscribe();
    }
  }

  private toJson({changesJson, cutAt, bookCursor, epoch}: Page): Buffer {
    const cursor = cutAt ?? bookCursor;
    const rest: Omit<PullReply, 'changes'> = {
      cursor,
      more: cursor < bookCursor,
      serverTime: new Date(this.now()).toISOString(),
      epoch,
    };
    const restOfObject = JSON.stringify(rest).slice(1);
    return Buffer.from(`{"changes":${changesJson},${restOfObject}`);
  }
}
