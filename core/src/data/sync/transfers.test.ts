import {anActivity, aPayment} from '@ustapad/dev/builders/records';
import {enterCustomer, namesOn, syncAll} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {expect, it, vi} from 'vitest';

/** It has pushed a customer, and has not pulled since. */
async function phoneAfterPush() {
  const team = await startTeam();
  const phone = await team.addPhone();
  phone.device.setInFront(false);
  await phone.sync();
  const before = new Map(phone.device.disk.entries);
  const id = await enterCustomer(phone, {name: 'Cem'});
  await phone.account.sync.pushNow();
  return {...team, phone, before, key: `book/customers/${id}`};
}

it('does not download what it has uploaded', async () => {
  const {phone} = await phoneAfterPush();
  const pulls = vi.spyOn(phone.account.api, 'pull');

  await phone.sync();

  expect(pulls.mock.settledResults).toMatchObject([{value: {changes: []}}]);
});

it('downloads its own records after its storage is cleared under it', async () => {
  const {phone, key} = await phoneAfterPush();

  phone.device.disk.entries.clear();
  await phone.sync();

  expect(await phone.account.db.storage.read(key)).toMatchObject({name: 'Cem'});
});

it('downloads its own records after its storage is put back to an earlier copy', async () => {
  const {phone, before, restart} = await phoneAfterPush();
  phone.device.disk.entries = before;

  const restored = await restart(phone);
  await restored.sync();

  expect(namesOn(restored)).toEqual(['Cem']);
});

it('sends each record of a large import once, and its activity lines last', async () => {
  const phone = await (await startTeam()).addPhone();
  const pushes = vi.spyOn(phone.account.api, 'push');
  phone.device.setOnline(false);
  await phone.account.db.saveEach(Array(4000).fill(), edit => {
    edit.putStamped('payments', aPayment());
    edit.putStamped('activities', anActivity());
  });

  await syncAll(phone);

  const sent = pushes.mock.calls.flatMap(([{changes}]) => changes);
  expect(sent.map(change => change.collection)).toEqual([
    ...Array(4000).fill('payments'),
    ...Array(4000).fill('activities'),
  ]);
});
