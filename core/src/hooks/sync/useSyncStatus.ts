import {useStore} from 'zustand';

import type {QueueState} from '../../data/sync/Queue';
import type {SyncStatus} from '../../data/sync/syncState';
import {useAccount} from '../useSession';
import {useSyncState} from './useSyncState';

const hasRefusals = (queue: QueueState): boolean => queue.refused.size > 0;

/** The sync status, which is never "synced" while the server has refused something. */
export function useSyncStatus(): SyncStatus | 'refused' {
  const {recordQueue, photoQueue} = useAccount().db;
  const status = useSyncState(state => state.status);
  const hasRefusedRecords = useStore(recordQueue.state, hasRefusals);
  const hasRefusedPhotos = useStore(photoQueue.state, hasRefusals);
  return status === 'synced' && (hasRefusedRecords || hasRefusedPhotos)
    ? 'refused'
    : status;
}
