import type {StoreApi} from 'zustand/vanilla';

import type {Account, OwnerProof, SessionReply} from '../contract/auth';
import type {Language} from '../domain/records/records';
import {updateSettings} from './actions/settings/settings';
import {AuthApi, type GoogleLogin, type Login} from './api/AuthApi';
import {ErrorLog} from './diagnostics/ErrorLog';
import type {Platform, Unsubscribe} from './platform';
import {SESSION_KEY} from './session/SessionRepository';
import {SessionStore, type Session} from './session/SessionStore';

/** The whole app without its screens. The phone and the web panel each make one. */
export interface Client {
  platform: Platform;
  authApi: AuthApi;
  errorLog: ErrorLog;
  session: StoreApi<Session>;
  language: StoreApi<Language>;
  /** Opens the stored session, if there is one. Needs no network. */
  start(): Promise<void>;
  stop(): Promise<void>;
  setLanguage(language: Language): Promise<void>;
  /** `carryBook` takes a waiting book along even if the email is another. */
  register(login: Login, options?: {carryBook: boolean}): Promise<void>;
  signIn(login: Login): Promise<void>;
  signInWithGoogle(login: GoogleLogin): Promise<void>;
  /** Stores a changed address, for the next start and for Sign-in. */
  rememberEmail(account: Account): Promise<void>;
  /** Erases the account from this device, unsent edits included. Works offline. */
  signOut(): Promise<void>;
  deleteAccount(proof: OwnerProof): Promise<void>;
  /** Erases the book that a refused session left on this device. */
  eraseWaitingBook(): Promise<void>;
}

export function createClient(platform: Platform): Client {
  const authApi = new AuthApi(platform);
  const errorLog = new ErrorLog(platform);
  const sessions = new SessionStore(platform, errorLog);
  let stopWatchingTabs: Unsubscribe | undefined;

  function start(): Promise<void> {
    stopWatchingTabs?.();
    stopWatchingTabs = platform.otherTabs?.watchWrites(keys => {
      if (keys.includes(SESSION_KEY)) void sessions.update();
    });
    return sessions.update();
  }

  function stop(): Promise<void> {
    stopWatchingTabs?.();
    return sessions.close();
  }

  async function setLanguage(language: Language): Promise<void> {
    if (sessions.account) await updateSettings(sessions.account.db, {language});
    else sessions.setLanguage(language);
  }

  function begin(
    {account, ...tokens}: SessionReply,
    options?: {carryBook: boolean},
  ): Promise<void> {
    // An account that a restored dump lacked comes back with its email and a new id.
    const waiting = sessions.waitingAccount;
    const isCarried =
      waiting !== null &&
      waiting.id !== account.id &&
      (options?.carryBook || waiting.email === account.email);
    return sessions.update(async repository => {
      // The new tokens replace any that an offline sign-out left in the vault.
      await sessions.pendingSignOut.tryNow();
      sessions.pendingSignOut.stop();
      await platform.vault.write(tokens);
      await repository.removeDeletionNote();
      await repository.updateSetAside(account, isCarried ? null : waiting);
      if (isCarried) await repository.beginCarrying(account, waiting.id);
      else await repository.write(account, 'open');
    });
  }

  async function register(
    login: Login,
    options?: {carryBook: boolean},
  ): Promise<void> {
    const reply = await authApi.register({
      ...login,
      language: sessions.language.getState(),
    });
    await begin(reply, options);
  }

  function eraseWaitingBook(): Promise<void> {
    return sessions.update(async repository => {
      const {session} = await repository.read();
      if (session?.state === 'ended')
        await repository.write(session.account, 'leaving');
    });
  }

  function rememberEmail({id, email}: Account): Promise<void> {
    return sessions.update(async repository => {
      const {session} = await repository.read();
      const isOpen = session?.state === 'open' && session.account.id === id;
      if (isOpen && session.account.email !== email)
        await repository.write({id, email}, 'open');
    });
  }

  async function signOut(account = sessions.account): Promise<void> {
    if (!account) return;
    await sessions.update(async repository => {
      await repository.write(account, 'leaving');
      platform.sessionCookie?.clearWhenOnline();
    });
    // Either kind of device tries again by itself if this fails.
    if (platform.sessionCookie) await authApi.logout().catch(() => undefined);
    else await sessions.pendingSignOut.tryNow();
  }

  async function deleteAccount(proof: OwnerProof): Promise<void> {
    // Taken first, since sync may find the session ended before the reply comes.
    const {account} = sessions;
    await account?.api.deleteAccount(proof);
    await signOut(account);
  }

  return {
    platform,
    authApi,
    errorLog,
    session: sessions.state,
    language: sessions.language,
    start,
    stop,
    setLanguage,
    register,
    signIn: async login => begin(await authApi.login(login)),
    signInWithGoogle: async login => begin(await authApi.google(login)),
    rememberEmail,
    signOut: () => signOut(),
    deleteAccount,
    eraseWaitingBook,
  };
}
