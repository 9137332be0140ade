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
   * Makes the `schedulable` ones the only ones waiting.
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

/**
 * Those that the phone should hold, soonest first. One whose time has passed
 * stays only if it is still `waiting`, because Android is late in showing it.
 */
export function schedulable(
  notifications: readonly ScheduledNotification[],
  waiting: readonly {id?: string; at: number}[],
  now: number,
): ScheduledNotification[] {
  const isWaiting = ({id, at}: ScheduledNotification): boolean =>
    waiting.some(held => held.id === id && held.at === at);
  return notifications
    .filter(notification => notification.at > now || isWaiting(notification))
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_REMINDERS);
}
