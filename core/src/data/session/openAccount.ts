import type {Account} from '../../contract/auth';
import type {EndReason} from '../../contract/errors';
import type {Settings} from '../../domain/records/records';
import {AccountApi} from '../api/AccountApi';
import {Credentials} from '../api/Credentials';
import {LocalDatabase} from '../db/LocalDatabase';
import type {Platform, Unsubscribe} from '../platform';
import {finishRestore} from '../restore/applyRestore';
import {Photos} from '../sync/Photos';
import {PositionStore} from '../sync/PositionStore';
import {Sync} from '../sync/Sync';
import {upgradeStorage} from './upgradeStorage';

const DAY_CHECK_MS = 30_000;

/** A signed-in account, with its book open and syncing. */
export interface OpenAccount extends Account {
  db: LocalDatabase;
  sync: Sync;
  photos: Photos;
  api: AccountApi;
  close(): Promise<void>;
}

export interface AccountEvents {
  onSessionEnded(reason?: EndReason): void;
  /** The rest of the book, or another tab's writes, could not be read. */
  onUnreadable(error: unknown): void;
  onSyncError(error: unknown): void;
}

/** Needs no network: the book is read from the device. */
export async function openAccount(
  platform: Platform,
  account: Account,
  defaults: Settings,
  events: AccountEvents,
): Promise<OpenAccount> {
  const db = new LocalDatabase(platform, account.id, defaults);
  const credentials = new Credentials(
    platform,
    account.id,
    events.onSessionEnded,
  );
  const api = new AccountApi(platform, credentials, db.clock);
  const photoFiles = platform.photoFiles(account.id);
  const photos = new Photos(db, api, photoFiles, () => platform.newId());
  const position = new PositionStore(db, photoFiles, () => platform.newId());
  const sync = new Sync(db, api, position, photos, events.onSyncError);

  let isClosed = false;
  function onUnreadable(error: unknown): void {
    if (!isClosed) events.onUnreadable(error);
  }

  await upgradeStorage(db.storage);
  const stopWatchingTabs = db.storage.watchOtherTabs(
    keys => void db.load(keys).catch(onUnreadable),
  );
  try {
    // These come first, since reading the rest of the book would hold them up.
    await db.deviceName.load();
    db.clock.offset = (await position.read()).clockOffset;
    await db.open();
    db.whenWhole().catch(onUnreadable);
  } catch (error) {
    stopWatchingTabs?.();
    throw error;
  }

  // A full device must not bar the way to the book; the next start tries again.
  await finishRestore(db).catch(() => undefined);

  // Makes the feed's index if there is none, before a first download fills it. Activity reports a failure.
  db.feed.months().catch(() => undefined);

  const stops = [
    stopWatchingTabs,
    db.deviceName.watchOtherTabs(events.onUnreadable),
    watchForNewDay(platform, db),
    sync.start(platform),
  ];
  async function close(): Promise<void> {
    isClosed = true;
    stops.forEach(stop => stop?.());
    credentials.close();
    await db.storage.close();
  }
  return {...account, db, sync, photos, api, close};
}

/**
 * Dues turn overdue at midnight. Polling also follows a changed clock. Hermes
 * caches the time zone, so a phone follows a new one only after a restart.
 */
function watchForNewDay(platform: Platform, db: LocalDatabase): Unsubscribe {
  const check = (): void => void db.showNewDay();
  const timer = setInterval(check, DAY_CHECK_MS);
  const stopWatching = platform.watchForeground(check);
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}
