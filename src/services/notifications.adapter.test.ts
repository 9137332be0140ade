import {database} from '@ustapad/dev/phone/fakes/asyncStorage';
import {phone} from '@ustapad/dev/phone/fakes/notifee';
import {AlarmType} from '@notifee/react-native';

import {createNotifications} from './notifications.adapter';
import {createStorage} from './platform/storage.adapter';
import {createTapInbox} from './tapInbox';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@ustapad/dev/phone/fakes/asyncStorage'),
);

const HOUR = 3_600_000;
const notifications = createNotifications(
  createStorage(),
  createTapInbox().watch,
);
const schedule = (...reminders) =>
  notifications.replaceAll(reminders, 'Reminders');
const waitingIds = () => [...phone.waiting.keys()];

function inHours(hours) {
  return {
    id: `in-${hours}`,
    at: Date.now() + hours * HOUR,
    title: 'Appointment',
    body: 'Ali',
    target: {customerId: 'ali'},
  };
}

beforeEach(() => {
  database.rows.clear();
  phone.waiting.clear();
  Object.assign(phone, {
    authorizationStatus: 0,
    userAllows: true,
    allowsExactAlarms: true,
  });
});

describe('permission', () => {
  it("does not take Android's first answer for a refusal", async () => {
    expect(await notifications.permission()).toBe('notAsked');
  });

  it('is denied once the user has refused', async () => {
    phone.userAllows = false;
    await notifications.requestPermission();

    expect(await notifications.permission()).toBe('denied');
  });

  it('is granted when the user allows it', async () => {
    expect(await notifications.requestPermission()).toBe('granted');
  });
});

describe('a reminder that Android is late in showing', () => {
  let late;
  beforeEach(async () => {
    late = inHours(1);
    await schedule(late);
    jest.useFakeTimers({now: late.at + HOUR / 12});
  });
  afterEach(() => jest.useRealTimers());

  it('is left waiting', async () => {
    await schedule(late);

    expect(waitingIds()).toEqual([late.id]);
  });

  it('is cancelled once it is no longer wanted', async () => {
    await schedule();

    expect(waitingIds()).toEqual([]);
  });

  it('is cancelled when its visit has moved to an earlier time', async () => {
    await schedule({...late, at: late.at - HOUR});

    expect(waitingIds()).toEqual([]);
  });
});

describe('scheduling', () => {
  it('drops the reminders that are no longer wanted', async () => {
    await schedule(inHours(1), inHours(2));
    await schedule(inHours(2), inHours(3));

    expect(waitingIds()).toEqual(['in-2', 'in-3']);
  });

  it('skips a time that has passed', async () => {
    await schedule(inHours(-1), inHours(1));

    expect(waitingIds()).toEqual(['in-1']);
  });

  it('keeps the soonest 50', async () => {
    await schedule(
      ...Array.from({length: 60}, (_, index) => inHours(60 - index)),
    );

    expect(waitingIds()).toHaveLength(50);
    expect(waitingIds().at(-1)).toBe('in-50');
  });

  it.each([
    [true, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    [false, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
  ])(
    'sets the best alarm that Android allows (exact: %s)',
    async (isAllowed, type) => {
      phone.allowsExactAlarms = isAllowed;
      await schedule(inHours(1));

      expect(phone.waiting.get('in-1').trigger.alarmManager).toEqual({type});
    },
  );

  it("keeps a customer's name from being read as HTML", async () => {
    await schedule({...inHours(1), body: 'Ali <Usta> & Co'});

    expect(phone.waiting.get('in-1').notification.body).toBe(
      'Ali &lt;Usta&gt; &amp; Co',
    );
  });

  it('leaves none when all are cancelled while some are still being set', async () => {
    await Promise.all([schedule(inHours(1)), notifications.cancelAll()]);

    expect(waitingIds()).toEqual([]);
  });
});
