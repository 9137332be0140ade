import {Mutex} from 'async-mutex';

import {AuthApi} from '../api/AuthApi';
import type {Platform, Unsubscribe} from '../platform';
import {Runner} from '../sync/Runner';

/** Keeps a signed-out phone's refresh token in the vault until the server has ended its session. */
export class PendingSignOut {
  private isPending = false;
  private isOnline = true;
  private stopWatching: Unsubscribe | undefined;
  private readonly mutex = new Mutex();
  private readonly runner = new Runner({
    isWanted: () => this.isPending && this.isOnline,
    run: () => this.send(),
    // Nobody waits for this, and the runner tries again.
    onError: () => undefined,
  });

  constructor(private readonly platform: Platform) {}

  /** Call it only while signed out: whatever session the vault holds is ended. */
  start(): void {
    if (this.isPending) return;
    this.isPending = true;
    this.isOnline = true;
    this.stopWatching = this.platform.watchOnline(isOnline => {
      this.isOnline = isOnline;
      this.runner.wake();
    });
    this.runner.wake();
  }

  /** Waits for one try. After a failure the sign-out stays pending. */
  tryNow(): Promise<void> {
    return this.send().catch(() => undefined);
  }

  stop(): void {
    this.isPending = false;
    this.stopWatching?.();
    this.runner.stop();
  }

  private send(): Promise<void> {
    const {vault} = this.platform;
    return this.mutex.runExclusive(async () => {
      const tokens = await vault.read();
      // Once stopped, the vault may hold the tokens of a new session.
      if (this.isPending && tokens?.refreshToken)
        await new AuthApi(this.platform).logout(tokens.refreshToken);
      if (this.isPending) await vault.clear();
      this.stop();
    });
  }
}
