import type {Tokens} from '../contract/auth';
import type {Id} from '../domain/records/fields';
import type {Language} from '../domain/records/records';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  /** Set if a call with more keys costs extra. Bulk work then keeps within it. */
  keysPerCall?: number;
  /** Those that begin with `prefix`, and not with `except`. */
  keys(prefix: string, except?: string): Promise<string[]>;
  /** Values in the order of the keys; null where there is none. */
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  /** Writes all of the entries or none of them. */
  setMany(entries: ReadonlyMap<string, string>): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
  /** Set if removed values can linger on disk. Called after an account has been erased. */
  purge?(): Promise<void>;
}

/** The other running copies of the app that use the same storage. */
export interface OtherTabs {
  /** Runs the task while no other tab runs one under the same name. */
  lock<T>(name: string, task: () => Promise<T>): Promise<T>;
  /** Reports the keys that another tab has written or removed. */
  watchWrites(listener: (keys: string[]) => void): Unsubscribe;
}

export interface TokenVault {
  /** Null when empty; rejects when it cannot be read just now. */
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

/** The HttpOnly cookie with the refresh token, which only the server can set or clear. */
export interface SessionCookie {
  /** Runs a request that sets or clears the cookie, while no other such request runs. */
  replace<Reply>(request: () => Promise<Reply>): Promise<Reply>;
  /** Keeps asking the server to clear the cookie, until it is cleared or replaced. */
  clearWhenOnline(): void;
}

/** One account's photos on this device. */
export interface PhotoFiles {
  keys(): Promise<string[]>;
  /** Takes over a picked and resized photo. */
  keep(key: string, sourceUri: string): Promise<void>;
  /** An address that an image view can show, or null if the photo is not here. */
  uri(key: string): Promise<string | null>;
  /** The photo itself as a `data:` address, for a document to hold. Null if it is not here. */
  dataUri(key: string): Promise<string | null>;
  /** The body for `POST /media` (`key`, then `file`), or null if the photo is not here. */
  uploadForm(key: string): Promise<FormData | null>;
  /** Resolves to the HTTP status, and keeps the photo only on a 200. Rejects if that is no JPEG. */
  download(
    key: string,
    url: string,
    headers: Record<string, string>,
  ): Promise<number>;
  moveTo(key: string, otherAccountId: Id): Promise<void>;
  remove(key: string): Promise<void>;
  clear(): Promise<void>;
}

export interface DeviceLocale {
  language: Language;
  /** ISO 3166 code, such as "TR". */
  country: string;
}

/** All that the shared code needs from the phone or the browser. */
export interface Platform {
  /** Without a trailing slash. */
  apiUrl: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
  /** The body to hand to `fetch` along with `Content-Encoding: gzip`. */
  gzipBody(json: string): Promise<RequestInit['body']>;
  storage: KeyValueStorage;
  /** Only a browser has them. */
  otherTabs?: OtherTabs;
  vault: TokenVault;
  /** Only a browser has one. A phone keeps its refresh token in the vault. */
  sessionCookie?: SessionCookie;
  photoFiles(accountId: Id): PhotoFiles;
  /** Shown in the account's list of signed-in devices. */
  deviceName: string;
  locale: DeviceLocale;
  newId(): Id;
  /** The device's own clock, in milliseconds. */
  now(): number;
  /** The device counts as online until the listener is told otherwise. */
  watchOnline(listener: (isOnline: boolean) => void): Unsubscribe;
  /** The app counts as in front until the listener is told otherwise. */
  watchForeground(listener: (isInFront: boolean) => void): Unsubscribe;
  /** An error that ends the app waits briefly for the listener. */
  watchUncaughtErrors(listener: (error: unknown) => Promise<void>): Unsubscribe;
}
