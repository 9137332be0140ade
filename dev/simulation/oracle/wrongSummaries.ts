import {RecordIndex} from '@ustapad/core/data/db/RecordIndex';
import {reviewCustomer} from '@ustapad/core/data/db/reviewCustomer';
import type {Book} from '@ustapad/core/domain/ledger/book';
import {summaryOf, type Standing} from '@ustapad/core/domain/ledger/standing';
import type {Id} from '@ustapad/core/domain/records/fields';
import {COLLECTIONS, type Change} from '@ustapad/core/domain/records/records';

import {differences, recordsIn, type Snapshot} from './snapshots';

function figuresOf(standings: Iterable<Standing>): Map<Id, string> {
  return new Map(
    Array.from(standings, standing => [
      standing.customer.id,
      JSON.stringify([summaryOf(standing), standing.overdue, standing.visits]),
    ]),
  );
}

/** The customers whom a half-read book shows otherwise than their stored entries would. */
export function wrongSummaries(shown: Book, stored: Snapshot): Id[] {
  const index = new RecordIndex();
  for (const collection of COLLECTIONS) {
    for (const record of recordsIn(stored, collection))
      index.put({collection, record} as Change);
  }
  const fromEntries = [...index.byId.customers.keys()].flatMap(
    id => reviewCustomer(index, id, shown.today).standing ?? [],
  );
  return differences(
    figuresOf(fromEntries),
    figuresOf(shown.standings.values()),
  );
}
