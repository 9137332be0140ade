import {MAX_PUSH_CHANGES} from '../../contract/sync';

/** A few seconds' worth on a weak signal. */
const FIRST_SIZE = 250;
/** A new entry waits for the push under way, so none should take much longer. */
const TARGET_MS = 5000;
/** Fewer would be no quicker, since the round trip then takes most of the time. */
const SMALLEST_USEFUL_SIZE = 50;

/** How many records go in one push. It follows what the connection has just managed. */
export class BatchSize {
  value = FIRST_SIZE;

  get isLargest(): boolean {
    return this.value === MAX_PUSH_CHANGES;
  }

  afterSuccess(sent: number, tookMs: number): void {
    // A short batch's time is mostly the round trip, which says nothing of the speed.
    if (sent < this.value) return;
    const fitting = Math.ceil((sent * TARGET_MS) / Math.max(tookMs, 1));
    this.value = Math.min(
      Math.max(fitting, SMALLEST_USEFUL_SIZE),
      sent * 2,
      MAX_PUSH_CHANGES,
    );
  }

  afterFailure(sent: number): void {
    this.value = Math.ceil(sent / 2);
  }

  reset(): void {
    this.value = FIRST_SIZE;
  }
}
