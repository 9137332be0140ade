import {
  enterCustomer,
  goOffline,
  namesOn,
  rename,
  syncAll,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {expect, it} from 'vitest';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

it('delivers an offline edit that arrives after newer ones', async () => {
  const {addPhone} = await startTeam();
  const [van, office] = [await addPhone(), await addPhone()];
  goOffline(van);
  await enterCustomer(van, {name: 'Early'});
  await enterCustomer(office, {name: 'Late'});
  await syncAll(office);

  await syncAll(van, office);

  expect(namesOn(office)).toEqual(['Late', 'Early']);
});

it('lets the later edit win over that of a phone whose clock is a year ahead', async () => {
  let now = Date.now();
  const {addPhone} = await startTeam({now: () => now});
  const ahead = await addPhone({now: () => now + YEAR_MS});
  const right = await addPhone({now: () => now});
  const id = await enterCustomer(right);
  await syncAll(right, ahead);
  goOffline(ahead, right);

  await rename(ahead, id, 'Earlier');
  now += 60_000;
  await rename(right, id, 'Later');
  await syncAll(right, ahead);

  expect([namesOn(ahead), namesOn(right)]).toEqual([['Later'], ['Later']]);
});

it('remembers how wrong its clock is when it starts offline', async () => {
  const now = Date.now();
  const {addPhone, restart} = await startTeam({now: () => now});
  const behind = await addPhone({now: () => now - YEAR_MS});
  goOffline(behind);
  const reopened = await restart(behind);

  await enterCustomer(reopened);

  expect(Date.parse(reopened.shown.customers[0].updatedAt)).toBe(now);
});

it('settles two edits with one stamp for the first to reach the server', async () => {
  let now = Date.now();
  const {addPhone} = await startTeam({now: () => now});
  const [first, second] = [
    await addPhone({now: () => now}),
    await addPhone({now: () => now}),
  ];
  const id = await enterCustomer(first);
  await syncAll(first, second);
  goOffline(first, second);
  now += 500;

  await rename(first, id, 'First');
  await rename(second, id, 'Second');
  await syncAll(first, second);

  expect([namesOn(first), namesOn(second)]).toEqual([['First'], ['First']]);
});

it('keeps an edit made after the clock was put back', async () => {
  let shift = 0;
  const {addPhone, restart} = await startTeam();
  const phone = await addPhone({now: () => Date.now() + shift});
  const id = await enterCustomer(phone);
  await phone.sync();
  goOffline(phone);
  const reopened = await restart(phone);
  shift = -YEAR_MS;

  await rename(reopened, id, 'Renamed');
  await syncAll(reopened);

  expect(namesOn(await addPhone())).toEqual(['Renamed']);
});
