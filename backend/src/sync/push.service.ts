import type {PushReply} from '@ustapad/core/contract/sync';
import type {Id} from '@ustapad/core/domain/records/fields';
import {isLive, type Change} from '@ustapad/core/domain/records/records';

import {unauthorized} from '../ApiError';
import type {Caller} from '../auth/session.repository';
import type {Clock} from '../clock';
import type {Store} from '../store';
import {assignCursors} from './bookWrite';
import {planPush, type BookLimits} from './planPush';
import type {Screened} from './screenChanges';

export class PushService {
  constructor(
    private readonly store: Store,
    private readonly limits: BookLimits,
    private readonly now: Clock,
  ) {}

  /** The lock makes an account's pushes commit in the order of their cursors. */
  async push(
    caller: Caller,
    {valid, refused}: Screened,
    sender?: Id,
  ): Promise<PushReply> {
    const outcome = await this.store.books.withLock(caller, async book => {
      const plan = await planPush(book, valid, this.limits, sender);
      const isNews = plan.changes.length > 0;
      if (isNews) await book.write(assignCursors(plan, this.now()));
      return {...plan, isNews, epoch: book.epoch};
    });
    if (!outcome) throw unauthorized();

    const senderHasAll = outcome.changes.every(change => change.sender);
    if (outcome.isNews)
      this.store.wakeups.announce(
        caller.ownerId,
        senderHasAll ? sender : undefined,
      );
    await this.endStatementLinks(caller, outcome.changes);
    return {
      refused: refused.concat(outcome.refused),
      serverTime: new Date(this.now()).toISOString(),
      epoch: outcome.epoch,
    };
  }

  /** A deleted customer's link must not work again if they are brought back. */
  private async endStatementLinks(
    {ownerId}: Caller,
    changes: Change[],
  ): Promise<void> {
    const deletedIds = changes
      .filter(
        ({collection, record}) => collection === 'customers' && !isLive(record),
      )
      .map(({record}) => record.id);
    if (deletedIds.length > 0)
      await this.store.links.remove(ownerId, deletedIds);
  }
}
