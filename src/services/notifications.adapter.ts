import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import type {KeyValueStorage} from '@ustapad/core/data/platform';
import {html} from '@ustapad/core/documents/print/html';
import {colors} from '@ustapad/core/theme/tokens';
import {Mutex} from 'async-mutex';
import {Platform} from 'react-native';

import {
  schedulable,
  type NotificationPermission,
  type Notifications,
  type ScheduledNotification,
} from './notifications';

const CHANNEL_ID = 'reminders';
const ASKED_KEY = 'askedForNotifications';

export function createNotifications(
  storage: KeyValueStorage,
  watchTaps: Notifications['watchTaps'],
): Notifications {
  const mutex = new Mutex();

  async function permission(): Promise<NotificationPermission> {
    const {authorizationStatus: status} =
      await notifee.getNotificationSettings();
    if (status === AuthorizationStatus.NOT_DETERMINED) return 'notAsked';
    if (status !== AuthorizationStatus.DENIED) return 'granted';
    if (Platform.OS !== 'android') return 'denied';
    // Android says "denied" even before the user has been asked.
    const [asked] = await storage.getMany([ASKED_KEY]);
    return asked ? 'denied' : 'notAsked';
  }

  return {
    permission,
    async requestPermission() {
      await notifee.requestPermission();
      await storage.setMany(new Map([[ASKED_KEY, 'true']]));
      return permission();
    },
    canBeExact,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    replaceAll: (notifications, channelName) =>
      mutex.runExclusive(() => replaceAll(notifications, channelName)),
    cancelAll: () => mutex.runExclusive(() => notifee.cancelAllNotifications()),
    watchTaps,
  };
}

async function canBeExact(): Promise<boolean> {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function replaceAll(
  notifications: readonly ScheduledNotification[],
  channelName: string,
): Promise<void> {
  const waiting = (await notifee.getTriggerNotifications()).map(
    ({notification: {id, data}}) => ({id, at: Number(data?.at)}),
  );
  const wanted = schedulable(notifications, waiting, Date.now());
  // Android drops an exact alarm that it does not allow, and says nothing.
  const alarmType = (await canBeExact())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });

  for (const id of await notifee.getTriggerNotificationIds()) {
    const isWanted = wanted.some(notification => notification.id === id);
    if (!isWanted) await notifee.cancelTriggerNotification(id);
  }
  for (const notification of wanted) {
    // Notifee throws on a time that has passed, so a late one is left as it is.
    if (notification.at <= Date.now()) continue;
    await notifee.createTriggerNotification(contentOf(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: notification.at,
      alarmManager: {type: alarmType},
    });
  }
}

function contentOf({
  id,
  at,
  title,
  body,
  target,
}: ScheduledNotification): Notification {
  return {
    id,
    title: literally(title),
    body: literally(body),
    data: {...target, at: String(at)},
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: colors.brand.DEFAULT,
      // Without an action, a tap does not open the app.
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  };
}

/** On Android, Notifee reads the title and the body as HTML. */
function literally(text: string): string {
  return Platform.OS === 'android' ? html`${text}`.toString() : text;
}
