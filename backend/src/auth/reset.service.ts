import type {Language} from '@ustapad/core/domain/records/records';

import {ApiError} from '../ApiError';
import {MINUTE, type Clock} from '../clock';
import type {Mailer} from '../mail/mailer';
import {resetMail} from '../mail/resetMail';
import type {Store} from '../store';
import type {PasswordHasher} from './passwords';
import {randomCode} from './randomCode';
import type {Claimant, RateLimiter} from './RateLimiter';
import type {Secret} from './Secret';

export const RESET_CODE_MINUTES = 30;

function invalidCode(): ApiError {
  return new ApiError('invalid_reset_code', 'The code is wrong or expired.');
}

export class ResetService {
  constructor(
    private readonly store: Store,
    private readonly mailer: Mailer,
    private readonly passwords: PasswordHasher,
    private readonly limiter: RateLimiter,
    private readonly secret: Secret,
    private readonly now: Clock,
  ) {}

  /** Counts the request against the limits, whether or not the address has an account. */
  async admit(claimant: Claimant): Promise<void> {
    await this.limiter.countClaim('resetMails', claimant);
    await this.limiter.forgetClaim('codeGuesses', claimant);
  }

  async mailCode(email: string, language: Language): Promise<void> {
    const account = await this.store.accounts.findBy('email', email);
    if (!account) return;

    const code = randomCode();
    await this.store.accounts.saveResetCode(
      account.ownerId,
      this.hashCode(email, code),
      new Date(this.now() + RESET_CODE_MINUTES * MINUTE),
    );
    const mail = resetMail(language, code, RESET_CODE_MINUTES);
    await this.mailer.send({to: email, ...mail});
  }

  async confirm(
    claimant: Claimant,
    code: string,
    password: string,
  ): Promise<void> {
    const {accounts, wakeups} = this.store;
    const {email} = claimant;
    await this.limiter.countClaim('codeGuesses', claimant);
    const account = await accounts.findBy('email', email);
    const codeHash = this.hashCode(email, code);
    if (account?.resetCodeHash !== codeHash) throw invalidCode();
    if (Number(account.resetCodeExpiresAt) <= this.now()) throw invalidCode();

    const {ownerId} = account;
    const passwordHash = await this.passwords.hash(password);
    if (!(await accounts.takeResetCode(ownerId, codeHash))) throw invalidCode();
    await accounts.setPassword(ownerId, passwordHash, null);
    wakeups.announce(ownerId);
    await this.limiter.forgetClaim('passwordGuesses', claimant);
  }

  // Keyed, since a plain hash of eight digits is quickly reversed.
  private hashCode(email: string, code: string): string {
    return this.secret.digest('reset code', `${email}:${code}`);
  }
}
