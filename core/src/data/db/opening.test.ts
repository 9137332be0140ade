import {expect, it, onTestFinished, vi} from 'vitest';

import {aReminder} from '@ustapad/dev/builders/aReminder';
import {aJob} from '@ustapad/dev/builders/records';
import {holdBackWholeBook} from '@ustapad/dev/client/holdBackWholeBook';
import {
  enterCustomer,
  enterJob,
  enterPayment,
  goOffline,
  rename,
  syncAll,
} from '@ustapad/dev/client/testEntries';
import {createStandInDevice} from '@ustapad/dev/client/standInDevice';
import {TestPhone} from '@ustapad/dev/client/TestPhone';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {noteMessageOpened} from '../actions/messages/noteMessageOpened';
import {
  CACHE_PREFIX,
  HEAD_KEY,
  LAST_WRITE_KEY,
  shardKey,
  shardOf,
} from './cacheKeys';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Ayşe owes 500, due today. */
async function withDebtor(options = {}) {
  const team = await startTeam();
  const phone = await team.addPhone(options);
  const customerId = await enterCustomer(phone);
  await enterJob(phone, {customerId, amount: 500, dueDate: phone.shown.today});
  await phone.sync();
  return {team, phone, customerId};
}

async function summariesStored({
  account: {
    db: {storage},
  },
}) {
  await expect
    .poll(
      async () =>
        (await storage.read(HEAD_KEY))?.madeAfter ===
        (await storage.read(LAST_WRITE_KEY)),
    )
    .toBe(true);
}

/** Kills the app and opens it again. `first` is the book that its screens open on. */
async function reopen(before, device = before.device.restart()) {
  const phone = new TestPhone(device, before.login);
  onTestFinished(() => phone.client.stop());
  const first = new Promise(resolve => {
    phone.client.session.subscribe(
      ({status}) => status === 'signedIn' && resolve(phone.shown),
    );
  });
  void phone.client.start();
  return {phone, first: await first};
}

async function reopenHalfRead(before) {
  await summariesStored(before);
  const device = before.device.restart();
  const readTheRest = holdBackWholeBook(device.platform);
  return {...(await reopen(before, device)), readTheRest};
}

it('shows the list and its totals before any entry is read', async () => {
  const {phone, customerId} = await withDebtor();

  const {first} = await reopenHalfRead(phone);

  expect({
    jobsRead: first.records.jobs.size,
    balance: first.standings.get(customerId).balance,
    owed: first.totals.owed,
  }).toEqual({jobsRead: 0, balance: 500, owed: 500});
});

it('gives the list nothing to redraw when a customer is merely read', async () => {
  const debtor = await withDebtor();
  const {phone, first, readTheRest} = await reopenHalfRead(debtor.phone);
  const drawn = new Set<object>([first.standings, first.totals]);
  phone.account.db.state.subscribe(({isWhole, standings, totals}) => {
    if (!isWhole) drawn.add(standings).add(totals);
  });

  readTheRest();
  await phone.account.db.whenWhole();

  expect(drawn.size).toBe(2);
});

it('opens on what a pull has brought', async () => {
  const {team, phone, customerId} = await withDebtor();
  const office = await team.addPhone();
  await enterPayment(office, {customerId, amount: 200});
  await syncAll(office, phone);

  const {first} = await reopenHalfRead(phone);

  expect(first.totals.owed).toBe(300);
});

it('opens on a debt that has turned overdue while the app was closed', async () => {
  let laterBy = 0;
  const {phone} = await withDebtor({now: () => Date.now() + laterBy});
  await summariesStored(phone);
  laterBy = 2 * DAY_MS;

  const {first} = await reopenHalfRead(phone);

  expect(first.totals.overdue).toBe(500);
});

it('opens on a payment that was stored just before the app died', async () => {
  const {phone, customerId} = await withDebtor();
  await summariesStored(phone);
  let device;
  phone.account.db.state.subscribe(() => (device ??= phone.device.restart()));
  await enterPayment(phone, {customerId, amount: 200});

  const {first} = await reopen(phone, device);

  expect(first.totals.owed).toBe(300);
});

it('opens on the payments of two tabs that were closed before they heard of each other', async () => {
  const {phone, customerId} = await withDebtor();
  goOffline(phone);
  const device = createStandInDevice(phone.device.platform, phone.device.disk);
  const {phone: otherTab} = await reopen(phone, device);
  await otherTab.account.db.whenWhole();
  await enterPayment(phone, {customerId, amount: 200});
  await enterPayment(otherTab, {customerId, amount: 100});
  await otherTab.client.stop();

  const {first} = await reopen(phone);

  expect(first.totals.owed).toBe(200);
});

it('opens on a visit’s time in a new time zone', async () => {
  onTestFinished(() => void vi.unstubAllEnvs());
  vi.stubEnv('TZ', 'Europe/London');
  const {phone} = await withDebtor();
  const customerId = await enterCustomer(phone, {name: 'Can'});
  await phone.account.db.save(edit =>
    edit.put('customers', {
      ...edit.get('customers', customerId),
      nextAppointmentAt: '2040-01-10T09:00:00.000Z',
    }),
  );
  await summariesStored(phone);
  vi.stubEnv('TZ', 'Europe/Istanbul');

  const {first} = await reopen(phone);

  expect(first.standings.get(customerId).visits[0].time).toBe('12:00');
});

it('makes summaries of a book that has none, without waiting for a save', async () => {
  const {phone} = await withDebtor();
  goOffline(phone);
  const device = phone.device.restart();
  for (const key of device.disk.entries.keys())
    if (key.includes(CACHE_PREFIX)) device.disk.entries.delete(key);
  const upgraded = await reopen(phone, device);
  await expect
    .poll(() => upgraded.phone.account.db.storage.read(HEAD_KEY))
    .not.toBeNull();

  const {first} = await reopenHalfRead(upgraded.phone);

  expect(first.totals.owed).toBe(500);
});

it('makes damaged summaries again', async () => {
  const {phone, customerId} = await withDebtor();
  await summariesStored(phone);
  const key = `${phone.account.id}/${shardKey(shardOf(customerId))}`;
  phone.device.disk.entries.set(key, '[{"broken');
  const mended = await reopen(phone);
  await expect
    .poll(() => mended.phone.device.disk.entries.get(key))
    .toContain(customerId);

  const {first} = await reopenHalfRead(mended.phone);

  expect(first.totals.owed).toBe(500);
});

it('takes a payment before the rest of the book is read', async () => {
  const {phone: before, customerId} = await withDebtor();
  const {phone} = await reopenHalfRead(before);

  await enterPayment(phone, {customerId, amount: 200});

  expect(phone.shown).toMatchObject({isWhole: false, totals: {owed: 300}});
});

it('notes a reminder before the rest of the book is read', async () => {
  const {phone: before, customerId} = await withDebtor();
  const {phone} = await reopenHalfRead(before);

  await noteMessageOpened(phone.account.db, customerId, aReminder(), 'sms');

  expect(phone.shown.standings.get(customerId).lastRemindedAt).not.toBeNull();
});

it('keeps the other customers right when a half-read book is saved to', async () => {
  const {phone: before, customerId} = await withDebtor();
  const otherId = await enterCustomer(before, {name: 'Can'}, 70);
  const halfRead = await reopenHalfRead(before);
  await enterPayment(halfRead.phone, {customerId, amount: 200});

  const {phone} = await reopenHalfRead(halfRead.phone);
  await phone.account.db.whenRead(otherId);

  expect(phone.shown.ledgers.get(otherId).balance).toBe(70);
});

it('holds any other save until the whole book is read', async () => {
  const {phone: before, customerId} = await withDebtor();
  const {phone, readTheRest} = await reopenHalfRead(before);

  const wasWhole = rename(phone, customerId, 'Oya').then(
    () => phone.shown.isWhole,
  );
  await enterPayment(phone, {customerId, amount: 200});
  readTheRest();

  expect(await wasWhole).toBe(true);
});

it('sends what was left unsent, once the whole book is read', async () => {
  const {team, phone: before, customerId} = await withDebtor();
  const office = await team.addPhone();
  goOffline(before);
  await enterPayment(before, {customerId, amount: 200});
  const {phone, readTheRest} = await reopenHalfRead(before);

  phone.device.setOnline(true);
  readTheRest();

  await expect.poll(() => office.shown.totals.owed).toBe(300);
});

it('opens a customer who has too many entries to list', async () => {
  const {phone: before, customerId} = await withDebtor();
  goOffline(before);
  await before.account.db.saveEach(Array.from({length: 5000}), edit =>
    edit.create('jobs', aJob({customerId, amount: 1})),
  );
  const {phone, readTheRest} = await reopenHalfRead(before);

  readTheRest();
  await phone.account.db.whenRead(customerId);

  expect(phone.shown.ledgers.get(customerId).jobs).toHaveLength(5001);
});
