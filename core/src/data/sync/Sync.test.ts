import {
  balanceOn,
  enterCustomer,
  enterJob,
  enterPayment,
  goOffline,
  namesOn,
  syncAll,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {expect, it} from 'vitest';

import {addCustomers} from '../actions/customers/customers';

const statusOf = phone => phone.account.sync.state.getState().status;

it('shows work done offline on a second phone once back in range', async () => {
  const {addPhone} = await startTeam();
  const [van, office] = [await addPhone(), await addPhone()];
  goOffline(van);
  const customerId = await enterCustomer(van);
  await enterJob(van, {customerId, amount: 50_000});
  await enterPayment(van, {customerId, amount: 20_000});

  van.device.setOnline(true);

  await expect.poll(() => balanceOn(office, customerId)).toBe(30_000);
});

it('sends an offline edit after the app was killed', async () => {
  const {addPhone, restart} = await startTeam();
  const [van, office] = [await addPhone(), await addPhone()];
  goOffline(van);
  await enterCustomer(van, {name: 'Cem'});

  await syncAll(await restart(van), office);

  expect(namesOn(office)).toEqual(['Cem']);
});

it('keeps the queue through server errors and sends it by itself', async () => {
  const {addPhone, server} = await startTeam();
  const [van, office] = [await addPhone(), await addPhone()];
  server.setConditions({refusal: 'server_error', only: 'POST /sync'});
  await enterCustomer(van, {name: 'Cem'});
  await expect.poll(() => statusOf(van)).toBe('serverFault');

  server.setConditions({});

  await expect.poll(() => namesOn(office)).toEqual(['Cem']);
});

it('says "syncing" while an edit is on its way', async () => {
  const {addPhone, server} = await startTeam();
  const phone = await addPhone();
  server.setConditions({delayMs: 60_000});

  await enterCustomer(phone);

  expect(statusOf(phone)).toBe('syncing');
});

it('says "synced" once the server has the edit', async () => {
  const phone = await (await startTeam()).addPhone();

  await enterCustomer(phone);

  await expect.poll(() => statusOf(phone)).toBe('synced');
});

it('says "offline" when requests fail although the system reports a connection', async () => {
  const {addPhone, server} = await startTeam();
  const phone = await addPhone();

  server.setConditions({offline: true});

  await expect.poll(() => statusOf(phone)).toBe('offline');
});

it('does not redraw when its own edit comes back from the server', async () => {
  const phone = await (await startTeam()).addPhone();
  await enterCustomer(phone);
  const shownAfterSave = phone.shown;

  await syncAll(phone);

  expect(phone.shown).toBe(shownAfterSave);
});

it('catches up on returning to the app', async () => {
  const {addPhone} = await startTeam();
  const [van, office] = [await addPhone(), await addPhone()];
  van.device.setInFront(false);
  await enterCustomer(office, {name: 'Cem'});
  await office.sync();

  van.device.setInFront(true);

  await expect.poll(() => namesOn(van)).toEqual(['Cem']);
});

it('moves a book of more records than one request holds', async () => {
  const {addPhone} = await startTeam();
  const van = await addPhone();
  await addCustomers(
    van.account.db,
    Array.from({length: 2100}, (_, n) => ({name: `Customer ${n}`})),
  );
  await van.sync();

  expect(namesOn(await addPhone())).toHaveLength(2100);
});

it('moves a book of more bytes than one request holds', async () => {
  const {addPhone} = await startTeam();
  const van = await addPhone();
  goOffline(van);
  await addCustomers(
    van.account.db,
    Array(400).fill({name: 'Cem', notes: '₺'.repeat(10_000)}),
  );
  await syncAll(van);

  expect(namesOn(await addPhone())).toHaveLength(400);
});

it('finishes the first download when the screen locks during it', async () => {
  const {addPhone} = await startTeam();
  const phone = await addPhone();
  await enterCustomer(phone, {name: 'Cem'});
  await phone.sync();
  await phone.client.signOut();
  await phone.client.signIn(phone.login);

  phone.device.setInFront(false);

  await expect.poll(() => namesOn(phone)).toEqual(['Cem']);
});

it('marks the book incomplete while the first download is cut off', async () => {
  const {addPhone, server} = await startTeam();
  const phone = await addPhone();
  await phone.client.signOut();
  server.setConditions({offline: true, only: 'GET /sync'});

  await phone.client.signIn(phone.login);

  expect(phone.account.sync.state.getState().firstDownload).toBe(0);
});
