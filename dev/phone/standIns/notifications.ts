import type {ReminderTarget} from '@ustapad/core/domain/calendar/reminders';
import {
  schedulable,
  type NotificationPermission,
  type Notifications,
  type ScheduledNotification,
} from '@services/notifications';
import {createTapInbox} from '@services/tapInbox';

export interface StandInNotifications extends Notifications {
  status: NotificationPermission;
  /** What the user answers. As on a phone, they are asked only once. */
  answer: 'granted' | 'denied';
  /** `openExactAlarmSettings` turns this on. */
  isExact: boolean;
  scheduled: ScheduledNotification[];
  tap(target: ReminderTarget): void;
}

export function createStandInNotifications(
  now: () => number,
): StandInNotifications {
  const taps = createTapInbox();
  const standIn: StandInNotifications = {
    status: 'notAsked',
    answer: 'granted',
    isExact: true,
    scheduled: [],
    tap: taps.deliver,
    watchTaps: taps.watch,
    permission: async () => standIn.status,
    async requestPermission() {
      if (standIn.status === 'notAsked') standIn.status = standIn.answer;
      return standIn.status;
    },
    canBeExact: async () => standIn.isExact,
    async openExactAlarmSettings() {
      standIn.isExact = true;
    },
    async replaceAll(notifications) {
      standIn.scheduled = schedulable(notifications, standIn.scheduled, now());
    },
    async cancelAll() {
      standIn.scheduled = [];
    },
  };
  return standIn;
}
