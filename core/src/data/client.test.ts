import {
  enterCustomer,
  goOffline,
  namesOn,
  syncAll,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {expect, it} from 'vitest';

const HOUR_MS = 60 * 60 * 1000;
const statusOf = phone => phone.client.session.getState().status;
const storedOn = phone => [...phone.device.disk.entries.keys()];
const devicesOf = async phone => (await phone.account.api.devices()).devices;

async function phoneSignedOutByAnother() {
  const {addPhone} = await startTeam();
  const [office, van] = [await addPhone(), await addPhone()];
  goOffline(van);
  await enterCustomer(van, {name: 'Unsent'});
  const {devices} = await office.account.api.devices();
  await office.account.api.signOutDevice(
    devices.find(device => !device.isCurrent).id,
  );
  van.device.setOnline(true);
  await expect.poll(() => statusOf(van)).toBe('signedOut');
  return {office, van};
}

it('opens an existing session with no network', async () => {
  const {addPhone, restart} = await startTeam();
  const phone = await addPhone();
  await enterCustomer(phone, {name: 'Cem'});
  goOffline(phone);

  expect(namesOn(await restart(phone))).toEqual(['Cem']);
});

it('renews an expired access token once for calls made together', async () => {
  let shift = 0;
  let refreshes = 0;
  const {addPhone} = await startTeam({now: () => Date.now() + shift});
  const {account} = await addPhone({
    fetch(url, init) {
      if (url.endsWith('/auth/refresh')) refreshes += 1;
      return fetch(url, init);
    },
  });
  shift = HOUR_MS;

  await Promise.all([account.api.details(), account.api.devices()]);

  expect(refreshes).toBe(1);
});

it('repeats a refresh whose reply was lost', async () => {
  let shift = 0;
  let refreshes = 0;
  const {addPhone} = await startTeam({now: () => Date.now() + shift});
  const phone = await addPhone({
    async fetch(url, init) {
      const response = await fetch(url, init);
      if (url.endsWith('/auth/refresh') && ++refreshes === 1)
        throw new TypeError('Network request failed');
      return response;
    },
  });

  shift = HOUR_MS;

  await expect
    .poll(() => phone.account.api.details())
    .toMatchObject({email: phone.login.email});
});

it('keeps unsent work for the next sign-in when the session is ended', async () => {
  const {office, van} = await phoneSignedOutByAnother();

  await van.client.signIn(van.login);
  await syncAll(van, office);

  expect(namesOn(office)).toEqual(['Unsent']);
});

it('does not show a waiting book to another account', async () => {
  const {van} = await phoneSignedOutByAnother();

  await van.client.register({
    email: 'other@example.com',
    password: 'another password',
  });
  await van.sync();

  expect(namesOn(van)).toEqual([]);
});

it('stays signed in while the keychain cannot be read', async () => {
  const phone = await (await startTeam()).addPhone();
  await phone.client.stop();
  phone.device.platform.vault.read = () => Promise.reject(new Error('Locked'));

  await phone.client.start();
  await expect(phone.sync()).rejects.toThrow('Locked');

  expect(statusOf(phone)).toBe('signedIn');
});

it('leaves nothing of the book on the phone after signing out offline', async () => {
  const phone = await (await startTeam()).addPhone();
  goOffline(phone);
  await enterCustomer(phone);
  await phone.account.photos.attach('data:image/jpeg,');
  const photos = phone.device.disk.photos.get(phone.account.id);

  await phone.client.signOut();

  expect([storedOn(phone), photos.size]).toEqual([[], 0]);
});

it('ends the session of an offline sign-out at the next signal, also after a restart', async () => {
  const {addPhone, restart} = await startTeam();
  const [office, van] = [await addPhone(), await addPhone()];
  goOffline(van);
  await van.client.signOut();

  (await restart(van)).device.setOnline(true);

  await expect.poll(() => devicesOf(office)).toHaveLength(1);
});

it('drops the tokens of an offline sign-out once the server has been told', async () => {
  const phone = await (await startTeam()).addPhone();
  goOffline(phone);
  await phone.client.signOut();

  phone.device.setOnline(true);

  await expect.poll(() => phone.device.disk.tokens).toBeNull();
});

it('ends only the old session when a sign-in follows an offline sign-out', async () => {
  const phone = await (await startTeam()).addPhone();
  goOffline(phone);
  await phone.client.signOut();

  phone.device.setOnline(true);
  await phone.client.signIn(phone.login);

  expect(await devicesOf(phone)).toMatchObject([{isCurrent: true}]);
});

it('finishes erasing at the next start when signing out was cut off', async () => {
  const {addPhone, restart} = await startTeam();
  const phone = await addPhone();
  await enterCustomer(phone);
  phone.device.storage.removeMany = () => Promise.reject(new Error('Killed'));
  await phone.client.signOut();

  expect(storedOn(await restart(phone))).toEqual([]);
});

it('clears tokens that outlived an uninstall', async () => {
  const {addPhone, restart} = await startTeam();
  const phone = await addPhone();
  phone.device.disk.entries.clear();

  const reinstalled = await restart(phone);

  await expect.poll(() => reinstalled.device.disk.tokens).toBeNull();
});

it('clears the phone when the account is deleted', async () => {
  const phone = await (await startTeam()).addPhone();
  await enterCustomer(phone);
  await phone.sync();

  await phone.client.deleteAccount({password: phone.login.password});

  expect(storedOn(phone)).toEqual([]);
});

it('clears the phone even if it learns that its session ended before the deletion is confirmed', async () => {
  const phone = await (
    await startTeam()
  ).addPhone({
    async fetch(url, init) {
      const response = await fetch(url, init);
      if (init.method === 'DELETE')
        await expect.poll(() => statusOf(phone)).toBe('signedOut');
      return response;
    },
  });

  await phone.client.deleteAccount({password: phone.login.password});

  expect(storedOn(phone)).toEqual([]);
});
