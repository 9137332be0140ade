import type {ReminderTarget} from '@ustapad/core/domain/calendar/reminders';

import type {Notifications} from './notifications';

export interface TapInbox {
  deliver(target: ReminderTarget): void;
  watch: Notifications['watchTaps'];
}

/** A tap can start the app, so the latest one waits here for a listener. */
export function createTapInbox(): TapInbox {
  const listeners = new Set<(target: ReminderTarget) => void>();
  let waiting: ReminderTarget | null = null;

  function deliver(target: ReminderTarget): void {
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
