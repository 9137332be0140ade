import {beforeEach, describe, expect, it} from 'vitest';

import {
  balanceOn,
  enterCustomer,
  enterPayment,
  syncAll,
} from '../client/testEntries';
import {hasPostgres} from '../server/testDatabase';
import {cutConnections} from './databaseFaults';
import {Deployment} from './Deployment';
import {takeReceiptNo} from './phoneSteps';

// Less than a pull's own wait, so that a missed wakeup fails the test.
const AT_ONCE = {timeout: 20_000};

describe.skipIf(!hasPostgres)('two server processes behind one account', () => {
  let site, office, vans, customerId;
  beforeEach(async () => {
    site = await Deployment.start();
    await site.startServer();
    office = await site.addPhone();
    customerId = await enterCustomer(office, {}, 50_000);
    await syncAll(office);
    vans = await Promise.all([1, 2, 3].map(() => site.addPhone()));
  });

  const pay = van => enterPayment(van, {customerId, amount: 100});
  const balances = () =>
    [office, ...vans].map(phone => balanceOn(phone, customerId));
  const inEveryVanAtOnce = (times, step) =>
    Promise.all(
      vans.map(async van => {
        for (let done = 0; done < times; done++) await step(van);
      }),
    );

  it('let no listening phone miss any of 300 concurrent pushes', async () => {
    await inEveryVanAtOnce(100, async van => {
      await pay(van);
      await van.account.sync.pushNow();
    });

    await expect.poll(balances, AT_ONCE).toEqual(Array(4).fill(20_000));
  });

  it('never give out one receipt number twice', async () => {
    const numbers = new Set();

    await inEveryVanAtOnce(10, async van => {
      numbers.add(await takeReceiptNo(van, await pay(van)));
    });

    expect(numbers.size).toBe(30);
  });

  it("wake each other's phones again after their listening connections are cut", async () => {
    await cutConnections(site.database);

    for (const balance of [49_900, 49_800, 49_700, 49_600]) {
      await pay(office);
      await expect.poll(balances, AT_ONCE).toEqual(Array(4).fill(balance));
    }
  });
});
