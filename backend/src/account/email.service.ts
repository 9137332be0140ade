import type {Id} from '@ustapad/core/domain/records/fields';
import type {Language} from '@ustapad/core/domain/records/records';

import {ApiError, emailTaken} from '../ApiError';
import {randomCode} from '../auth/randomCode';
import type {RateLimiter} from '../auth/RateLimiter';
import type {Secret} from '../auth/Secret';
import {MINUTE, type Clock} from '../clock';
import {confirmationMail} from '../mail/confirmationMail';
import type {Mail, Mailer} from '../mail/mailer';
import type {AccountRepository, StoredAccount} from './account.repository';

export const EMAIL_CODE_HOURS = 24;

/** An address becomes an account's confirmed email when a code mailed to it comes back. */
export class EmailService {
  constructor(
    private readonly accounts: AccountRepository,
    private readonly mailer: Mailer,
    private readonly limiter: RateLimiter,
    private readonly secret: Secret,
    private readonly now: Clock,
  ) {}

  /** Replaces the account's code, and gives the mail that carries the new one. */
  async issueCode(
    ownerId: Id,
    email: string,
    language: Language,
  ): Promise<Mail> {
    const code = randomCode();
    await this.accounts.saveEmailCode(
      ownerId,
      this.hashCode(email, code),
      new Date(this.now() + EMAIL_CODE_HOURS * 60 * MINUTE),
    );
    return {to: email, ...confirmationMail(language, code, EMAIL_CODE_HOURS)};
  }

  send(mail: Mail): Promise<void> {
    return this.mailer.send(mail);
  }

  /** `email` is the account's address, or the one that it is moving to. */
  async mailCode(
    ownerId: Id,
    email: string,
    language: Language,
  ): Promise<void> {
    await this.limiter.count('emailCodesPerAccount', ownerId);
    const holder = await this.accounts.findBy('email', email);
    if (holder && holder.ownerId !== ownerId) throw emailTaken();
    await this.limiter.count('emailCodesPerRecipient', email);
    await this.send(await this.issueCode(ownerId, email, language));
  }

  async confirm(
    account: StoredAccount,
    email: string,
    code: string,
  ): Promise<void> {
    // The reply to an earlier try was lost, or another device came first.
    if (account.isEmailConfirmed && account.email === email) return;

    await this.limiter.count('emailCodeGuessesPerAccount', account.ownerId);
    const isRight = account.emailCodeHash === this.hashCode(email, code);
    if (!isRight || Number(account.emailCodeExpiresAt) <= this.now())
      throw new ApiError('invalid_email_code', 'The code is wrong or expired.');
    if (!(await this.accounts.setConfirmedEmail(account.ownerId, email)))
      throw emailTaken();
  }

  // The address is in the hash, so a code confirms only the one that it went to.
  private hashCode(email: string, code: string): string {
    return this.secret.digest('email code', `${email}:${code}`);
  }
}
