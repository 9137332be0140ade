import type {Book} from '../ledger/book';
import {entryTotals, type EntryTotals} from '../ledger/entryTotals';
import type {Id} from '../records/fields';
import {
  isLive,
  type Activity,
  type Job,
  type Payment,
} from '../records/records';

/** What the jobs and payments that these lines added come to now, after corrections and deletions. */
export function addedTotals(
  lines: readonly Activity[],
  {records, ledgers}: Pick<Book, 'records' | 'ledgers'>,
): EntryTotals {
  function added<Entry extends Job | Payment>(
    type: Activity['type'],
    entries: Pick<ReadonlyMap<Id, Entry>, 'get'>,
  ): Entry[] {
    return lines
      .filter(line => line.type === type)
      .flatMap(line => entries.get(line.refId) ?? [])
      .filter(entry => isLive(entry) && ledgers.has(entry.customerId));
  }

  // Two phones that finish one visit each write a line for the same entry.
  return entryTotals({
    jobs: [...new Set(added('job_added', records.jobs))],
    payments: [...new Set(added('payment_added', records.payments))],
  });
}
