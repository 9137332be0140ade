import type {Notifications, NotificationTarget} from './notifications';

export interface TapInbox {
  deliver(target: NotificationTarget): void;
  watch: Notifications['watchTaps'];
}

/** A tap can start the app, so the latest one waits here for a listener. */
export function createTapInbox(): TapInbox {
  const listeners = new Set<(target: NotificationTarget) => void>();
  let waiting: NotificationTarget | null = null;

  function deliver(target: NotificationTarget): void {
    waiting = listeners.size === 0 ? target : null;
    listeners.forEach(listener => listener(target));
  }

  return {
    deliver,
    watch(listener) {
      listeners.add(listener);
      if (waiting) deliver(waiting);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
