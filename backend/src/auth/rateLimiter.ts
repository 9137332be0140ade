import {ApiError} from '../apiError';
import {HOUR, MINUTE, SECOND, type Clock} from '../clock';
import type {AttemptRepository} from './attempt.repository';
import type {Secret} from './secret';

export const RATE_LIMITS = {
  // Thousands of phones can share one carrier address.
  signInsPerAddress: {max: 120, windowMs: MINUTE},
  refreshesPerAddress: {max: 1200, windowMs: MINUTE},
  passwordGuessesPerEmail: {max: 10, windowMs: 15 * MINUTE},
  resetMailsPerEmail: {max: 5, windowMs: HOUR},
  codeGuessesPerEmail: {max: 5, windowMs: HOUR},
  proofsPerAccount: {max: 10, windowMs: 15 * MINUTE},
};

export type RateLimits = typeof RATE_LIMITS;
export type RateLimitName = keyof RateLimits;

/** Counts in the store, so that a limit holds across server processes. */
export class RateLimiter {
  constructor(
    private readonly attempts: AttemptRepository,
    private readonly limits: RateLimits,
    private readonly secret: Secret,
    private readonly now: Clock,
  ) {}

  /** Call before judging a guess, so that guesses made at once all count. */
  async count(name: RateLimitName, subject: string): Promise<void> {
    const {max, windowMs} = this.limits[name];
    const now = this.now();
    const {count, expiresAt} = await this.attempts.add(
      this.keyOf(name, subject),
      new Date(now),
      new Date(now + windowMs),
    );
    if (count > max) {
      const seconds = Math.ceil((expiresAt.getTime() - now) / SECOND);
      throw new ApiError('too_many_requests', 'Too many attempts.', seconds);
    }
  }

  forget(name: RateLimitName, subject: string): Promise<void> {
    return this.attempts.remove([this.keyOf(name, subject)]);
  }

  forgetAll(subject: string): Promise<void> {
    const names = Object.keys(this.limits) as RateLimitName[];
    return this.attempts.remove(names.map(name => this.keyOf(name, subject)));
  }

  sweep(): Promise<void> {
    return this.attempts.removeExpired(new Date(this.now()));
  }

  private keyOf(name: RateLimitName, subject: string): string {
    return this.secret.digest('attempt', `${name}:${subject}`);
  }
}
