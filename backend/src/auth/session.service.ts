import {randomUUID} from 'node:crypto';

import type {SessionReply} from '@ustapad/core/contract/auth';
import type {EndReason} from '@ustapad/core/contract/errors';

import type {NewAccount} from '../account/account.repository';
import {SessionEnded, unauthorized, wrongCredentials} from '../ApiError';
import {DAY, type Clock} from '../clock';
import type {Store} from '../store';
import type {AccessTokens} from './AccessTokens';
import {
  claimedCaller,
  firstRefreshToken,
  hashRefreshToken,
  nextRefreshToken,
} from './refreshTokens';
import {rememberEnd} from './rememberEnd';
import type {Secret} from './Secret';
import type {Caller, StoredSession} from './session.repository';

export const SESSION_IDLE_LIFE = 180 * DAY;
/** Long enough for a phone that was left in a drawer. */
export const END_REASON_LIFE = 730 * DAY;

export type OpenSession = Required<SessionReply>;

export class SessionService {
  constructor(
    private readonly store: Store,
    private readonly accessTokens: AccessTokens,
    private readonly secret: Secret,
    private readonly now: Clock,
  ) {}

  async start(account: NewAccount, deviceName: string): Promise<OpenSession> {
    const caller = {ownerId: account.ownerId, sessionId: randomUUID()};
    const token = firstRefreshToken(caller);
    const now = new Date(this.now());
    await this.store.sessions.add({
      ...caller,
      deviceName,
      tokenHash: hashRefreshToken(token),
      previousTokenHash: null,
      signedInAt: now,
      lastSeenAt: now,
    });

    // A password changed during this sign-in must end this session too.
    const latest = await this.store.accounts.findBy('ownerId', caller.ownerId);
    if (latest?.passwordHash !== account.passwordHash) {
      await this.end(caller);
      throw wrongCredentials();
    }
    return this.reply(caller, account, token);
  }

  /** A token stays good until its successor has been used. */
  async refresh(token: string): Promise<OpenSession> {
    const session = await this.findByToken(token);
    const account =
      session && (await this.store.accounts.findBy('ownerId', session.ownerId));
    if (!account || session.lastSeenAt < this.idleLimit()) {
      throw new SessionEnded(await this.endReasonOf(token));
    }

    const successor = nextRefreshToken(session, token, this.secret);
    await this.store.sessions.rotate(session, {
      tokenHash: hashRefreshToken(successor),
      previousTokenHash: hashRefreshToken(token),
      lastSeenAt: new Date(this.now()),
    });
    return this.reply(session, account, successor);
  }

  async requireSignedIn(caller: Caller): Promise<void> {
    if (!(await this.store.sessions.find(caller))) throw unauthorized();
  }

  async logOut(token: string): Promise<void> {
    const session = await this.findByToken(token);
    if (session) await this.end(session);
  }

  /** False if there was no such session. */
  async end(caller: Caller): Promise<boolean> {
    const ended = await this.store.sessions.remove(caller);
    if (ended) this.store.wakeups.announce(caller.ownerId);
    return ended;
  }

  renameDevice(caller: Caller, name: string): Promise<void> {
    return this.store.sessions.rename(caller, name);
  }

  /** Ends the session so that its device erases the book. False if there was no such session. */
  async removeDevice(device: Caller): Promise<boolean> {
    const session = await this.store.sessions.find(device);
    if (!session) return false;
    const now = new Date(this.now());
    await rememberEnd(this.store.sessions, [session], 'device_removed', now);
    return this.end(device);
  }

  async sweep(): Promise<void> {
    const {sessions} = this.store;
    await sessions.removeUnseenSince(this.idleLimit());
    await sessions.forgetEndedBefore(new Date(this.now() - END_REASON_LIFE));
  }

  private async endReasonOf(token: string): Promise<EndReason | undefined> {
    const caller = claimedCaller(token);
    const ended = await this.store.sessions.findEnded(hashRefreshToken(token));
    if (!caller || !ended) return undefined;
    const account = await this.store.accounts.findBy('ownerId', caller.ownerId);
    if (!account) return 'account_deleted';
    // A deletion that failed after it was remembered must erase nothing.
    return ended.reason === 'device_removed' ? ended.reason : undefined;
  }

  private idleLimit(): Date {
    return new Date(this.now() - SESSION_IDLE_LIFE);
  }

  private async findByToken(token: string): Promise<StoredSession | undefined> {
    const caller = claimedCaller(token);
    const session = caller && (await this.store.sessions.find(caller));
    const accepted = [session?.tokenHash, session?.previousTokenHash];
    return accepted.includes(hashRefreshToken(token)) ? session : undefined;
  }

  private async reply(
    caller: Caller,
    {ownerId, email}: NewAccount,
    refreshToken: string,
  ): Promise<OpenSession> {
    const accessToken = await this.accessTokens.issue(caller);
    return {accessToken, refreshToken, account: {id: ownerId, email}};
  }
}
