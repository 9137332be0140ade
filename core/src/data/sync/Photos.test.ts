import {
  balanceOn,
  enterCustomer,
  enterJob,
  goOffline,
} from '@ustapad/dev/client/testEntries';
import {aJpegUri} from '@ustapad/dev/client/testPhoto';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {expect, it} from 'vitest';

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
