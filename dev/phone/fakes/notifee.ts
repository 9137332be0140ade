// Notifee's native half on Android. Import this before the library, whose own
// JavaScript then checks every call.
import type {Notification, TimestampTrigger} from '@notifee/react-native';
import {NativeModules, Platform} from 'react-native';

interface Waiting {
  notification: Notification;
  trigger: TimestampTrigger & {alarmManager: {type: number}};
}

const EXACT_ALARM_TYPES = [2, 3, 4];

export const phone = {
  /** Android has no "not asked": it starts as 0, denied. */
  authorizationStatus: 0,
  userAllows: true,
  allowsExactAlarms: true,
  /** One stays here past its time, until Android gets round to showing it. */
  waiting: new Map<string | undefined, Waiting>(),
  startedBy: null as Notification | null,
};

const channels = new Set<string | undefined>();

const settings = async (): Promise<object> => ({
  authorizationStatus: phone.authorizationStatus,
  android: {alarm: Number(phone.allowsExactAlarms)},
});

Object.assign(Platform, {OS: 'android'});

NativeModules.NotifeeApiModule = {
  addListener: () => undefined,
  removeListeners: () => undefined,
  createChannel: async ({id}: {id: string}) => channels.add(id),
  getNotificationSettings: settings,
  getTriggerNotificationIds: async () => [...phone.waiting.keys()],
  getTriggerNotifications: async () => [...phone.waiting.values()],
  cancelAllNotifications: async () => phone.waiting.clear(),
  cancelAllNotificationsWithIds: async (ids: string[]) =>
    ids.forEach(id => phone.waiting.delete(id)),
  getInitialNotification: async () =>
    phone.startedBy && {notification: phone.startedBy},

  requestPermission(): Promise<object> {
    phone.authorizationStatus = Number(phone.userAllows);
    return settings();
  },
  async createTriggerNotification(
    notification: Notification,
    trigger: Waiting['trigger'],
  ): Promise<void> {
    if (!channels.has(notification.android?.channelId)) return;
    const isExact = EXACT_ALARM_TYPES.includes(trigger.alarmManager.type);
    if (isExact && !phone.allowsExactAlarms) return;
    phone.waiting.set(notification.id, {notification, trigger});
  },
};
