import {
  enterCustomer,
  namesOn,
  rename,
  syncAll,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {expect, it} from 'vitest';

import {saveLabel} from '../actions/customers/labels';
import {listUnsent} from './unsent';

function unsentOn({shown, account: {db}}) {
  return listUnsent(
    shown,
    db.recordQueue.state.getState(),
    db.photoQueue.state.getState(),
  );
}

/** The account has room for its settings and one tag. */
async function phoneWithFullAccount() {
  const team = await startTeam({limits: {accountRecords: 2}});
  const phone = await team.addPhone();
  const tagId = crypto.randomUUID();
  await saveLabel(phone.account.db, 'tags', tagId, {name: 'Old'});
  await phone.sync();
  return {...team, phone, tagId};
}

it('uploads an edit that was made while its record was being pushed', async () => {
  let duringPush = null;
  const {addPhone} = await startTeam();
  const phone = await addPhone({
    async fetch(url, init) {
      if (String(init.body).includes('"Sent"')) await duringPush();
      return fetch(url, init);
    },
  });
  const id = await enterCustomer(phone);
  duringPush = () => rename(phone, id, 'Edited meanwhile');

  await rename(phone, id, 'Sent');
  await phone.sync();

  expect(namesOn(await addPhone())).toEqual(['Edited meanwhile']);
});

it('counts an edit and its activity line as one waiting change', async () => {
  const phone = await (await startTeam()).addPhone();
  phone.device.setOnline(false);

  await enterCustomer(phone);

  expect(unsentOn(phone).total).toBe(1);
});

it('keeps a refused record with its reason, also after a restart', async () => {
  const {phone, restart} = await phoneWithFullAccount();
  await enterCustomer(phone, {name: 'Cem'});
  await phone.sync();

  const {refused} = unsentOn(await restart(phone));

  expect(refused).toMatchObject([
    {change: {record: {name: 'Cem'}}, reason: 'record_limit'},
  ]);
});

it('goes on sending other edits after a refusal', async () => {
  const {phone, addPhone, tagId} = await phoneWithFullAccount();
  await enterCustomer(phone);

  await saveLabel(phone.account.db, 'tags', tagId, {name: 'New'});
  await phone.sync();

  expect((await addPhone()).shown.tags).toMatchObject([{name: 'New'}]);
});

it('sends an entry ahead of a later import, also after a restart', async () => {
  const pushes = [];
  const {addPhone, restart} = await startTeam();
  const phone = await addPhone({
    fetch(url, init) {
      if (init.method === 'POST' && url.endsWith('/sync'))
        pushes.push(String(init.body));
      return fetch(url, init);
    },
  });
  await phone.sync();
  phone.device.setOnline(false);
  pushes.length = 0;
  await enterCustomer(phone, {name: 'Typed by hand'});
  await phone.account.db.saveEach([...Array(300).keys()], (edit, n) =>
    edit.create('tags', {name: `Imported ${n}`}),
  );

  await syncAll(await restart(phone));

  expect(pushes[0]).toContain('Typed by hand');
});
