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

const statusOf = phone => phone.account.sync.state.getState().status;

async function enterPhoto(phone, uri) {
  const key = await phone.account.photos.attach(uri);
  const customerId = await enterCustomer(phone);
  await enterJob(phone, {customerId, photoKeys: [key]});
}

async function phoneWhosePhotosGet(answer) {
  const {addPhone} = await startTeam();
  return addPhone({
    fetch: async (url, init) =>
      url.includes('/media') ? answer() : fetch(url, init),
  });
}

it('says "syncing" while only a photo is waiting', async () => {
  const phone = await phoneWhosePhotosGet(() => new Promise(() => undefined));

  await enterPhoto(phone, await aJpegUri());
  await syncAll(phone);

  expect(statusOf(phone)).toBe('syncing');
});

it('does not say "synced" after a refusal', async () => {
  const phone = await (await startTeam()).addPhone();

  await enterPhoto(phone, 'data:text/plain,not a photo');

  await expect.poll(() => statusOf(phone)).toBe('refused');
});

it('names full storage', async () => {
  const {addPhone} = await startTeam();
  const [van, office] = [await addPhone(), await addPhone()];
  van.device.storage.isFull = true;

  await enterCustomer(office);

  await expect.poll(() => statusOf(van)).toBe('storageFull');
});

it("takes a proxy's error page for a fault of the server", async () => {
  const phone = await phoneWhosePhotosGet(
    () => new Response('<h1>Bad Gateway</h1>', {status: 502}),
  );

  await enterPhoto(phone, await aJpegUri());

  await expect.poll(() => statusOf(phone)).toBe('serverFault');
});

it('names a fault of its own', async () => {
  const phone = await (await startTeam()).addPhone();
  phone.device.platform.gzipBody = () => Promise.reject(new TypeError());

  await enterCustomer(phone, {notes: 'long '.repeat(1900)});

  await expect.poll(() => statusOf(phone)).toBe('appFault');
});

it('keeps a photo queued when something else answers its upload with 204', async () => {
  const phone = await phoneWhosePhotosGet(
    () => new Response(null, {status: 204}),
  );

  await enterPhoto(phone, await aJpegUri());
  await expect.poll(() => statusOf(phone)).toBe('offline');

  expect(phone.account.db.photoQueue.hasWaiting).toBe(true);
});

it('asks for a sign-in and keeps the book when the tokens are lost', async () => {
  const {addPhone, restart} = await startTeam();
  const before = await addPhone();
  goOffline(before);
  await enterCustomer(before, {name: 'Unsent'});
  before.device.disk.tokens = null;
  const phone = await restart(before);

  phone.device.setOnline(true);
  await expect
    .poll(() => phone.client.session.getState().status)
    .toBe('signedOut');
  await phone.client.signIn(phone.login);

  expect(namesOn(phone)).toEqual(['Unsent']);
});
