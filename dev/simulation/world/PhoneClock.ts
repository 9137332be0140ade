import {SECOND} from '@ustapad/backend/clock';

/** A phone's wrong clock, and whether the app has had the means to correct for it. */
export class PhoneClock {
  /** True once the server has told the time promptly, and until the clock is next in doubt. */
  isKnown = false;
  private errorMs = 0;
  private inDoubtSince = 0;

  now(): number {
    return Date.now() + this.errorMs;
  }

  setWrongBy(errorMs: number): void {
    this.errorMs = errorMs;
    this.doubt();
  }

  doubt(): void {
    this.isKnown = false;
    this.inDoubtSince = Date.now();
  }

  hearServer(askedAt: number): void {
    if (askedAt > this.inDoubtSince && Date.now() - askedAt < SECOND)
      this.isKnown = true;
  }
}
