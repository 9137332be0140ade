import type {Operator} from '@ustapad/core/documents/legal/wording';
import {LIMITS} from '@ustapad/core/domain/records/limits';

import {AccountService} from './account/account.service';
import {EmailService} from './account/email.service';
import {AccessTokens} from './auth/AccessTokens';
import {GoogleVerifier, type GoogleSettings} from './auth/GoogleVerifier';
import type {PasswordHasher} from './auth/passwords';
import {RATE_LIMITS, RateLimiter, type RateLimits} from './auth/RateLimiter';
import {ResetService} from './auth/reset.service';
import {Secret} from './auth/Secret';
import {SessionService} from './auth/session.service';
import {SignInService} from './auth/signIn.service';
import type {Clock} from './clock';
import {WRITE_CONNECTIONS} from './database/connections';
import {FairQueue} from './FairQueue';
import type {Mailer} from './mail/mailer';
import {GB, PHOTO_QUOTA_GB, PhotoService} from './media/photo.service';
import {LinkService} from './statementLinks/link.service';
import type {Store} from './store';
import type {PageLimits} from './sync/book.repository';
import type {BookLimits} from './sync/planPush';
import {PAGE_LIMITS, PullService} from './sync/pull.service';
import {PushService} from './sync/push.service';
import {ReceiptService} from './sync/receipt.service';

export interface Limits extends RateLimits, BookLimits {
  accountPhotoBytes: number;
  page: PageLimits;
}

export const DEFAULT_LIMITS: Limits = {
  ...RATE_LIMITS,
  accountRecords: LIMITS.accountRecords,
  accountRecordBytes: GB / 2,
  accountPhotoBytes: PHOTO_QUOTA_GB * GB,
  page: PAGE_LIMITS,
};

export interface ServiceOptions {
  store: Store;
  mailer: Mailer;
  passwords: PasswordHasher;
  google: GoogleSettings;
  operator: Operator;
  sessionSecret: string;
  limits: Limits;
  now: Clock;
}

export interface Services {
  operator: Operator;
  accessTokens: AccessTokens;
  google: GoogleVerifier;
  limiter: RateLimiter;
  sessions: SessionService;
  signIn: SignInService;
  reset: ResetService;
  account: AccountService;
  emails: EmailService;
  /** For writes and photo reads. Pulls have a queue of their own. */
  queue: FairQueue;
  pulls: PullService;
  pushes: PushService;
  receipts: ReceiptService;
  photos: PhotoService;
  links: LinkService;
}

export function createServices(options: ServiceOptions): Services {
  const {store, mailer, passwords, operator, limits, now} = options;
  const secret = new Secret(options.sessionSecret);
  const accessTokens = new AccessTokens(secret, now);
  const google = new GoogleVerifier(options.google, now);
  const limiter = new RateLimiter(store.createAttemptCounter, limits, secret);
  const sessions = new SessionService(store, accessTokens, secret, now);
  return {
    operator,
    accessTokens,
    google,
    limiter,
    sessions,
    emails: new EmailService(store.accounts, mailer, limiter, secret, now),
    signIn: new SignInService(store.accounts, passwords, google, limiter, now),
    reset: new ResetService(store, mailer, passwords, limiter, secret, now),
    account: new AccountService(store, passwords, google, limiter, now),
    queue: new FairQueue(WRITE_CONNECTIONS),
    pulls: new PullService(store, limits.page, now),
    pushes: new PushService(store, limits, now),
    receipts: new ReceiptService(store, now),
    links: new LinkService(store.links, limiter, secret, now),
    photos: new PhotoService(store.photos, limits.accountPhotoBytes, now),
  };
}
