import {Mutex} from 'async-mutex';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {Account} from '../../contract/auth';
import type {EndReason} from '../../contract/errors';
import type {Language} from '../../domain/records/records';
import {defaultSettings} from '../../domain/settings/settings';
import {forgetOperatorEmail} from '../api/operatorEmail';
import type {ErrorLog} from '../diagnostics/ErrorLog';
import type {Platform} from '../platform';
import {withTabLock} from '../withTabLock';
import {keepOnlyUnsent} from './keepOnlyUnsent';
import {openAccount, type OpenAccount} from './openAccount';
import {PendingSignOut} from './PendingSignOut';
import {SessionRepository, type StoredSession} from './SessionRepository';

export type Session =
  | {status: 'starting'}
  /** Storage could not be read. Nothing has been changed: try `client.start()` again. */
  | {status: 'unreadable'}
  /** `endedFor` is the account whose session the server refused, and whose book waits here. */
  | {status: 'signedOut'; endedFor: Account | null; reason?: EndReason}
  | {status: 'signedIn'; account: OpenAccount};

/** The account whose whole book is still on this device, though its session was refused. */
export function waitingAccountOf(session: Session): Account | null {
  return session.status === 'signedOut' && !session.reason
    ? session.endedFor
    : null;
}

/** Makes the running app match the stored session, whichever tab changed it. */
export class SessionStore {
  readonly state = createStore<Session>(() => ({status: 'starting'}));
  /** The account's language when signed in, and the last one used when not. */
  readonly language: StoreApi<Language>;
  readonly pendingSignOut: PendingSignOut;
  private readonly repository: SessionRepository;
  private readonly mutex = new Mutex();

  constructor(
    private readonly platform: Platform,
    private readonly errorLog: ErrorLog,
  ) {
    this.pendingSignOut = new PendingSignOut(platform);
    this.repository = new SessionRepository(platform);
    this.language = createStore<Language>(() => platform.locale.language);
  }

  get account(): OpenAccount | null {
    const session = this.state.getState();
    return session.status === 'signedIn' ? session.account : null;
  }

  get waitingAccount(): Account | null {
    return waitingAccountOf(this.state.getState());
  }

  /** Runs `change` on the stored session, if given, and then follows what is stored. Screens open before this resolves. */
  async update(
    change?: (repository: SessionRepository) => Promise<void>,
  ): Promise<void> {
    await this.mutex.runExclusive(() =>
      withTabLock(this.platform, 'session', async () => {
        await change?.(this.repository);
        await this.follow().catch((error: unknown) => {
          this.errorLog.record('opening', error);
          return this.closeAndShow({status: 'unreadable'});
        });
      }),
    );
    // A failure is shown by `onUnreadable`, under the mutex.
    await this.account?.db.whenWhole().catch(() => this.mutex.waitForUnlock());
  }

  close(): Promise<void> {
    this.pendingSignOut.stop();
    return this.mutex.runExclusive(() =>
      this.closeAndShow({status: 'starting'}),
    );
  }

  setLanguage(language: Language): void {
    if (language === this.language.getState()) return;
    this.language.setState(language);
    // If this fails, the next start merely opens in the previous language.
    this.repository.writeLanguage(language).catch(() => undefined);
  }

  private async follow(): Promise<void> {
    const {session, language} = await this.repository.read();
    if (session?.state === 'open' && session.account.id === this.account?.id)
      return;

    const signedOutElsewhere = session === null ? this.account : null;
    if (this.account) await this.closeAndShow({status: 'starting'});
    else if (this.state.getState().status !== 'signedOut')
      this.language.setState(language);
    // This tab may have written to the book after the other tab erased it.
    if (signedOutElsewhere)
      await this.repository.eraseBook(signedOutElsewhere.id);
    if (session?.carryFrom)
      await this.repository.finishCarrying(session.account, session.carryFrom);

    this.state.setState(
      session?.state === 'open'
        ? await this.open(session.account)
        : await this.leave(session),
      true,
    );
  }

  private async open(stored: Account): Promise<Session> {
    const defaults = defaultSettings({
      ...this.platform.locale,
      language: this.language.getState(),
    });
    const account = await openAccount(this.platform, stored, defaults, {
      // If this cannot be stored, the next refused request brings us here again.
      onSessionEnded: reason =>
        void this.end(account, reason).catch(() => undefined),
      onUnreadable: error => {
        this.errorLog.record('opening', error);
        void this.mutex.runExclusive(() => this.giveUp(stored));
      },
      onSyncError: error => this.errorLog.record('sync', error),
    });
    this.setLanguage(account.db.state.getState().settings.language);
    account.db.state.subscribe(book =>
      this.setLanguage(book.settings.language),
    );
    return {status: 'signedIn', account};
  }

  private async leave(session: StoredSession | null): Promise<Session> {
    const isDeleted = session?.reason === 'account_deleted';
    const isErased = isDeleted || session?.state === 'leaving';
    if (isErased) {
      await this.repository.eraseBook(session.account.id);
      await this.errorLog.clear();
      await forgetOperatorEmail(this.platform);
      await this.repository.forget();
    }
    if (isDeleted) await this.repository.noteDeletion();
    if (session?.reason === 'device_removed')
      await keepOnlyUnsent(this.platform, session.account.id);
    if (this.platform.sessionCookie) await this.platform.vault.clear();
    // Also at a first launch, since the iOS keychain outlives an uninstall.
    else this.pendingSignOut.start();

    if (session && !isErased)
      return {
        status: 'signedOut',
        endedFor: session.account,
        reason: session.reason,
      };
    return (await this.repository.hasDeletionNote())
      ? {status: 'signedOut', endedFor: null, reason: 'account_deleted'}
      : {
          status: 'signedOut',
          endedFor: await this.repository.bringBackSetAside(),
        };
  }

  private end(account: OpenAccount, reason?: EndReason): Promise<void> {
    return this.update(async repository => {
      const {session} = await repository.read();
      const isStillOpen =
        session?.state === 'open' && session.account.id === account.id;
      if (isStillOpen && this.account === account)
        await repository.write(session.account, 'ended', reason);
    });
  }

  private async giveUp(account: Account): Promise<void> {
    if (this.account?.id === account.id)
      await this.closeAndShow({status: 'unreadable'});
  }

  private async closeAndShow(session: Session): Promise<void> {
    const {account} = this;
    this.state.setState(session, true);
    await account?.close();
  }
}
