import type {Instant} from '../../domain/records/fields';

/** A smaller difference from the server is taken for network delay. */
const TOLERANCE_MS = 1000;

/** Stamps edits in the server's time, however wrong the device's clock is. */
export class Clock {
  offset = 0;
  private lastStamp = 0;

  constructor(private readonly deviceNow: () => number) {}

  /**
   * Corrects the offset from the server's time, which it read between `askedAt`
   * and now. An offset within that range is kept, so that a slow reply never
   * sets the clock back.
   */
  follow(serverTime: Instant, askedAt: number): void {
    const now = this.deviceNow();
    const least = Date.parse(serverTime) - now;
    // If the device was put back meanwhile, `askedAt` tells nothing.
    const most = askedAt > now ? Infinity : Date.parse(serverTime) - askedAt;
    const nearest = Math.max(least, Math.min(this.offset, most));
    if (Math.abs(nearest - this.offset) > TOLERANCE_MS) this.offset = nearest;
    // A stamp made while the clock was ahead must not drag later ones after it.
    if (this.lastStamp > now + this.offset + TOLERANCE_MS) this.lastStamp = 0;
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
