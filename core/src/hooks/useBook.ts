import {useStore} from 'zustand';

import type {Book} from '../domain/ledger/book';
import type {Ledger} from '../domain/ledger/ledger';
import type {Standing} from '../domain/ledger/standing';
import type {Id} from '../domain/records/fields';
import {useAccount} from './useSession';

/**
 * Redraws when the selected part changes. `select` must not build a new object
 * or array: do that in `useMemo`.
 */
export function useBook<T>(select: (book: Book) => T): T {
  return useStore(useAccount().db.state, select);
}

/** Undefined once the customer has been deleted, here or on another device. */
export function useLedger(customerId: Id): Ledger | undefined {
  return useBook(book => book.ledgers.get(customerId));
}

/** For a row of a list, since it is there before the customer's entries are. */
export function useStanding(customerId: Id): Standing | undefined {
  return useBook(book => book.standings.get(customerId));
}
