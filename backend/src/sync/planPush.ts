import type {Refusal} from '@ustapad/core/contract/sync';
import {mergeRecords} from '@ustapad/core/domain/merge/mergeRecords';
import type {Change} from '@ustapad/core/domain/records/records';

import type {LockedBook} from './book.repository';
import type {Edits} from './bookWrite';
import {receiptNoOf, ReceiptNumbers} from './ReceiptNumbers';
import {keyOf, nameOf} from './recordKey';
import type {PushedChange} from './screenChanges';

/** What the server holds after this change. It is `stored` itself when the change adds nothing. */
function applyChange(
  pushed: PushedChange,
  stored: Change | undefined,
  numbers: ReceiptNumbers,
): Change {
  const merged = stored ? mergeChange(stored, pushed) : pushed.change;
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
  recordLimit: number,
): Promise<Edits & {refused: Refusal[]}> {
  const brought = pushed.flatMap(({change}) => receiptNoOf(change) ?? []);
  const taken = brought.length ? await book.findTakenReceiptNos(brought) : [];
  const numbers = new ReceiptNumbers(book.counters.nextReceiptNo, taken);
  const found = await book.findRecords(pushed.map(({change}) => keyOf(change)));
  const before = new Map(found.map(change => [nameOf(keyOf(change)), change]));

  const written = new Map<string, Change>();
  const refused = new Map<string, Refusal>();
  let {recordCount} = book.counters;
  for (const item of pushed) {
    const name = nameOf(keyOf(item.change));
    const stored = written.get(name) ?? before.get(name);
    if (!stored && recordCount >= recordLimit) {
      refused.set(name, {id: item.change.record.id, code: 'record_limit'});
      continue;
    }
    const change = applyChange(item, stored, numbers);
    if (change !== stored) written.set(name, change);
    if (!stored) recordCount += 1;
  }

  return {
    changes: [...written.values()],
    counters: {...book.counters, recordCount, nextReceiptNo: numbers.next},
    refused: [...refused.values()],
  };
}
