import {useEffect} from 'react';

import type {Id} from '../domain/records/fields';
import {useBook} from './useBook';
import {useAccount} from './useSession';

/** Whether the whole book has been read, or just this customer, who is then read ahead of the rest. */
export function useIsRead(customerId?: Id): boolean {
  const {db} = useAccount();
  useEffect(() => {
    // Reading the rest of the book meets the same failure, and reports it.
    if (customerId) db.whenRead(customerId).catch(() => undefined);
  }, [db, customerId]);
  return useBook(
    book => book.isWhole || (!!customerId && book.ledgers.has(customerId)),
  );
}
