import type {SyncStatus} from '../../data/sync/syncState';
import {useSyncState} from './useSyncState';

export function useSyncStatus(): SyncStatus {
  return useSyncState(state => state.status);
}
