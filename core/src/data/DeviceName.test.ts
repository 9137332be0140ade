import {
  enterCustomer,
  enterPayment,
  goOffline,
  syncAll,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {beforeEach, expect, it} from 'vitest';

import {savePayment} from './actions/ledger/entries';

let team, van;
beforeEach(async () => {
  team = await startTeam();
  van = await team.addPhone({deviceName: 'iPhone'});
});

const nameIt = (phone, name) => phone.account.db.deviceName.rename(name);
const listedNames = async phone =>
  (await phone.account.api.devices()).devices.map(({name}) => name);

it('leaves on each line the name that the device had then', async () => {
  await enterCustomer(van);
  await nameIt(van, 'Van');

  await enterCustomer(van);

  expect(await van.account.db.feed.newestFirst()).toMatchObject([
    {deviceName: 'Van'},
    {deviceName: 'iPhone'},
  ]);
});

it('tells the server a name given offline, also after a restart', async () => {
  goOffline(van);
  await nameIt(van, 'Van');

  const restarted = await team.restart(van);
  await syncAll(restarted);

  await expect.poll(() => listedNames(restarted)).toEqual(['Van']);
});

it('signs in again under the name that it was given', async () => {
  await nameIt(van, 'Van');
  await expect.poll(() => listedNames(van)).toEqual(['Van']);

  await van.client.signOut();
  await van.client.signIn(van.login);

  expect(await listedNames(van)).toEqual(['Van']);
});

it('keeps who took a payment when another device corrects it', async () => {
  const office = await team.addPhone({deviceName: 'Office'});
  const id = await enterPayment(van, {customerId: await enterCustomer(van)});
  await syncAll(van, office);
  const payment = () => office.shown.records.payments.get(id);

  await savePayment(office.account.db, id, {...payment(), amount: 1});

  expect(payment()).toMatchObject({amount: 1, deviceName: 'iPhone'});
});
