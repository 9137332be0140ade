import {randomUUID} from 'node:crypto';

import type {SessionReply} from '@ustapad/core/contract/auth';

import type {NewAccount} from '../account/account.repository';
import {ApiError, unauthorized, wrongCredentials} from '../ApiError';
import {DAY, type Clock} from '../clock';
import type {Store} from '../store';
import type {AccessTokens} from './AccessTokens';
import {
  claimedCaller,
  firstRefreshToken,
  hashRefreshToken,
  nextRefreshToken,
} from './refreshTokens';
import type {Secret} from './Secret';
import type {Caller, StoredSession} from './session.repository';

export const SESSION_IDLE_LIFE = 180 * DAY;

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
      throw new ApiError('session_ended', 'Sign in again.');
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

  sweep(): Promise<void> {
    return this.store.sessions.removeUnseenSince(this.idleLimit());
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
