import {
  enterCustomer,
  enterJob,
  enterPayment,
  goOffline,
  namesOn,
  syncAll,
} from '@ustapad/dev/client/testEntries';
import {aJpegUri} from '@ustapad/dev/client/testPhoto';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {expect, it} from 'vitest';

import {withReceiptNo} from '../actions/ledger/receipts';

const paymentOn = (phone, id) => phone.shown.records.payments.get(id);

it('puts back the work done since the dump', async () => {
  const {addPhone, store} = await startTeam();
  const phone = await addPhone();
  const dump = store.dump();
  await enterCustomer(phone, {name: 'Since the dump'});
  await syncAll(phone);

  store.restore(dump);
  await syncAll(phone);

  expect(namesOn(await addPhone())).toEqual(['Since the dump']);
});

it('reads a restored server from the start, even if its clock is behind', async () => {
  let serverAheadMs = 0;
  const {addPhone, store} = await startTeam({
    now: () => Date.now() + serverAheadMs,
  });
  const [van, office] = [await addPhone(), await addPhone()];
  const dump = store.dump();
  serverAheadMs = 60_000;
  await enterCustomer(van);
  await syncAll(van);
  goOffline(van);

  serverAheadMs = -60_000;
  store.restore(dump);
  await enterCustomer(office, {name: 'After the restore'});
  await syncAll(office, van);

  expect(namesOn(van)).toContain('After the restore');
});

/** The dump has the payment, but not its receipt number. */
async function numberReceiptAfterDump(phone, store) {
  const customerId = await enterCustomer(phone);
  const paymentId = await enterPayment(phone, {customerId});
  await phone.sync();
  const dump = store.dump();
  await withReceiptNo(phone.account, paymentOn(phone, paymentId));
  await syncAll(phone);
  return {dump, paymentId};
}

/** Calls `onReread` when the phone next pulls from the start, and loses the push after that. */
function createInterruptedConnection() {
  let losesNextPush = false;
  const connection = {
    onReread: null,
    async fetch(url, init) {
      if (connection.onReread && url.includes('since=0')) {
        connection.onReread();
        connection.onReread = null;
        losesNextPush = true;
      } else if (losesNextPush && init.method === 'POST') {
        losesNextPush = false;
        throw new TypeError('Network request failed');
      }
      return fetch(url, init);
    },
  };
  return connection;
}

it('puts back a receipt number given since the dump', async () => {
  const {addPhone, store} = await startTeam();
  const phone = await addPhone();
  const {dump, paymentId} = await numberReceiptAfterDump(phone, store);

  store.restore(dump);
  await syncAll(phone);

  expect(paymentOn(await addPhone(), paymentId).receiptNo).toBe(1);
});

it('keeps a receipt number when the dump is restored again as the phone starts to reread', async () => {
  const connection = createInterruptedConnection();
  const {addPhone, store} = await startTeam();
  const phone = await addPhone({fetch: connection.fetch});
  // In the background, the phone pulls only when the test says so.
  phone.device.setInFront(false);
  const {dump, paymentId} = await numberReceiptAfterDump(phone, store);

  store.restore(dump);
  connection.onReread = () => store.restore(dump);
  await syncAll(phone);

  expect(paymentOn(phone, paymentId).receiptNo).toBe(1);
});

it('puts back newer work after a fresh sign-in, when the dump lacks the session', async () => {
  const {addPhone, store} = await startTeam();
  const older = await addPhone();
  goOffline(older);
  const dump = store.dump();
  const newer = await addPhone();
  await enterCustomer(newer, {name: 'Since the dump'});
  await syncAll(newer);
  store.restore(dump);
  await expect
    .poll(() => newer.client.session.getState().status)
    .toBe('signedOut');

  await newer.client.signIn(newer.login);
  await syncAll(newer, older);

  expect(namesOn(older)).toEqual(['Since the dump']);
});

it('sends its photos again', async () => {
  const {addPhone, store} = await startTeam();
  const phone = await addPhone();
  const dump = store.dump();
  const key = await phone.account.photos.attach(await aJpegUri());
  await enterJob(phone, {
    customerId: await enterCustomer(phone),
    photoKeys: [key],
  });
  await expect.poll(() => phone.account.db.photoQueue.hasWaiting).toBe(false);

  store.restore(dump);
  const other = await addPhone();

  await expect
    .poll(() => other.account.photos.uri(key))
    .toMatch(/^data:image\/jpeg/);
});
