import {setTimeout} from 'node:timers/promises';

import {beforeEach, describe, expect, it} from 'vitest';

import {
  enterCustomer,
  enterPayment,
  goOffline,
  rename,
  syncAll,
} from '../client/testEntries';
import {hasPostgres} from '../server/testDatabase';
import {dumpOf, restoredFrom} from './databaseFaults';
import {Deployment} from './Deployment';
import {enterJobWithPhoto, takeReceiptNo, untilAllIsSent} from './phoneSteps';

describe.skipIf(!hasPostgres)('after a pg_dump is restored', () => {
  let site, phone, customerId, paymentId, dump;
  beforeEach(async () => {
    site = await Deployment.start();
    phone = await site.addPhone();
    customerId = await enterCustomer(phone, {}, 50_000);
    paymentId = await enterPayment(phone, {customerId, amount: 10_000});
    await syncAll(phone);
    dump = dumpOf(site.database);
  });

  async function restore() {
    await site.stopServer();
    site.database = await restoredFrom(dump);
    await site.startServer();
  }

  async function doADaysWork(van) {
    await enterJobWithPhoto(van, customerId);
    await takeReceiptNo(van, paymentId);
    await takeReceiptNo(van, await enterPayment(van, {customerId}));
    await rename(van, customerId, 'Renamed');
    await untilAllIsSent(van);
    await syncAll(van);
  }

  const stored = () =>
    Promise.all(
      [
        'select id, name, updated_at from customers',
        'select id, amount, photo_keys from jobs order by id',
        'select id, amount, receipt_no from payments order by id',
        'select id from activities order by id',
        'select key, jpeg from photos',
      ].map(query => site.database.query(query)),
    );

  it('a phone puts back its newer records, photos and receipt numbers unasked', async () => {
    await doADaysWork(phone);
    const beforeTheLoss = await stored();

    await restore();

    await expect.poll(stored, {interval: 250}).toEqual(beforeTheLoss);
  });

  it('a phone that the dump does not know puts them back once it signs in again', async () => {
    goOffline(phone);
    const newer = await site.addPhone();
    await doADaysWork(newer);
    const beforeTheLoss = await stored();
    await restore();
    await expect
      .poll(() => newer.client.session.getState().status)
      .toBe('signedOut');

    await newer.client.signIn(newer.login);

    await expect.poll(stored, {interval: 250}).toEqual(beforeTheLoss);
  });

  it('a receipt number that only an absent phone knows of is not given again', async () => {
    expect(await takeReceiptNo(phone, paymentId)).toBe(1);
    goOffline(phone);
    await restore();
    const other = await site.addPhone();

    const nextPaymentId = await enterPayment(other, {customerId});

    expect(await takeReceiptNo(other, nextPaymentId)).toBeGreaterThan(1000);
  });

  it('restoring it again a few seconds later repeats no receipt number', async () => {
    async function firstNumberAfterRestore() {
      await restore();
      const van = await site.addPhone();
      const receiptNo = await takeReceiptNo(
        van,
        await enterPayment(van, {customerId}),
      );
      goOffline(van);
      return receiptNo;
    }
    goOffline(phone);
    // As after large pushes, which put the cursor ahead of the clock.
    await site.database.query('update books set cursor = cursor + 3600000');
    dump = dumpOf(site.database);
    const first = await firstNumberAfterRestore();
    await setTimeout(1000);

    expect(await firstNumberAfterRestore()).toBeGreaterThan(first);
  });
});
