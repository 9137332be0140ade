import type {AccountReply, DevicesReply, OwnerProof} from '../../contract/auth';
import type {
  MediaReply,
  PullReply,
  PushReply,
  ReceiptReply,
  ServerStamp,
} from '../../contract/sync';
import type {Id} from '../../domain/records/fields';
import {AppError} from '../AppError';
import type {Clock} from '../db/Clock';
import type {PhotoFiles, Platform} from '../platform';
import type {Credentials} from './Credentials';
import {bearer, send, type ApiRequest} from './http';

/** Long enough for a full page or a photo on a weak signal. */
const TRANSFER_TIMEOUT_MS = 90_000;
const REPLY_MARGIN_MS = 10_000;
/** Half of a very weak signal, since two pushes may share it. */
const SLOWEST_CHARACTERS_PER_MS = 2.5;

/** The calls made as a signed-in account. */
export class AccountApi {
  constructor(
    private readonly platform: Platform,
    private readonly credentials: Credentials,
    private readonly clock: Clock,
  ) {}

  pull(
    since: number,
    waitSeconds: number,
    signal?: AbortSignal,
  ): Promise<PullReply> {
    return this.callSync({
      method: 'GET',
      path: `/sync?since=${since}&wait=${waitSeconds}`,
      timeoutMs:
        waitSeconds > 0
          ? waitSeconds * 1000 + REPLY_MARGIN_MS
          : TRANSFER_TIMEOUT_MS,
      signal,
    });
  }

  push(body: string, signal?: AbortSignal): Promise<PushReply> {
    const timeoutMs = REPLY_MARGIN_MS + body.length / SLOWEST_CHARACTERS_PER_MS;
    return this.callSync({
      method: 'POST',
      path: '/sync',
      body,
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

  uploadPhoto(body: FormData, signal?: AbortSignal): Promise<MediaReply> {
    return this.call({
      method: 'POST',
      path: '/media',
      body,
      timeoutMs: TRANSFER_TIMEOUT_MS,
      signal,
    });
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
          Promise.reject(new AppError('offline', cause)),
        );
      if (status === 401) throw new AppError('unauthorized');
      if (status === 404) throw new AppError('not_found');
      if (status !== 200) throw new AppError('unavailable');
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

  devices(): Promise<DevicesReply> {
    return this.call({method: 'GET', path: '/account/devices'});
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
