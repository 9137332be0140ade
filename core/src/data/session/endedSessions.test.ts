import {
  balanceOn,
  enterCustomer,
  enterJob,
  enterPayment,
  goOffline,
  syncAll,
} from '@ustapad/dev/client/testEntries';
import {aJpegUri} from '@ustapad/dev/client/testPhoto';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {expect, it} from 'vitest';

const sessionOf = phone => phone.client.session.getState();
const storedOn = phone => [...phone.device.disk.entries].join();
const photosOn = phone =>
  [...phone.device.disk.photos.values()].flatMap(files => [...files.keys()]);

async function enterPhoto(phone, customerId) {
  const key = await phone.account.photos.attach(await aJpegUri());
  await enterJob(phone, {customerId, amount: 500_00, photoKeys: [key]});
  return key;
}

/** Both phones hold Cem's job, and the van, now offline, also holds its photo. */
async function officeAndVan() {
  const {addPhone, restart} = await startTeam();
  const [office, van] = [await addPhone(), await addPhone()];
  const customerId = await enterCustomer(van, {name: 'Cem Kaya'});
  await enterPhoto(van, customerId);
  await van.account.photos.uploadAll();
  await syncAll(van, office);
  goOffline(van);
  return {office, van, customerId, restart};
}

async function hearsThatItEnded(phone) {
  phone.device.setOnline(true);
  await expect.poll(() => sessionOf(phone).status).toBe('signedOut');
}

async function removeVan({office, van}) {
  const {devices} = await office.account.api.devices();
  await office.account.api.signOutDevice(
    devices.find(device => !device.isCurrent).id,
  );
  await hearsThatItEnded(van);
}

async function deleteAccount({office, van}) {
  await office.client.deleteAccount({password: office.login.password});
  await hearsThatItEnded(van);
}

it('erases the book when the account was deleted on another phone', async () => {
  const {office, van} = await officeAndVan();
  const {id} = van.account;

  await deleteAccount({office, van});

  expect([storedOn(van).includes(id), photosOn(van)]).toEqual([false, []]);
});

it('still says that the account was deleted after a restart', async () => {
  const {office, van, restart} = await officeAndVan();

  await deleteAccount({office, van});

  expect(sessionOf(await restart(van)).reason).toBe('account_deleted');
});

it('erases the deleting phone when the reply is lost', async () => {
  const {addPhone} = await startTeam();
  const phone = await addPhone({
    async fetch(url, init) {
      const response = await fetch(url, init);
      if (init.method === 'DELETE')
        throw new TypeError('Network request failed');
      return response;
    },
  });
  await enterCustomer(phone, {name: 'Cem Kaya'});

  await expect(
    phone.client.deleteAccount({password: phone.login.password}),
  ).rejects.toThrow('offline');

  await expect.poll(() => storedOn(phone)).not.toContain('Cem Kaya');
});

it('erases the book from a removed device', async () => {
  const {office, van} = await officeAndVan();

  await removeVan({office, van});

  expect(storedOn(van)).not.toContain('Cem Kaya');
});

it('keeps only the unsent photos on a removed device', async () => {
  const {office, van, customerId} = await officeAndVan();
  const unsent = await enterPhoto(van, customerId);

  await removeVan({office, van});

  expect(photosOn(van)).toEqual([unsent]);
});

it("joins a removed device's unsent payment to the book at its next sign-in", async () => {
  const {office, van, customerId} = await officeAndVan();
  await enterPayment(van, {customerId, amount: 200_00});
  await removeVan({office, van});

  await van.client.signIn(van.login);
  await syncAll(van, office);

  expect([van, office].map(phone => balanceOn(phone, customerId))).toEqual([
    300_00, 300_00,
  ]);
});

it('keeps the book when the password was changed', async () => {
  const {office, van} = await officeAndVan();

  await office.account.api.changePassword({
    currentPassword: office.login.password,
    newPassword: 'another long password',
  });
  await hearsThatItEnded(van);

  expect(storedOn(van)).toContain('Cem Kaya');
});
