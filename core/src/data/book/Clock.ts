import type {Instant} from '../../domain/fields';

/** A smaller difference from the server is taken for network delay. */
const TOLERANCE_MS = 1000;

/** Stamps edits in the server's time, however wrong the device's clock is. */
export class Clock {
  offset = 0;
  private lastStamp = 0;

  constructor(private readonly deviceNow: () => number) {}

  follow(serverTime: Instant): void {
    const offset = Date.parse(serverTime) - this.deviceNow();
    if (Math.abs(offset - this.offset) <= TOLERANCE_MS) return;
    this.offset = offset;
    this.lastStamp = 0;
  }

  /** Later than the stamp before it, so that edits keep their order. */
  nextStamp(): Instant {
    this.lastStamp = Math.max(
      this.deviceNow() + this.offset,
      this.lastStamp + 1,
    );
    return new Date(this.lastStamp).toISOString();
  }
}

/** The stamp for an edit made `now` to a version stamped `previous`. */
export function stampAfter(previous: Instant, now: Instant): Instant {
  return now > previous
    ? now
    : new Date(Date.parse(previous) + 1).toISOString();
}
