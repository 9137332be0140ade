import type {Instant} from '../../domain/records/fields';
import type {ErrorCode} from '../AppError';

export type SyncStatus = 'offline' | 'syncing' | 'synced';

/** What the requests and the device have shown so far. */
export interface Connection {
  isOnline: boolean;
  isInFront: boolean;
  isCaughtUp: boolean;
  isDownloading: boolean;
  pushFailure: ErrorCode | null;
  pullFailure: ErrorCode | null;
  lastSyncedAt: Instant | null;
  /** Records pulled since the app started. */
  received: number;
}

export interface SyncState {
  status: SyncStatus;
  /** Why the status is "offline". */
  problem: ErrorCode | null;
  lastSyncedAt: Instant | null;
  /** Records received while the first download is unfinished, and balances are incomplete. */
  firstDownload: number | null;
}

export const FIRST_CONNECTION: Connection = {
  isOnline: true,
  isInFront: true,
  isCaughtUp: false,
  isDownloading: false,
  pushFailure: null,
  pullFailure: null,
  lastSyncedAt: null,
  received: 0,
};

export function describeSync(
  connection: Connection,
  hasWaiting: boolean,
): SyncState {
  const {lastSyncedAt, isCaughtUp, isDownloading} = connection;
  const pushFailure = hasWaiting ? connection.pushFailure : null;
  const problem = connection.isOnline
    ? (connection.pullFailure ?? pushFailure)
    : 'offline';
  const progress =
    hasWaiting || isDownloading || !isCaughtUp ? 'syncing' : 'synced';
  return {
    status: problem ? 'offline' : progress,
    problem,
    lastSyncedAt,
    firstDownload: lastSyncedAt === null ? connection.received : null,
  };
}
