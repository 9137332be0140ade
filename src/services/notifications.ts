import type {Unsubscribe} from '@ustapad/core/data/platform';
import {
  MAX_REMINDERS,
  type ReminderTarget,
} from '@ustapad/core/domain/calendar/reminders';

export type NotificationPermission = 'notAsked' | 'granted' | 'denied';

export interface ScheduledNotification {
  /** The same reminder has the same id each time. */
  id: string;
  /** When to show it, in milliseconds since 1970. */
  at: number;
  title: string;
  body: string;
  target: ReminderTarget;
}

export interface Notifications {
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** False while Android may show reminders late. Always true on iOS. */
  canBeExact(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /**
   * Makes the soonest `MAX_REMINDERS` future ones the only ones waiting.
   * Android's settings list them under `channelName`.
   */
  replaceAll(
    notifications: readonly ScheduledNotification[],
    channelName: string,
  ): Promise<void>;
  /** Removes those that are waiting and those already shown. */
  cancelAll(): Promise<void>;
  /** A tap that came before there was a listener goes to the next one. */
  watchTaps(listener: (target: ReminderTarget) => void): Unsubscribe;
}

/** Those that the phone can take, soonest first. */
export function schedulable(
  notifications: readonly ScheduledNotification[],
  now: number,
): ScheduledNotification[] {
  return notifications
    .filter(notification => notification.at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_REMINDERS);
}
