import type {AccountReply, DevicesReply, OwnerProof} from '../../contract/auth';
import type {
  LinkReply,
  LinkRequest,
  LinkStatusReply,
} from '../../contract/statementLinks';
import type {
  MediaReply,
  PullQuery,
  PullReply,
  PushReply,
  ReceiptReply,
  ServerStamp,
} from '../../contract/sync';
import type {Id} from '../../domain/records/fields';
import type {Change, Language} from '../../domain/records/records';
import {AppError} from '../AppError';
import type {Clock} from '../db/Clock';
import type {PhotoFiles, Platform} from '../platform';
import type {Credentials} from './Credentials';
import {bearer, send, type ApiRequest} from './http';

/** Long enough for a full page or a photo on a weak signal. */
const TRANSFER_TIMEOUT_MS = 150_000;
const LONGEST_TRANSFER_TIMEOUT_MS = 600_000;
/** An everyday edit is shorter, and gains nothing from compression. */
const GZIP_FROM_CHARACTERS = 8000;
const REPLY_MARGIN_MS = 10_000;
/** About 10 kbit/s, once compressed. */
const SLOWEST_CHARACTERS_PER_MS = 8;

/** The calls made as a signed-in account. */
export class AccountApi {
  private transferTimeoutMs = TRANSFER_TIMEOUT_MS;

  constructor(
    private readonly platform: Platform,
    private readonly credentials: Credentials,
    private readonly clock: Clock,
  ) {}

  pull(
    {since, collections, sender}: Omit<PullQuery, 'wait'>,
    waitSeconds: number,
    signal?: AbortSignal,
  ): Promise<PullReply> {
    const path = `/sync?since=${since}&wait=${waitSeconds}&collections=${collections.join()}`;
    return this.callSync({
      method: 'GET',
      path: sender ? `${path}&sender=${sender}` : path,
      ...(waitSeconds > 0
        ? {timeoutMs: waitSeconds * 1000 + REPLY_MARGIN_MS}
        : this.transferTimeout()),
      signal,
    });
  }

  push(
    request: {changes: Change[]; sender?: Id},
    signal?: AbortSignal,
  ): Promise<PushReply> {
    const body = JSON.stringify(request);
    const timeoutMs = REPLY_MARGIN_MS + body.length / SLOWEST_CHARACTERS_PER_MS;
    return this.callSync({
      method: 'POST',
      path: '/sync',
      body,
      gzip: body.length >= GZIP_FROM_CHARACTERS,
      timeoutMs,
      signal,
    });
  }

  takeReceiptNo(paymentId: Id): Promise<ReceiptReply> {
    return this.call({
      method: 'POST',
      path: '/receipts',
      body: JSON.stringify({paymentId}),
    });
  }

  async uploadPhoto(
    key: string,
    body: FormData,
    signal?: AbortSignal,
  ): Promise<void> {
    const reply = await this.call<MediaReply | undefined>({
      method: 'POST',
      path: '/media',
      body,
      ...this.transferTimeout(),
      signal,
    });
    // Only our server answers with the photo's key.
    if (reply?.key !== key) throw new AppError('offline');
  }

  downloadPhoto(files: PhotoFiles, key: string): Promise<void> {
    return this.credentials.use(async accessToken => {
      const status = await files
        .download(
          key,
          `${this.platform.apiUrl}/media/${key}`,
          bearer(accessToken),
        )
        .catch((cause: unknown) =>
          Promise.reject(
            cause instanceof AppError ? cause : new AppError('offline', cause),
          ),
        );
      if (status === 401) throw new AppError('unauthorized');
      if (status === 404) throw new AppError('not_found');
      if (status !== 200) throw new AppError('unavailable');
    });
  }

  statementLinkStatus(customerId: Id): Promise<LinkStatusReply> {
    return this.call({method: 'GET', path: `/statement-links/${customerId}`});
  }

  /** Gives the page's whole address. */
  async shareStatementLink(
    customerId: Id,
    signal?: AbortSignal,
  ): Promise<string> {
    const utcOffsetMinutes = -new Date(this.platform.now()).getTimezoneOffset();
    const {path} = await this.call<LinkReply>({
      method: 'POST',
      path: `/statement-links/${customerId}`,
      body: JSON.stringify({utcOffsetMinutes} satisfies LinkRequest),
      signal,
    });
    return this.platform.apiUrl + path;
  }

  stopStatementLink(customerId: Id): Promise<void> {
    return this.call({
      method: 'DELETE',
      path: `/statement-links/${customerId}`,
    });
  }

  details(): Promise<AccountReply> {
    return this.call({method: 'GET', path: '/account'});
  }

  changePassword(passwords: {
    currentPassword: string;
    newPassword: string;
  }): Promise<void> {
    return this.call({
      method: 'POST',
      path: '/account/password',
      body: JSON.stringify(passwords),
    });
  }

  sendEmailCode(language: Language): Promise<void> {
    return this.call({
      method: 'POST',
      path: '/account/email/code',
      body: JSON.stringify({language}),
    });
  }

  requestEmailChange(change: {
    email: string;
    password: string;
    language: Language;
  }): Promise<void> {
    return this.call({
      method: 'POST',
      path: '/account/email',
      body: JSON.stringify(change),
    });
  }

  confirmEmail(email: string, code: string): Promise<void> {
    return this.call({
      method: 'POST',
      path: '/account/email/confirm',
      body: JSON.stringify({email, code}),
    });
  }

  devices(): Promise<DevicesReply> {
    return this.call({method: 'GET', path: '/account/devices'});
  }

  renameDevice(name: string, signal?: AbortSignal): Promise<void> {
    return this.call({
      method: 'POST',
      path: '/account/device-name',
      body: JSON.stringify({name}),
      signal,
    });
  }

  signOutDevice(id: Id): Promise<void> {
    return this.call({method: 'DELETE', path: `/account/devices/${id}`});
  }

  deleteAccount(proof: OwnerProof): Promise<void> {
    return this.call({
      method: 'DELETE',
      path: '/account',
      body: JSON.stringify(proof),
      timeoutMs: TRANSFER_TIMEOUT_MS,
    });
  }

  /**
   * React Native's fetch reports no progress, so a slow transfer cannot be told
   * from a dead one. Each time one runs out of time, the next gets twice as long.
   */
  private transferTimeout(): Pick<ApiRequest, 'timeoutMs' | 'onTimeout'> {
    const timeoutMs = this.transferTimeoutMs;
    const longer = Math.min(timeoutMs * 2, LONGEST_TRANSFER_TIMEOUT_MS);
    return {timeoutMs, onTimeout: () => (this.transferTimeoutMs = longer)};
  }

  private async callSync<Reply extends ServerStamp>(
    request: ApiRequest,
  ): Promise<Reply> {
    const askedAt = this.platform.now();
    const reply = await this.call<Reply | undefined>(request);
    // Whatever answered, it was not our server.
    if (!reply?.epoch) throw new AppError('offline');
    this.clock.follow(reply.serverTime, askedAt);
    return reply;
  }

  private call<Reply>(request: ApiRequest): Promise<Reply> {
    return this.credentials.use(accessToken =>
      send(this.platform, {...request, accessToken}),
    );
  }
}
