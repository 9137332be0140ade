import {
  balanceOn,
  enterCustomer,
  enterJob,
  goOffline,
  syncAll,
} from '@ustapad/dev/client/testEntries';
import {aJpegUri} from '@ustapad/dev/client/testPhoto';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {expect, it} from 'vitest';

import {deleteRecord, restoreRecord} from '../actions/deletion/deletion';

async function enterJobWithPhoto(phone, uri) {
  const customerId = await enterCustomer(phone);
  const key = await phone.account.photos.attach(uri);
  await enterJob(phone, {customerId, amount: 50_000, photoKeys: [key]});
  return {customerId, key};
}

it('brings a photo attached offline to another phone, after a restart and a lost reply', async () => {
  let uploads = 0;
  const {addPhone, restart} = await startTeam();
  const office = await addPhone();
  const van = await addPhone({
    async fetch(url, init) {
      const response = await fetch(url, init);
      if (url.endsWith('/media') && ++uploads === 1)
        throw new TypeError('Network request failed');
      return response;
    },
  });
  goOffline(van);
  const {key} = await enterJobWithPhoto(van, await aJpegUri());

  const reopened = await restart(van);
  reopened.device.setOnline(true);
  await expect
    .poll(() => reopened.account.db.photoQueue.hasWaiting)
    .toBe(false);

  expect(await office.account.photos.uri(key)).toMatch(/^data:image\/jpeg/);
});

it('syncs the job while its photo cannot be uploaded', async () => {
  const {addPhone, server} = await startTeam();
  const [van, office] = [await addPhone(), await addPhone()];
  server.setConditions({offline: true, only: 'POST /media'});

  const {customerId} = await enterJobWithPhoto(van, await aJpegUri());

  await expect.poll(() => balanceOn(office, customerId)).toBe(50_000);
});

it('keeps a downloaded photo for use offline', async () => {
  const {addPhone} = await startTeam();
  const [van, office] = [await addPhone(), await addPhone()];
  const {key} = await enterJobWithPhoto(van, await aJpegUri());
  await expect.poll(() => office.account.photos.uri(key)).toBeTruthy();

  goOffline(office);

  expect(await office.account.photos.uri(key)).toMatch(/^data:image\/jpeg/);
});

it('sets aside a photo that the server refuses, with the reason', async () => {
  const phone = await (await startTeam()).addPhone();

  const {key} = await enterJobWithPhoto(phone, 'data:text/plain,not a photo');

  const {refused} = phone.account.db.photoQueue.state.getState();
  await expect.poll(() => refused.get(key)?.refusal).toBe('not_an_image');
});

it('sends an evicted photo again when another phone brings its job back', async () => {
  const {addPhone, store} = await startTeam();
  const [van, office] = [await addPhone(), await addPhone()];
  const {customerId, key} = await enterJobWithPhoto(van, await aJpegUri());
  const onServer = () => store.photos.find(van.account.id, key);
  await expect.poll(onServer).toBeDefined();
  await deleteRecord(van.account.db, 'customers', customerId);
  await syncAll(van, office);
  await store.photos.withLock(van.account.id, album => album.remove([key]));

  await restoreRecord(office.account.db, 'customers', customerId);

  await expect.poll(onServer).toBeDefined();
});

it('sends an evicted photo again when its job went and came back while this phone was offline', async () => {
  const {addPhone, store} = await startTeam();
  const [van, office] = [await addPhone(), await addPhone()];
  const {customerId, key} = await enterJobWithPhoto(van, await aJpegUri());
  const onServer = () => store.photos.find(van.account.id, key);
  await expect.poll(onServer).toBeDefined();
  await syncAll(van, office);
  goOffline(van);
  await deleteRecord(office.account.db, 'customers', customerId);
  await store.photos.withLock(van.account.id, album => album.remove([key]));
  await restoreRecord(office.account.db, 'customers', customerId);

  await syncAll(office, van);

  await expect.poll(onServer).toBeDefined();
});
