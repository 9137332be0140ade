import type {ReceiptReply} from '@ustapad/core/contract/sync';
import type {Id} from '@ustapad/core/domain/records/fields';
import {LIMITS} from '@ustapad/core/domain/records/limits';
import type {Payment} from '@ustapad/core/domain/records/records';

import {ApiError, unauthorized} from '../ApiError';
import type {Caller} from '../auth/session.repository';
import type {Clock} from '../clock';
import type {Store} from '../store';
import type {LockedBook} from './book.repository';
import {assignCursors, type Edits} from './bookWrite';

export class ReceiptService {
  constructor(
    private readonly store: Store,
    private readonly now: Clock,
  ) {}

  /** The payment's number, which it is given the first time it is asked for. */
  async numberFor(caller: Caller, id: Id): Promise<ReceiptReply> {
    const reply = await this.store.books.withLock(caller, async book => {
      const [found] = await book.findRecords([{collection: 'payments', id}]);
      if (found?.collection !== 'payments')
        throw new ApiError('not_found', 'Push the payment first.');
      const payment = found.record;
      return {
        receiptNo: payment.receiptNo ?? (await this.takeNext(book, payment)),
      };
    });
    if (!reply) throw unauthorized();
    this.store.wakeups.announce(caller.ownerId);
    return reply;
  }

  private async takeNext(book: LockedBook, payment: Payment): Promise<number> {
    const receiptNo = book.counters.nextReceiptNo;
    if (receiptNo > LIMITS.receiptNo) {
      throw new ApiError('invalid_request', 'No receipt numbers are left.');
    }
    const edits: Edits = {
      changes: [{collection: 'payments', record: {...payment, receiptNo}}],
      counters: {...book.counters, nextReceiptNo: receiptNo + 1},
    };
    await book.write(assignCursors(edits, this.now()));
    return receiptNo;
  }
}
