import {aReminder} from '@ustapad/dev/builders/aReminder';
import {
  enterCustomer,
  enterJob,
  goOffline,
  syncAll,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {describe, expect, it} from 'vitest';

import {noteMessageOpened} from '../actions/messages/noteMessageOpened';

const summariesOn = async phone =>
  (await phone.account.db.feed.newestFirst()).map(line => line.summary);

it('reads the stored lines newest first after a restart', async () => {
  const {addPhone, restart} = await startTeam();
  const phone = await addPhone();
  goOffline(phone);
  const customerId = await enterCustomer(phone, {name: 'Cem'});
  await noteMessageOpened(
    phone.account.db,
    customerId,
    aReminder(),
    'whatsapp',
  );
  await enterJob(phone, {customerId, description: 'Tap'});

  expect(await summariesOn(await restart(phone))).toEqual([
    'Tap',
    'Gentle reminder',
    'Cem',
  ]);
});

it('sorts in a line that arrives late', async () => {
  let now = Date.now();
  const {addPhone} = await startTeam({now: () => now});
  const [van, office] = [
    await addPhone({now: () => now}),
    await addPhone({now: () => now}),
  ];
  goOffline(van);
  await enterCustomer(van, {name: 'First'});
  now += 100;
  await enterCustomer(office, {name: 'Second'});
  await summariesOn(office);

  await syncAll(van, office);

  expect(await summariesOn(office)).toEqual(['Second', 'First']);
});

it('knows when a customer was last reminded without the feed being opened', async () => {
  const {addPhone, restart} = await startTeam();
  const van = await addPhone();
  const customerId = await enterCustomer(van);
  await noteMessageOpened(
    van.account.db,
    customerId,
    aReminder('Overdue'),
    'whatsapp',
  );
  await van.sync();
  const lines = await van.account.db.feed.newestFirst();

  const office = await restart(await addPhone());

  expect(office.shown.ledgers.get(customerId).lastRemindedAt).toBe(
    lines.find(line => line.summary === 'Overdue').at,
  );
});

/** One customer was added in each of January, February and March. */
async function withThreeMonths() {
  let now = Date.parse('2027-01-15T12:00:00Z');
  const {addPhone, restart} = await startTeam({now: () => now});
  const phone = await addPhone({now: () => now});
  goOffline(phone);
  for (const name of ['January', 'February', 'March']) {
    await enterCustomer(phone, {name});
    now += 30 * 24 * 60 * 60 * 1000;
  }
  return restart(phone);
}

it('gives the lines of a period', async () => {
  const {feed} = (await withThreeMonths()).account.db;
  const period = {from: '2027-02-01', to: '2027-02-28'};

  expect(await feed.newestFirst({kind: null, period})).toMatchObject([
    {summary: 'February'},
  ]);
});

it('reads no older month than a first page needs', async () => {
  const phone = await withThreeMonths();
  const {entries} = phone.device.disk;
  for (const [key, json] of entries) {
    if (key.includes('/feed/') && json.includes('January'))
      entries.set(key, 'unreadable');
  }

  const page = await phone.account.db.feed.newestFirst(
    {kind: null, period: null},
    2,
  );

  expect(page.map(line => line.summary)).toEqual(['March', 'February']);
});

it('keeps every line of a month that fills several pages of the index', async () => {
  const {addPhone, restart} = await startTeam();
  const phone = await addPhone();
  goOffline(phone);
  const customerId = await enterCustomer(phone);

  await phone.account.db.saveEach(Array.from({length: 600}), edit =>
    edit.log('customer_edited', {customerId, refId: customerId}),
  );

  expect(await summariesOn(await restart(phone))).toHaveLength(601);
});

describe.each(['feedCounts', 'feedIds'])('with damaged %s', part => {
  async function withDamagedIndex() {
    const {addPhone, restart} = await startTeam();
    const phone = await addPhone();
    goOffline(phone);
    await enterCustomer(phone, {name: 'Cem'});
    const {entries} = phone.device.disk;
    for (const key of entries.keys())
      if (key.includes(part)) entries.set(key, '["broken');
    return restart(phone);
  }

  it('still reads every line', async () => {
    expect(await summariesOn(await withDamagedIndex())).toEqual(['Cem']);
  });

  it('still saves', async () => {
    const phone = await withDamagedIndex();

    await enterCustomer(phone, {name: 'Oya'});

    expect((await summariesOn(phone)).sort()).toEqual(['Cem', 'Oya']);
  });
});
