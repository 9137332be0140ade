import {createStore} from 'zustand/vanilla';

import {saveFirstSettings} from '../actions/settings/settings';
import type {AccountApi} from '../api/AccountApi';
import type {ErrorCode} from '../AppError';
import type {LocalDatabase} from '../db/LocalDatabase';
import type {Platform, Unsubscribe} from '../platform';
import type {Photos} from './Photos';
import type {PositionStore} from './PositionStore';
import {Puller} from './Puller';
import {Pusher} from './Pusher';
import type {Queue} from './Queue';
import {Runner} from './Runner';
import {
  describeSync,
  FIRST_CONNECTION,
  NO_BACKLOG,
  type Connection,
  type SyncState,
} from './syncState';

/** Decides when to push, pull and upload photos, and tells the screens how it is going. */
export class Sync {
  readonly state = createStore<SyncState>(() =>
    describeSync(FIRST_CONNECTION, NO_BACKLOG),
  );
  private connection = FIRST_CONNECTION;
  private isStarted = false;
  /** Cuts off `pushNow` and `syncNow`, behind which the runners have to wait. */
  private onDemand = new AbortController();
  private readonly pusher: Pusher;
  private readonly puller: Puller;

  private readonly pushing = new Runner({
    isWanted: isRetry => this.shouldSend(this.db.recordQueue, isRetry),
    run: signal => this.pusher.pushAll(signal),
    onResult: pushFailure => this.update({pushFailure}),
    onError: error => this.onError(error),
  });

  private readonly uploading = new Runner({
    isWanted: isRetry => this.shouldSend(this.db.photoQueue, isRetry),
    run: signal => this.photos.uploadAll(signal),
    onResult: uploadFailure => this.update({uploadFailure}),
    onError: error => this.onError(error),
  });

  private readonly pulling = new Runner({
    isWanted: () =>
      this.isStarted && this.connection.isOnline && this.connection.isInFront,
    run: signal =>
      this.connection.isCaughtUp
        ? this.puller.listen(signal)
        : this.catchUp(signal),
    onResult: failure => this.afterPull(failure),
    onError: error => this.onError(error),
  });

  private readonly naming = new Runner({
    isWanted: () =>
      this.isStarted &&
      this.connection.isOnline &&
      this.connection.isInFront &&
      this.db.deviceName.state.getState().isUnsent,
    run: signal => this.sendDeviceName(signal),
    onError: error => this.onError(error),
  });

  constructor(
    private readonly db: LocalDatabase,
    private readonly api: AccountApi,
    private readonly position: PositionStore,
    private readonly photos: Photos,
    private readonly onError: (error: unknown) => void,
  ) {
    this.pusher = new Pusher(db, api, position, () =>
      this.update({pushFailure: null}),
    );
    this.puller = new Puller(db, api, position, {
      onPage: count =>
        this.update({received: this.connection.received + count}),
      onDownloading: isDownloading => this.update({isDownloading}),
      // A receipt number changes no stamp, so the older copy would win the tie.
      beforeRereading: signal => this.pusher.pushAll(signal),
    });
  }

  /** Keeps the book in step with the server until the result is called. */
  start(platform: Platform): Unsubscribe {
    this.isStarted = true;
    const subscriptions = [
      this.db.recordQueue.state.subscribe(() =>
        this.afterQueueChange(this.pushing),
      ),
      this.db.photoQueue.state.subscribe(() =>
        this.afterQueueChange(this.uploading),
      ),
      this.db.deviceName.state.subscribe(() => this.naming.wake()),
      platform.watchOnline(isOnline => this.afterNetworkChange(isOnline)),
      platform.watchForeground(isInFront =>
        this.afterForegroundChange(isInFront),
      ),
    ];
    this.update({lastSyncedAt: this.position.state.getState().lastSyncedAt});
    this.runners.forEach(runner => runner.wake());
    return () => {
      this.isStarted = false;
      subscriptions.forEach(unsubscribe => unsubscribe());
      this.runners.forEach(runner => runner.stop());
    };
  }

  /** Resolves once the server has every waiting record. */
  async pushNow(): Promise<void> {
    await this.db.whenWhole();
    await this.pusher.pushAll(this.onDemand.signal);
  }

  /** Resolves once this device and the server have each other's records. */
  async syncNow(): Promise<void> {
    await this.catchUp(this.onDemand.signal);
    await this.pushNow();
    this.afterPull(null);
  }

  /** Sends again what the server refused, and tries the connection at once. */
  async retry(): Promise<void> {
    await this.db.storage.exclusively(async () => {
      await this.db.recordQueue.retryRefused();
      await this.db.photoQueue.retryRefused();
    });
    this.runners.forEach(runner => runner.wake());
  }

  private get runners(): Runner[] {
    return [this.pushing, this.pulling, this.uploading, this.naming];
  }

  private async catchUp(signal: AbortSignal): Promise<void> {
    await this.db.whenWhole();
    const isFirst = this.position.state.getState().lastSyncedAt === null;
    await this.puller.catchUp(signal);
    await saveFirstSettings(this.db);
    if (!isFirst) return;
    // The balances are whole, so the screens open while the activity feed follows.
    this.update({lastSyncedAt: this.position.state.getState().lastSyncedAt});
    await this.puller.catchUp(signal);
  }

  private async sendDeviceName(signal: AbortSignal): Promise<void> {
    const {name} = this.db.deviceName.state.getState();
    await this.api.renameDevice(name, signal);
    await this.db.deviceName.markSent(name);
  }

  /** In the background there is one try, which spares the battery. */
  private shouldSend(queue: Queue, isRetry: boolean): boolean {
    const {isOnline, isInFront} = this.connection;
    return (
      this.isStarted && isOnline && (isInFront || !isRetry) && queue.hasWaiting
    );
  }

  private afterPull(pullFailure: ErrorCode | null): void {
    const hasRecovered =
      this.connection.pullFailure !== null && pullFailure === null;
    const {lastSyncedAt} = this.position.state.getState();
    this.update({pullFailure, lastSyncedAt, isCaughtUp: pullFailure === null});
    if (pullFailure === null) void this.photos.fetchLogo();
    if (hasRecovered) this.runners.forEach(runner => runner.wake());
  }

  private afterQueueChange(sender: Runner): void {
    this.update({});
    sender.wake();
  }

  private afterNetworkChange(isOnline: boolean): void {
    if (isOnline === this.connection.isOnline) return;
    this.update({
      isOnline,
      isCaughtUp: false,
      pushFailure: null,
      pullFailure: null,
      uploadFailure: null,
    });
    this.onDemand.abort();
    this.onDemand = new AbortController();
    this.runners.forEach(runner => runner.restart());
  }

  private afterForegroundChange(isInFront: boolean): void {
    if (isInFront === this.connection.isInFront) return;
    this.update({isInFront, isCaughtUp: false});
    // A download carries on behind a locked screen. Only listening stops.
    if (isInFront || !this.connection.isDownloading) this.pulling.restart();
    this.runners.forEach(runner => runner.wake());
  }

  private update(change: Partial<Connection>): void {
    this.connection = {...this.connection, ...change};
    const {recordQueue, photoQueue} = this.db;
    this.state.setState(
      describeSync(this.connection, {
        hasRecords: recordQueue.hasWaiting,
        hasPhotos: photoQueue.hasWaiting,
        hasRefusals: recordQueue.hasRefused || photoQueue.hasRefused,
      }),
    );
  }
}
