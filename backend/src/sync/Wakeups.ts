import type {Id} from '@ustapad/core/domain/records/fields';

/** `knownTo` is a sender for whom the change is no news. */
export type Listener = (knownTo?: Id) => void;

/** Tells waiting pulls that their account's records or sessions changed. */
export class Wakeups {
  private readonly listeners = new Map<Id, Set<Listener>>();

  constructor(private readonly tellOtherProcesses?: (ownerId: Id) => void) {}

  /** Call once the change is committed. */
  announce(ownerId: Id, knownTo?: Id): void {
    this.wake(ownerId, knownTo);
    this.tellOtherProcesses?.(ownerId);
  }

  wake(ownerId: Id, knownTo?: Id): void {
    this.listeners.get(ownerId)?.forEach(listener => listener(knownTo));
  }

  wakeAll(): void {
    for (const ownerId of this.listeners.keys()) this.wake(ownerId);
  }

  /** Returns the function that unsubscribes. */
  subscribe(ownerId: Id, listener: Listener): () => void {
    const listeners = this.listeners.get(ownerId) ?? new Set();
    this.listeners.set(ownerId, listeners.add(listener));
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) this.listeners.delete(ownerId);
    };
  }
}
