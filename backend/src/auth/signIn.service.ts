import {randomUUID} from 'node:crypto';

import type {
  AccountRepository,
  NewAccount,
} from '../account/account.repository';
import {ApiError, emailTaken, wrongCredentials} from '../ApiError';
import type {Clock} from '../clock';
import type {GoogleIdentity, GoogleVerifier} from './GoogleVerifier';
import type {PasswordHasher} from './passwords';
import type {Claimant, RateLimiter} from './RateLimiter';

/** Each way of signing in gives the account that it proves, or refuses. */
export class SignInService {
  constructor(
    private readonly accounts: AccountRepository,
    private readonly passwords: PasswordHasher,
    private readonly google: GoogleVerifier,
    private readonly limiter: RateLimiter,
    private readonly now: Clock,
  ) {}

  async register(claimant: Claimant, password: string): Promise<NewAccount> {
    await this.limiter.count('registrationsPerAddress', claimant.network);
    const passwordHash = await this.passwords.hash(password);
    const account = {...this.blankAccount(claimant.email), passwordHash};
    if (!(await this.accounts.add(account))) throw emailTaken();
    await this.limiter.forgetClaim('passwordGuesses', claimant);
    return account;
  }

  async withPassword(
    claimant: Claimant,
    password: string,
  ): Promise<NewAccount> {
    await this.limiter.countClaim('passwordGuesses', claimant);
    const account = await this.accounts.findBy('email', claimant.email);
    const hash = account?.passwordHash ?? null;
    const isRight = await this.passwords.verify(hash, password);
    if (!account || !isRight) throw wrongCredentials();
    await this.limiter.forgetClaim('passwordGuesses', claimant);
    return account;
  }

  async withGoogle(
    idToken: string,
    network: string,
    password?: string,
  ): Promise<NewAccount> {
    const identity = await this.google.verify(idToken);
    const {email, sub: googleSubject} = identity;
    // Adds nothing if the subject or the email already has an account.
    await this.accounts.add({
      ...this.blankAccount(email),
      googleSubject,
      isEmailConfirmed: true,
    });
    const account = await this.accounts.findBy('googleSubject', googleSubject);
    return account ?? this.linkGoogle(identity, network, password);
  }

  /**
   * Anyone can register with another person's email, so joining Google to that
   * account needs its password.
   */
  private async linkGoogle(
    {email, sub}: GoogleIdentity,
    network: string,
    password?: string,
  ): Promise<NewAccount> {
    if (password === undefined) {
      throw new ApiError(
        'google_needs_password',
        'This email has an account. Send its password with the token.',
      );
    }
    const account = await this.withPassword({email, network}, password);
    await this.accounts.linkGoogle(account.ownerId, sub);
    return account;
  }

  private blankAccount(email: string): NewAccount {
    return {
      ownerId: randomUUID(),
      email,
      isEmailConfirmed: false,
      passwordHash: null,
      googleSubject: null,
      createdAt: new Date(this.now()),
    };
  }
}
