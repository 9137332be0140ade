import type {Instant} from '../../domain/records/fields';
import type {ErrorCode} from '../AppError';

export type SyncStatus =
  | 'synced'
  | 'syncing'
  | 'refused'
  | 'offline'
  | 'storageFull'
  | 'serverFault'
  | 'appFault';

/** What the requests and the device have shown so far. */
export interface Connection {
  isOnline: boolean;
  isInFront: boolean;
  isCaughtUp: boolean;
  isDownloading: boolean;
  pushFailure: ErrorCode | null;
  pullFailure: ErrorCode | null;
  uploadFailure: ErrorCode | null;
  lastSyncedAt: Instant | null;
  /** Records pulled since the app started. */
  received: number;
}

export interface SyncState {
  status: SyncStatus;
  /** What keeps sync from going on. */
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
  uploadFailure: null,
  lastSyncedAt: null,
  received: 0,
};

/** What the two queues hold. */
export interface Backlog {
  hasRecords: boolean;
  hasPhotos: boolean;
  hasRefusals: boolean;
}

export const NO_BACKLOG: Backlog = {
  hasRecords: false,
  hasPhotos: false,
  hasRefusals: false,
};

/** Any other failure is a fault of the app's own. */
const FAILURE_STATUS: Partial<Record<ErrorCode, SyncStatus>> = {
  offline: 'offline',
  storage_failed: 'storageFull',
  server_error: 'serverFault',
  unavailable: 'serverFault',
  too_many_requests: 'serverFault',
};

export function describeSync(
  connection: Connection,
  backlog: Backlog,
): SyncState {
  const {lastSyncedAt} = connection;
  const problem = problemOf(connection, backlog);
  return {
    status: problem
      ? (FAILURE_STATUS[problem] ?? 'appFault')
      : progressOf(connection, backlog),
    problem,
    lastSyncedAt,
    firstDownload: lastSyncedAt === null ? connection.received : null,
  };
}

function problemOf(
  connection: Connection,
  {hasRecords, hasPhotos}: Backlog,
): ErrorCode | null {
  if (!connection.isOnline) return 'offline';
  const pushFailure = hasRecords ? connection.pushFailure : null;
  const uploadFailure = hasPhotos ? connection.uploadFailure : null;
  return connection.pullFailure ?? pushFailure ?? uploadFailure;
}

function progressOf(
  {isCaughtUp, isDownloading}: Connection,
  {hasRecords, hasPhotos, hasRefusals}: Backlog,
): SyncStatus {
  if (hasRecords || hasPhotos || isDownloading || !isCaughtUp) return 'syncing';
  return hasRefusals ? 'refused' : 'synced';
}
