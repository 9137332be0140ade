import type {ReceiptReply} from '@ustapad/core/contract/sync';
import type {Id} from '@ustapad/core/domain/records/fields';
import {LIMITS} from '@ustapad/core/domain/records/limits';

import {ApiError, unauthorized} from '../ApiError';
import type {Caller} from '../auth/session.repository';
import type {Clock} from '../clock';
import type {Store} from '../store';
import type {LockedBook} from './book.repository';
import {assignCursors} from './bookWrite';

export class ReceiptService {
  constructor(
    private readonly store: Store,
    private readonly now: Clock,
  ) {}

  /** The payment's number, which it is given the first time it is asked for. */
  async numberFor(caller: Caller, id: Id): Promise<ReceiptReply> {
    const reply = await this.store.books.withLock(caller, async book => {
      const [payment] = await book.findVersions([{collection: 'payments', id}]);
      if (!payment) throw new ApiError('not_found', 'Push the payment first.');
      return {receiptNo: payment.receiptNo ?? (await this.takeNext(book, id))};
    });
    if (!reply) throw unauthorized();
    this.store.wakeups.announce(caller.ownerId);
    return reply;
  }

  private async takeNext(book: LockedBook, id: Id): Promise<number> {
    const receiptNo = book.counters.nextReceiptNo;
    if (receiptNo > LIMITS.receiptNo) {
      throw new ApiError('invalid_request', 'No receipt numbers are left.');
    }
    const edits = {
      changes: [],
      numberings: [{id, receiptNo}],
      counters: {...book.counters, nextReceiptNo: receiptNo + 1},
    };
    await book.write(assignCursors(edits, this.now()));
    return receiptNo;
  }
}
