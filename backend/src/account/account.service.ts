import type {
  AccountReply,
  Device,
  OwnerProof,
} from '@ustapad/core/contract/auth';

import {unauthorized, wrongCredentials} from '../ApiError';
import {invalidGoogleToken, type GoogleVerifier} from '../auth/GoogleVerifier';
import type {PasswordHasher} from '../auth/passwords';
import type {RateLimiter} from '../auth/RateLimiter';
import type {Caller} from '../auth/session.repository';
import type {Clock} from '../clock';
import type {Store} from '../store';
import type {StoredAccount} from './account.repository';
import {deleteAccount} from './deleteAccount';

export class AccountService {
  constructor(
    private readonly store: Store,
    private readonly passwords: PasswordHasher,
    private readonly google: GoogleVerifier,
    private readonly limiter: RateLimiter,
    private readonly now: Clock,
  ) {}

  async describe(caller: Caller): Promise<AccountReply> {
    const account = await this.accountOf(caller);
    return {
      id: account.ownerId,
      email: account.email,
      isEmailConfirmed: account.isEmailConfirmed,
      hasPassword: account.passwordHash !== null,
      hasGoogle: account.googleSubject !== null,
    };
  }

  /** The most recently seen come first. */
  async listDevices(caller: Caller): Promise<Device[]> {
    const sessions = await this.store.sessions.list(caller.ownerId);
    return sessions
      .toSorted((a, b) => b.lastSeenAt.getTime() - a.lastSeenAt.getTime())
      .map(session => ({
        id: session.sessionId,
        name: session.deviceName,
        signedInAt: session.signedInAt.toISOString(),
        lastSeenAt: session.lastSeenAt.toISOString(),
        isCurrent: session.sessionId === caller.sessionId,
      }));
  }

  async changePassword(
    caller: Caller,
    currentPassword: string,
    newPassword: string,
  ): Promise<void> {
    const {ownerId} = await this.prove(caller, {password: currentPassword});
    const hash = await this.passwords.hash(newPassword);
    await this.store.accounts.setPassword(ownerId, hash, caller.sessionId);
    this.store.wakeups.announce(ownerId);
  }

  async remove(caller: Caller, proof: OwnerProof): Promise<void> {
    const {ownerId} = await this.prove(caller, proof);
    await deleteAccount(this.store, ownerId, new Date(this.now()));
  }

  /** Refuses unless the caller shows that they are the owner. */
  async prove(caller: Caller, proof: OwnerProof): Promise<StoredAccount> {
    await this.limiter.count('proofsPerAccount', caller.ownerId);
    const account = await this.accountOf(caller);
    if ('password' in proof) {
      const {passwordHash} = account;
      const isRight = await this.passwords.verify(passwordHash, proof.password);
      if (!isRight) throw wrongCredentials();
    } else {
      const {sub} = await this.google.verify(proof.idToken);
      if (sub !== account.googleSubject) throw invalidGoogleToken();
    }
    await this.limiter.forget('proofsPerAccount', caller.ownerId);
    return account;
  }

  async accountOf({ownerId}: Caller): Promise<StoredAccount> {
    const account = await this.store.accounts.findBy('ownerId', ownerId);
    if (!account) throw unauthorized();
    return account;
  }
}
