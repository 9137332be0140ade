import {phone} from '@ustapad/dev/phone/fakes/notifee';
import notifee, {EventType} from '@notifee/react-native';

import {listenForTaps} from './notificationTaps.adapter';

const inFront = jest.spyOn(notifee, 'onForegroundEvent');
const behind = jest.spyOn(notifee, 'onBackgroundEvent');
const appointment = {id: 'appointment-ali', data: {customerId: 'ali', at: '1'}};
let watchTaps;
let opened;

function report(events, notification, type = EventType.PRESS) {
  const [handler] = events.mock.lastCall;
  return handler({type, detail: {notification}});
}

async function watch() {
  watchTaps(target => opened.push(target));
  await notifee.getInitialNotification();
}

beforeEach(() => {
  phone.startedBy = null;
  opened = [];
  watchTaps = listenForTaps();
});

it('passes on a tap while the app is in front', async () => {
  await watch();
  await report(inFront, {id: 'due', data: {day: '2027-01-31', at: '1'}});

  expect(opened).toEqual([{day: '2027-01-31'}]);
});

it("passes on a tap on a morning's visits", async () => {
  await watch();
  await report(inFront, {
    id: 'visits',
    data: {visitsOn: '2027-01-31', at: '1'},
  });

  expect(opened).toEqual([{visitsOn: '2027-01-31'}]);
});

it('holds a tap in the background until a screen listens', async () => {
  await report(behind, appointment);
  await watch();

  expect(opened).toEqual([{customerId: 'ali'}]);
});

it('passes on the tap that started the app', async () => {
  phone.startedBy = appointment;
  await watch();

  expect(opened).toEqual([{customerId: 'ali'}]);
});

it('passes a tap on once, though it is reported twice', async () => {
  phone.startedBy = appointment;
  await report(behind, appointment);
  await watch();

  expect(opened).toHaveLength(1);
});

it("passes on a tap on the same customer's next reminder", async () => {
  await watch();
  await report(inFront, appointment);
  await report(inFront, {...appointment, data: {customerId: 'ali', at: '2'}});

  expect(opened).toHaveLength(2);
});

it('opens nothing when a reminder merely arrives', async () => {
  await watch();
  await report(inFront, appointment, EventType.DELIVERED);

  expect(opened).toEqual([]);
});
