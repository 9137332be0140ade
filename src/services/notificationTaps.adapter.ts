import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';

import type {Notifications} from './notifications';
import {createTapInbox} from './tapInbox';

export function listenForTaps(): Notifications['watchTaps'] {
  const inbox = createTapInbox();
  const alreadyTapped = new Set<string>();

  function onTap({id, data = {}}: Notification): void {
    // The tap that starts the app may be reported more than once.
    const tap = `${id}@${data.at}`;
    if (alreadyTapped.has(tap)) return;
    alreadyTapped.add(tap);

    const {customerId, day, visitsOn} = data;
    if (typeof customerId === 'string') inbox.deliver({customerId});
    else if (typeof day === 'string') inbox.deliver({day});
    else if (typeof visitsOn === 'string') inbox.deliver({visitsOn});
  }

  async function onEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS && detail.notification)
      onTap(detail.notification);
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);

  return listener => {
    // Asked only now, because Android reads it from the app's open window.
    // If that fails, the app simply opens on its first screen.
    notifee.getInitialNotification().then(
      initial => initial && onTap(initial.notification),
      () => undefined,
    );
    return inbox.watch(listener);
  };
}
