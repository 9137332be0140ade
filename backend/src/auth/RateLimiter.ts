import {RateLimiterRes, type RateLimiterAbstract} from 'rate-limiter-flexible';

import {ApiError} from '../ApiError';
import {SECOND} from '../clock';
import type {Secret} from './Secret';

/** So many attempts (`points`) in so many seconds (`duration`). */
export interface RateLimit {
  points: number;
  duration: number;
}

export const RATE_LIMITS = {
  // Thousands of phones can share one carrier address.
  signInsPerAddress: {points: 120, duration: 60},
  refreshesPerAddress: {points: 1200, duration: 60},
  registrationsPerAddress: {points: 60, duration: 60 * 60},
  passwordGuessesPerClaimant: {points: 10, duration: 15 * 60},
  passwordGuessesPerEmail: {points: 30, duration: 15 * 60},
  resetMailsPerClaimant: {points: 5, duration: 60 * 60},
  resetMailsPerEmail: {points: 15, duration: 60 * 60},
  codeGuessesPerClaimant: {points: 5, duration: 60 * 60},
  codeGuessesPerEmail: {points: 50, duration: 60 * 60},
  emailCodesPerAccount: {points: 5, duration: 60 * 60},
  emailCodesPerRecipient: {points: 15, duration: 60 * 60},
  emailCodeGuessesPerAccount: {points: 10, duration: 15 * 60},
  proofsPerAccount: {points: 10, duration: 15 * 60},
  linkViewsPerAddress: {points: 120, duration: 60},
  viewsPerLink: {points: 30, duration: 60},
} satisfies Record<string, RateLimit>;

export type RateLimits = typeof RATE_LIMITS;
export type RateLimitName = keyof RateLimits;
export type CreateCounter = (limit: RateLimit) => RateLimiterAbstract;

/** Someone who says that an email is theirs, and where they call from. */
export interface Claimant {
  email: string;
  network: string;
}

type Claim = 'passwordGuesses' | 'resetMails' | 'codeGuesses';

/** Counts in the store, so that a limit holds across server processes. */
export class RateLimiter {
  private readonly counters: {[Name in RateLimitName]?: RateLimiterAbstract} =
    {};

  constructor(
    private readonly createCounter: CreateCounter,
    private readonly limits: RateLimits,
    private readonly secret: Secret,
  ) {}

  /**
   * Returns the attempts so far. Call it before judging a guess, so that
   * guesses made at once all count.
   */
  async count(name: RateLimitName, subject: string): Promise<number> {
    try {
      const key = this.keyOf(name, subject);
      return (await this.counterOf(name).consume(key)).consumedPoints;
    } catch (refusal) {
      if (!(refusal instanceof RateLimiterRes)) throw refusal;
      const seconds = Math.ceil(refusal.msBeforeNext / SECOND);
      throw new ApiError('too_many_requests', 'Too many attempts.', seconds);
    }
  }

  async forget(name: RateLimitName, subject: string): Promise<void> {
    await this.counterOf(name).delete(this.keyOf(name, subject));
  }

  /**
   * Each network has its own count, so a stranger uses up only theirs. Repeated
   * attempts also share one count for the email. When that is spent, a network
   * still has its first attempt, which is all that the owner needs.
   */
  async countClaim(claim: Claim, {email, network}: Claimant): Promise<void> {
    const attempts = await this.count(
      `${claim}PerClaimant`,
      `${network} ${email}`,
    );
    if (attempts > 1) await this.count(`${claim}PerEmail`, email);
  }

  forgetClaim(claim: Claim, {email, network}: Claimant): Promise<void> {
    return this.forget(`${claim}PerClaimant`, `${network} ${email}`);
  }

  private counterOf(name: RateLimitName): RateLimiterAbstract {
    return (this.counters[name] ??= this.createCounter(this.limits[name]));
  }

  /** Hashed, so that the store holds no email or address. */
  private keyOf(name: RateLimitName, subject: string): string {
    return this.secret.digest('attempt', `${name}:${subject}`);
  }
}
