import type {Tokens} from '../../contract/auth';
import type {EndReason} from '../../contract/errors';
import type {Id} from '../../domain/records/fields';
import {AppError, codeOf, SessionRevoked} from '../AppError';
import type {Platform} from '../platform';
import {withTabLock} from '../withTabLock';
import {AuthApi} from './AuthApi';

/** Supplies one account's access token, and renews it when it is refused. */
export class Credentials {
  private tokens: Tokens | null = null;
  private renewal: Promise<string> | null = null;
  private isClosed = false;

  constructor(
    private readonly platform: Platform,
    private readonly accountId: Id,
    private readonly onSessionEnded: (reason?: EndReason) => void,
  ) {}

  async use<T>(call: (accessToken: string) => Promise<T>): Promise<T> {
    const accessToken = await this.accessToken();
    try {
      return await call(accessToken);
    } catch (error) {
      if (codeOf(error) !== 'unauthorized') throw error;
      const latest = await this.accessToken();
      return call(latest === accessToken ? await this.renewOnce() : latest);
    }
  }

  close(): void {
    this.isClosed = true;
  }

  private async accessToken(): Promise<string> {
    const stored = this.tokens ?? (await this.platform.vault.read());
    // By now the vault may hold another account's tokens.
    if (this.isClosed) throw new AppError('session_ended');
    this.tokens ??= stored;
    return this.tokens?.accessToken ?? this.renewOnce();
  }

  private renewOnce(): Promise<string> {
    this.renewal ??= withTabLock(this.platform, 'refresh', () => this.renew())
      .catch((error: unknown) => {
        if (codeOf(error) === 'session_ended' && !this.isClosed)
          this.onSessionEnded(
            error instanceof SessionRevoked ? error.reason : undefined,
          );
        throw error;
      })
      .finally(() => (this.renewal = null));
    return this.renewal;
  }

  private async renew(): Promise<string> {
    const refreshToken = this.tokens?.refreshToken;
    if (!refreshToken && !this.platform.sessionCookie) {
      throw new AppError('session_ended');
    }
    const {account, ...tokens} = await new AuthApi(this.platform).refresh(
      refreshToken,
    );
    // Another tab may have put another account's cookie in place.
    if (this.isClosed || account.id !== this.accountId)
      throw new AppError('session_ended');
    await this.platform.vault.write(tokens);
    this.tokens = tokens;
    return tokens.accessToken;
  }
}
