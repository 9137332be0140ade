import {useMemo} from 'react';
import {useStore} from 'zustand';

import type {SyncState} from '../../data/sync/syncState';
import {listUnsent, type Unsent} from '../../data/sync/unsent';
import {useAccount} from '../useSession';

export function useSyncState<T>(select: (state: SyncState) => T): T {
  return useStore(useAccount().sync.state, select);
}

/** Walks the whole queue on each change, so use it only in what is open just now. */
export function useUnsent(): Unsent {
  const {db} = useAccount();
  const book = useStore(db.state);
  const records = useStore(db.recordQueue.state);
  const photos = useStore(db.photoQueue.state);
  return useMemo(
    () => listUnsent(book, records, photos),
    [book, records, photos],
  );
}
