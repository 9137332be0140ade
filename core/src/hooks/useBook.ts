import {useStore} from 'zustand';

import type {Book} from '../domain/book';
import type {Id} from '../domain/fields';
import type {Ledger} from '../domain/ledger';
import {useAccount} from './useSession';

/** Redraws when the selected part changes. Select what is there, and derive with `useMemo`. */
export function useBook<T>(select: (book: Book) => T): T {
  return useStore(useAccount().book.state, select);
}

/** Undefined once the customer has been deleted, here or on another device. */
export function useLedger(customerId: Id): Ledger | undefined {
  return useBook(book => book.ledgers.get(customerId));
}
