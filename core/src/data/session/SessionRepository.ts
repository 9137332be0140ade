import type {Account} from '../../contract/auth';
import type {EndReason} from '../../contract/errors';
import type {Id} from '../../domain/records/fields';
import type {Language} from '../../domain/records/records';
import {AppError} from '../AppError';
import {AccountStorage} from '../db/AccountStorage';
import {DEVICE_NAME_KEY} from '../DeviceName';
import type {Platform} from '../platform';
import {carryBook} from './carryBook';

export const SESSION_KEY = 'session';
const LANGUAGE_KEY = 'language';
const DELETION_KEY = 'accountWasDeleted';
const SET_ASIDE_KEY = 'booksSetAside';

export interface StoredSession {
  account: Account;
  /**
   * `ended`: the server refused the session, and the book waits for the next sign-in.
   * `leaving`: the user signed out, and erasing the book has yet to finish.
   */
  state: 'open' | 'ended' | 'leaving';
  /** Why the server ended it, if the owner meant the book to leave this device. */
  reason?: EndReason;
  /** The account whose waiting book has yet to be carried into this one. */
  carryFrom?: Id;
}

/** What the device remembers outside any account's book. */
export class SessionRepository {
  constructor(private readonly platform: Platform) {}

  async read(): Promise<{session: StoredSession | null; language: Language}> {
    const [session, language] = await this.platform.storage.getMany([
      SESSION_KEY,
      LANGUAGE_KEY,
    ]);
    return {
      session: session ? (JSON.parse(session) as StoredSession) : null,
      language: (language as Language | null) ?? this.platform.locale.language,
    };
  }

  write(
    {id, email}: Account,
    state: StoredSession['state'],
    reason?: EndReason,
  ): Promise<void> {
    return this.set(
      SESSION_KEY,
      JSON.stringify({account: {id, email}, state, reason}),
    );
  }

  beginCarrying({id, email}: Account, carryFrom: Id): Promise<void> {
    const session: StoredSession = {
      account: {id, email},
      state: 'open',
      carryFrom,
    };
    return this.set(SESSION_KEY, JSON.stringify(session));
  }

  async finishCarrying(account: Account, carryFrom: Id): Promise<void> {
    await carryBook(this.platform, carryFrom, account.id);
    await this.eraseBook(carryFrom);
    await this.write(account, 'open');
  }

  writeLanguage(language: Language): Promise<void> {
    return this.set(LANGUAGE_KEY, language);
  }

  async eraseBook(accountId: Id): Promise<void> {
    await new AccountStorage(this.platform, accountId).erase();
    await this.platform.photoFiles(accountId).clear();
  }

  async forget(): Promise<void> {
    // A browser may be shared with strangers, so only a phone keeps its name.
    if (this.platform.sessionCookie)
      await this.platform.storage.removeMany([DEVICE_NAME_KEY]);
    await this.platform.storage.removeMany([SESSION_KEY, DELETION_KEY]);
    await this.platform.storage.purge?.();
  }

  /** At a sign-in, that account's book is set aside no longer, and one that was waiting is. */
  async updateSetAside(
    signedIn: Account,
    waiting: Account | null,
  ): Promise<void> {
    const accounts = await this.readSetAside();
    if (waiting) accounts.unshift(waiting);
    if (accounts.length > 0)
      await this.writeSetAside(accounts.filter(({id}) => id !== signedIn.id));
  }

  /** Makes the book that was set aside last the waiting book again. */
  async bringBackSetAside(): Promise<Account | null> {
    const [latest, ...earlier] = await this.readSetAside();
    if (!latest) return null;
    await this.write(latest, 'ended');
    await this.writeSetAside(earlier);
    return latest;
  }

  /** Outlives the erased session, so that Sign-in can say why the book is gone. */
  noteDeletion(): Promise<void> {
    return this.set(DELETION_KEY, 'true');
  }

  async hasDeletionNote(): Promise<boolean> {
    const [note] = await this.platform.storage.getMany([DELETION_KEY]);
    return note === 'true';
  }

  removeDeletionNote(): Promise<void> {
    return this.platform.storage.removeMany([DELETION_KEY]);
  }

  private async readSetAside(): Promise<Account[]> {
    const [json] = await this.platform.storage.getMany([SET_ASIDE_KEY]);
    return JSON.parse(json ?? '[]') as Account[];
  }

  private writeSetAside(accounts: Account[]): Promise<void> {
    return accounts.length > 0
      ? this.set(SET_ASIDE_KEY, JSON.stringify(accounts))
      : this.platform.storage.removeMany([SET_ASIDE_KEY]);
  }

  private async set(key: string, value: string): Promise<void> {
    try {
      await this.platform.storage.setMany(new Map([[key, value]]));
    } catch (cause) {
      throw new AppError('storage_failed', cause);
    }
  }
}
