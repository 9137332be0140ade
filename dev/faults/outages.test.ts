import {setTimeout as sleep} from 'node:timers/promises';

import {beforeEach, describe, expect, it} from 'vitest';

import {
  balanceOn,
  enterCustomer,
  enterPayment,
  syncAll,
} from '../client/testEntries';
import {hasPostgres} from '../server/testDatabase';
import {cutConnections, whilePaymentIsPushed} from './databaseFaults';
import {Deployment} from './Deployment';

describe.skipIf(!hasPostgres)('a payment', () => {
  let site, van, office, customerId;
  beforeEach(async () => {
    site = await Deployment.start();
    [van, office] = [await site.addPhone(), await site.addPhone()];
    customerId = await enterCustomer(van, {}, 50_000);
    await syncAll(van, office);
  });

  const pay = () => enterPayment(van, {customerId, amount: 100});
  const payThrough = fault =>
    whilePaymentIsPushed(site.database, {send: pay, fault});
  const balanceAtOffice = () => balanceOn(office, customerId);

  it('arrives after the server is killed half-way through its push', async () => {
    await payThrough(() => site.stopServer('SIGKILL'));

    await site.startServer();

    await expect.poll(balanceAtOffice).toBe(49_900);
  });

  it('is neither lost nor doubled when the server is killed among many pushes', async () => {
    let balance = 50_000;
    let isBack = false;
    async function payUntilBack() {
      while (!isBack) {
        await pay();
        balance -= 100;
        await sleep(5);
      }
    }
    const paying = payUntilBack();
    await expect.poll(balanceAtOffice).toBeLessThan(49_000);

    await site.stopServer('SIGKILL');
    await site.startServer();
    isBack = true;
    await paying;

    await expect.poll(balanceAtOffice).toBe(balance);
  });

  it('arrives after the database connections are cut half-way through its push', async () => {
    await payThrough(() => cutConnections(site.database));

    await expect.poll(balanceAtOffice).toBe(49_900);
  });

  it('is committed by a server that gets SIGTERM half-way through its push', async () => {
    let exitCode;

    await payThrough(async () => {
      exitCode = site.stopServer('SIGTERM');
      // The office finds out when its waiting pull is ended.
      await expect
        .poll(() => office.account.sync.state.getState().status)
        .toBe('offline');
    });

    expect(await exitCode).toBe(0);
    expect(await site.database.query('select from payments')).toHaveLength(1);
  });
});
