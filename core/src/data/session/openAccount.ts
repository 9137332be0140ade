import type {Account} from '../../contract/auth';
import type {Settings} from '../../domain/records';
import {AccountApi} from '../api/AccountApi';
import {Credentials} from '../api/Credentials';
import {LocalBook} from '../book/LocalBook';
import {FEED_PREFIX} from '../book/recordKeys';
import type {Platform, Unsubscribe} from '../platform';
import {finishRestore} from '../restore/applyRestore';
import {Photos} from '../sync/Photos';
import {PositionStore} from '../sync/position.store';
import {Sync} from '../sync/Sync';

const DAY_CHECK_MS = 30_000;

/** A signed-in account, with its book loaded and syncing. */
export interface OpenAccount extends Account {
  book: LocalBook;
  sync: Sync;
  photos: Photos;
  api: AccountApi;
  close(): Promise<void>;
}

export interface AccountEvents {
  onSessionEnded(): void;
  /** Another tab's writes could not be read, so the book in memory is out of date. */
  onUnreadable(): void;
}

/** Needs no network: the book is read from the device. */
export async function openAccount(
  platform: Platform,
  account: Account,
  defaults: Settings,
  events: AccountEvents,
): Promise<OpenAccount> {
  const book = new LocalBook(platform, account.id, defaults);
  const credentials = new Credentials(
    platform,
    account.id,
    events.onSessionEnded,
  );
  const api = new AccountApi(platform, credentials, book.clock);
  const photoFiles = platform.photoFiles(account.id);
  const photos = new Photos(book, api, photoFiles, () => platform.newId());
  const position = new PositionStore(book, photoFiles);
  const sync = new Sync(book, api, position, photos);

  const stopWatchingTabs = book.storage.watchOtherTabs(
    keys => void book.load(keys).catch(events.onUnreadable),
  );
  try {
    await book.load(await book.storage.keys('', FEED_PREFIX));
    book.clock.offset = (await position.read()).clockOffset;
  } catch (error) {
    stopWatchingTabs?.();
    throw error;
  }

  // A full device must not bar the way to the book; the next start tries again.
  await finishRestore(book).catch(() => undefined);

  const stops = [
    stopWatchingTabs,
    watchForNewDay(platform, book),
    sync.start(platform),
  ];
  async function close(): Promise<void> {
    stops.forEach(stop => stop?.());
    credentials.close();
    await book.storage.close();
  }
  return {...account, book, sync, photos, api, close};
}

/** Dues turn overdue at midnight. Polling also follows a changed clock or time zone. */
function watchForNewDay(platform: Platform, book: LocalBook): Unsubscribe {
  const check = (): void => void book.showNewDay();
  const timer = setInterval(check, DAY_CHECK_MS);
  const stopWatching = platform.watchForeground(check);
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}
