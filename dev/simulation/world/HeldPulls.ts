import {Wakeups, type Listener} from '@ustapad/backend/sync/Wakeups';
import type {Id} from '@ustapad/core/domain/records/fields';

/** The server's wakeups, counting the pulls that wait on them. */
export class HeldPulls extends Wakeups {
  count = 0;
  onHeld?: () => void;

  override subscribe(ownerId: Id, listener: Listener): () => void {
    const unsubscribe = super.subscribe(ownerId, listener);
    this.count += 1;
    this.onHeld?.();
    return () => {
      this.count -= 1;
      unsubscribe();
    };
  }
}
