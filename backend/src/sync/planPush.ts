import type {Refusal} from '@ustapad/core/contract/sync';
import {mergeRecords} from '@ustapad/core/domain/merge/mergeRecords';
import type {Id} from '@ustapad/core/domain/records/fields';
import type {Change} from '@ustapad/core/domain/records/records';

import type {LockedBook, SentChange} from './book.repository';
import type {Edits} from './bookWrite';
import {receiptNoOf, ReceiptNumbers} from './ReceiptNumbers';
import {keyOf, nameOf} from './recordKey';
import {differsFrom, type PushedChange} from './screenChanges';

export interface BookLimits {
  accountRecords: number;
  accountRecordBytes: number;
}

/** A full account must still correct and delete, and both make a record a little longer. */
const BYTES_FOR_EDITS = 64 * 1024 * 1024;

function bytesOf(change: Change | undefined): number {
  return change
    ? Buffer.byteLength(JSON.stringify({...change.record, ownerId: ''}))
    : 0;
}

/** Receipt numbers are settled outside the merge. The result is `stored` itself when nothing changes. */
function withReceiptNo(
  merged: Change,
  pushed: PushedChange,
  stored: Change | undefined,
  numbers: ReceiptNumbers,
): Change {
  if (merged !== stored && pushed.change.collection === 'settings')
    numbers.raiseTo(pushed.change.record.nextReceiptNo);
  if (merged.collection !== 'payments') return merged;

  // A stored number is final. Numbering leaves the stamps alone, so a number
  // that a restored database has lost comes back on a push that otherwise loses.
  const receiptNo =
    (stored && receiptNoOf(stored)) ??
    numbers.claim(receiptNoOf(pushed.change));
  return receiptNo === merged.record.receiptNo
    ? merged
    : {...merged, record: {...merged.record, receiptNo}};
}

function mergeChange(stored: Change, {change, leftOut}: PushedChange): Change {
  const {collection} = stored;
  const sent = Object.fromEntries(
    Object.entries(change.record).filter(([field]) => !leftOut.includes(field)),
  ) as Change['record'];
  const record = mergeRecords(collection, stored.record, sent);
  return record === stored.record ? stored : ({collection, record} as Change);
}

/** Decides what a push changes, without writing anything. */
export async function planPush(
  book: LockedBook,
  pushed: PushedChange[],
  limits: BookLimits,
  sender?: Id,
): Promise<Edits & {refused: Refusal[]}> {
  const brought = pushed.flatMap(({change}) => receiptNoOf(change) ?? []);
  const taken = brought.length ? await book.findTakenReceiptNos(brought) : [];
  const numbers = new ReceiptNumbers(book.counters.nextReceiptNo, taken);
  const found = await book.findRecords(pushed.map(({change}) => keyOf(change)));
  const before = new Map(found.map(change => [nameOf(keyOf(change)), change]));

  const written = new Map<string, SentChange>();
  const refused = new Map<string, Refusal>();
  let {recordCount, recordBytes} = book.counters;
  for (const item of pushed) {
    const name = nameOf(keyOf(item.change));
    const stored = written.get(name) ?? before.get(name);
    const merged = stored ? mergeChange(stored, item) : item.change;
    const growth = merged === stored ? 0 : bytesOf(merged) - bytesOf(stored);
    const byteLimit =
      limits.accountRecordBytes + (stored ? BYTES_FOR_EDITS : 0);
    if (
      (!stored && recordCount >= limits.accountRecords) ||
      (growth > 0 && recordBytes + growth > byteLimit)
    ) {
      refused.set(name, {id: item.change.record.id, code: 'record_limit'});
      continue;
    }
    const change = withReceiptNo(merged, item, stored, numbers);
    const isAsSent =
      change === merged &&
      !item.isCorrected &&
      !differsFrom(merged, item.change.record);
    if (change !== stored)
      written.set(name, {...change, sender: isAsSent ? sender : undefined});
    if (!stored) recordCount += 1;
    recordBytes += growth;
  }

  return {
    changes: [...written.values()],
    counters: {
      ...book.counters,
      recordCount,
      recordBytes,
      nextReceiptNo: numbers.next,
    },
    refused: [...refused.values()],
  };
}
