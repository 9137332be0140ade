import {
  balanceOn,
  enterCustomer,
  enterJob,
  enterPayment,
  goOffline,
  namesOn,
} from '@ustapad/dev/client/testEntries';
import {aJpegUri} from '@ustapad/dev/client/testPhoto';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {expect, it} from 'vitest';

import {withReceiptNo} from '../actions/ledger/receipts';
import {updateSettings} from '../actions/settings/settings';
import {carryBook} from './carryBook';

const OTHER_LOGIN = {email: 'new@example.com', password: 'another password'};

/** Restores the dump, and waits until each phone has found its session gone. */
async function restoreBehind(phones, store, dump) {
  phones.forEach(phone => goOffline(phone));
  store.restore(dump);
  for (const phone of phones) {
    phone.device.setOnline(true);
    await expect
      .poll(() => phone.client.session.getState().status)
      .toBe('signedOut');
  }
}

/** The server goes back to a dump from before the account was registered. */
async function phoneOfALostAccount() {
  const team = await startTeam();
  const dump = team.store.dump();
  const phone = await team.addPhone();
  await updateSettings(phone.account.db, {currency: 'EUR'});
  const customerId = await enterCustomer(phone, {name: 'Cem'});
  const photoKey = await phone.account.photos.attach(await aJpegUri());
  await enterJob(phone, {customerId, amount: 500_00, photoKeys: [photoKey]});
  const paymentId = await enterPayment(phone, {customerId, amount: 200_00});
  await withReceiptNo(
    phone.account,
    phone.shown.records.payments.get(paymentId),
  );
  await phone.account.photos.uploadAll();
  await phone.sync();

  await restoreBehind([phone], team.store, dump);
  return {...team, phone, customerId, photoKey, paymentId};
}

async function registerAgain(phone) {
  await phone.client.register(phone.login);
  await phone.sync();
  await phone.account.photos.uploadAll();
}

it('carries the book into an account registered again with the same email', async () => {
  const {phone, addPhone, customerId} = await phoneOfALostAccount();

  await registerAgain(phone);

  const other = await addPhone();
  expect([balanceOn(other, customerId), other.shown.settings.currency]).toEqual(
    [300_00, 'EUR'],
  );
});

it('carries the photos', async () => {
  const {phone, addPhone, photoKey} = await phoneOfALostAccount();

  await registerAgain(phone);

  expect(await (await addPhone()).account.photos.uri(photoKey)).toContain(
    'image/jpeg',
  );
});

it('keeps the receipt numbers', async () => {
  const {phone, addPhone, paymentId} = await phoneOfALostAccount();

  await registerAgain(phone);

  expect(
    (await addPhone()).shown.records.payments.get(paymentId).receiptNo,
  ).toBe(1);
});

it('keeps the unsent payment of a second phone that signs in to the new account', async () => {
  const {store, addPhone} = await startTeam();
  const dump = store.dump();
  const office = await addPhone();
  const customerId = await enterCustomer(office, {name: 'Cem'});
  await enterJob(office, {customerId, amount: 500_00});
  await office.sync();
  const van = await addPhone();
  goOffline(van);
  await enterPayment(van, {customerId, amount: 200_00});
  await restoreBehind([office, van], store, dump);
  await registerAgain(office);

  await van.client.signIn(van.login);

  await van.sync();
  await office.sync();
  expect([balanceOn(van, customerId), balanceOn(office, customerId)]).toEqual([
    300_00, 300_00,
  ]);
});

it('carries the book to another email when asked', async () => {
  const {phone} = await phoneOfALostAccount();

  await phone.client.register(OTHER_LOGIN, {carryBook: true});

  expect(namesOn(phone)).toEqual(['Cem']);
});

it('does not carry the book to another email unasked', async () => {
  const {phone} = await phoneOfALostAccount();

  await phone.client.register(OTHER_LOGIN);

  expect(namesOn(phone)).toEqual([]);
});

it('offers the book again once the other account has signed out', async () => {
  const {phone} = await phoneOfALostAccount();
  await phone.client.register(OTHER_LOGIN);

  await phone.client.signOut();

  expect(phone.client.session.getState()).toMatchObject({
    endedFor: {email: phone.login.email},
  });
});

it('shows the carried activity in an account that was open on this device before', async () => {
  const {phone, restart} = await phoneOfALostAccount();
  const lost = phone.client.session.getState().endedFor;
  await phone.client.register(OTHER_LOGIN);
  await phone.account.db.feed.months();
  goOffline(phone);

  await carryBook(phone.device.platform, lost.id, phone.account.id);

  const lines = await (await restart(phone)).account.db.feed.newestFirst();
  expect(lines.map(line => line.summary)).toContain('Cem');
});

it('finishes carrying at the next start when it was cut off', async () => {
  const {phone, restart, customerId} = await phoneOfALostAccount();
  phone.device.storage.keys = () => Promise.reject(new Error('Killed'));
  await phone.client.register(phone.login);

  expect(balanceOn(await restart(phone), customerId)).toBe(300_00);
});

it('erases the waiting book when asked', async () => {
  const {phone} = await phoneOfALostAccount();

  await phone.client.eraseWaitingBook();

  expect([...phone.device.disk.entries.keys()]).toEqual([]);
});
