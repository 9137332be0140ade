import {createStallingFetch} from '@ustapad/dev/client/stallingFetch';
import {
  enterCustomer,
  enterJob,
  goOffline,
  namesOn,
  syncAll,
} from '@ustapad/dev/client/testEntries';
import {aJpegUri} from '@ustapad/dev/client/testPhoto';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {expect, it} from 'vitest';

it('says "syncing" while further pages of another phone\'s work are on their way', async () => {
  const connection = createStallingFetch();
  const {addPhone} = await startTeam({
    limits: {page: {records: 1, bytes: Infinity}},
  });
  const office = await addPhone();
  const van = await addPhone({fetch: connection.fetch});
  connection.pattern = /wait=0/;

  await enterCustomer(office);
  await expect.poll(() => connection.stalled).toBe(1);

  expect(van.account.sync.state.getState().status).toBe('syncing');
});

it('catches up on a new network while a sync asked for on the old one hangs', async () => {
  const connection = createStallingFetch();
  const {addPhone} = await startTeam();
  const office = await addPhone();
  const van = await addPhone({fetch: connection.fetch});
  connection.pattern = /wait=0/;
  void van.sync().catch(() => undefined);
  await expect.poll(() => connection.stalled).toBe(1);
  goOffline(van);
  await enterCustomer(office, {name: 'Cem'});

  connection.pattern = null;
  van.device.setOnline(true);

  await expect.poll(() => namesOn(van)).toEqual(['Cem']);
});

it('sends a restored server a photo that was uploaded before the first sync', async () => {
  const connection = createStallingFetch();
  const {addPhone, store} = await startTeam();
  const office = await addPhone();
  const van = await addPhone({fetch: connection.fetch});
  await van.client.signOut();
  connection.pattern = /\/sync/;
  await van.client.signIn(van.login);
  const dump = store.dump();
  const key = await van.account.photos.attach(await aJpegUri());
  await enterJob(van, {customerId: await enterCustomer(van), photoKeys: [key]});
  await expect.poll(() => van.account.db.photoQueue.hasWaiting).toBe(false);
  goOffline(van);

  store.restore(dump);
  connection.pattern = null;
  await syncAll(van);

  await expect
    .poll(() => office.account.photos.uri(key))
    .toMatch(/^data:image\/jpeg/);
});
