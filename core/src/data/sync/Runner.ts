import {codeOf, type ErrorCode} from '../AppError';

const FIRST_DELAY_MS = 500;
/** Short, because a weak signal comes back without the system saying so. */
const LONGEST_DELAY_MS = 8000;

export interface Work {
  run(signal: AbortSignal): Promise<void>;
  /** Asked before each run and each retry. */
  isWanted(isRetry: boolean): boolean;
  /** Told after each run: null for a success. */
  onResult?(failure: ErrorCode | null): void;
  onError(error: unknown): void;
}

/** Runs one kind of work for as long as it is wanted, backing off while it fails. */
export class Runner {
  private running: AbortController | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;

  constructor(private readonly work: Work) {}

  /** Runs now, unless a run is under way. */
  wake(): void {
    if (!this.running) void this.run(false);
  }

  /** Gives up the run under way, whose connection may be dead, and begins again. */
  restart(): void {
    this.stop();
    this.failures = 0;
    this.wake();
  }

  stop(): void {
    clearTimeout(this.retryTimer);
    this.running?.abort();
    this.running = null;
  }

  private async run(isRetry: boolean): Promise<void> {
    clearTimeout(this.retryTimer);
    if (!this.work.isWanted(isRetry)) return;
    this.running = new AbortController();
    const {signal} = this.running;
    const failure = await this.work.run(signal).then(
      () => null,
      (error: unknown) => {
        this.work.onError(error);
        return codeOf(error);
      },
    );
    if (signal.aborted) return;

    this.running = null;
    this.failures = failure ? this.failures + 1 : 0;
    if (failure)
      this.retryTimer = setTimeout(
        () => void this.run(true),
        backoffMs(this.failures),
      );
    this.work.onResult?.(failure);
    if (!failure) this.wake();
  }
}

/** With jitter, so that all phones do not come back at once after an outage. */
function backoffMs(failures: number): number {
  const longest = Math.min(FIRST_DELAY_MS * 2 ** failures, LONGEST_DELAY_MS);
  return longest * (0.5 + Math.random() / 2);
}
