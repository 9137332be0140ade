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
  let lagMs = 0;
  const {addPhone, store} = await startTeam({now: () => Date.now() - lagMs});
  const [van, office] = [await addPhone(), await addPhone()];
  const dump = store.dump();
  lagMs = -60_000;
  await enterCustomer(van);
  await syncAll(van);
  goOffline(van);

  lagMs = 60_000;
  store.restore(dump);
  await enterCustomer(office, {name: 'After the restore'});
  await syncAll(office, van);

  expect(namesOn(van)).toContain('After the restore');
});

it('puts back a receipt number given since the dump', async () => {
  const {addPhone, store} = await startTeam();
  const phone = await addPhone();
  const id = await enterPayment(phone, {
    customerId: await enterCustomer(phone),
  });
  await phone.sync();
  const dump = store.dump();
  await withReceiptNo(phone.account, phone.shown.records.payments.get(id));
  await syncAll(phone);

  store.restore(dump);
  await syncAll(phone);

  expect((await addPhone()).shown.records.payments.get(id).receiptNo).toBe(1);
});

it('keeps a receipt number when the dump is restored again as the phone starts to reread', async () => {
  let restoresLeft = 0;
  let pushesToLose = 0;
  const {addPhone, store} = await startTeam();
  const phone = await addPhone({
    async fetch(url, init) {
      if (url.includes('since=0') && restoresLeft-- > 0) {
        store.restore(dump);
        pushesToLose = 1;
      }
      if (init.method === 'POST' && pushesToLose-- > 0)
        throw new TypeError('Network request failed');
      return fetch(url, init);
    },
  });
  const id = await enterPayment(phone, {
    customerId: await enterCustomer(phone),
  });
  await phone.sync();
  const dump = store.dump();
  await withReceiptNo(phone.account, phone.shown.records.payments.get(id));
  phone.device.setInFront(false);
  await syncAll(phone);

  restoresLeft = 1;
  store.restore(dump);
  await syncAll(phone);

  expect(phone.shown.records.payments.get(id).receiptNo).toBe(1);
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
