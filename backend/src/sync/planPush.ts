import type {Refusal} from '@ustapad/core/contract/sync';
import type {Change} from '@ustapad/core/domain/records/records';

import type {LockedBook, Numbering} from './book.repository';
import type {Edits} from './bookWrite';
import {keyOf, pairUp, wins, type Contest} from './lastWriteWins';
import {receiptNoOf, ReceiptNumbers} from './ReceiptNumbers';

/** A stored receipt number is final, and the counter only ever rises. */
function settleReceipt(
  {change, stored}: Contest,
  numbers: ReceiptNumbers,
): Change {
  if (change.collection === 'settings') {
    numbers.raiseTo(change.record.nextReceiptNo);
  }
  if (change.collection !== 'payments') return change;
  const receiptNo = stored?.receiptNo ?? numbers.claim(change.record.receiptNo);
  return {...change, record: {...change.record, receiptNo}};
}

/**
 * Numbering leaves a payment's stamp alone, so a number that a restored
 * database has lost comes back on a push that otherwise loses.
 */
function recoverReceipt(
  {change, stored}: Contest,
  numbers: ReceiptNumbers,
): Numbering[] {
  if (stored?.receiptNo) return [];
  const receiptNo = numbers.claim(receiptNoOf(change));
  return receiptNo === null ? [] : [{id: change.record.id, receiptNo}];
}

/** Decides what a push changes, without writing anything. */
export async function planPush(
  book: LockedBook,
  pushed: Change[],
  recordLimit: number,
): Promise<Edits & {refused: Refusal[]}> {
  const {cursor, recordCount, nextReceiptNo} = book.counters;
  const brought = pushed.flatMap(change => receiptNoOf(change) ?? []);
  const taken = brought.length ? await book.findTakenReceiptNos(brought) : [];
  const numbers = new ReceiptNumbers(nextReceiptNo, taken);
  const contests = pairUp(pushed, await book.findVersions(pushed.map(keyOf)));

  const additions = contests.filter(contest => !contest.stored);
  const room = Math.max(0, recordLimit - recordCount);
  const overLimit = new Set(additions.slice(room));

  const numberings = contests
    .filter(contest => !wins(contest))
    .flatMap(contest => recoverReceipt(contest, numbers));
  const changes = contests
    .filter(contest => wins(contest) && !overLimit.has(contest))
    .map(contest => settleReceipt(contest, numbers));

  return {
    changes,
    numberings,
    counters: {
      cursor,
      recordCount: recordCount + additions.length - overLimit.size,
      nextReceiptNo: numbers.next,
    },
    refused: [...overLimit].map(({change}) => ({
      id: change.record.id,
      code: 'record_limit',
    })),
  };
}
