import {beforeEach, describe, expect, it} from 'vitest';

import {
  enterCustomer,
  enterJob,
  enterPayment,
  goOffline,
} from '../client/testEntries';
import {hasPostgres} from '../server/testDatabase';
import {Deployment} from './Deployment';
import {enterJobWithPhoto, untilAllIsSent} from './phoneSteps';

describe.skipIf(!hasPostgres)('an app that is killed while offline', () => {
  let site, phone, customerId;
  beforeEach(async () => {
    site = await Deployment.start();
    phone = await site.addPhone();
    goOffline(phone);
    customerId = await enterCustomer(phone, {name: 'Cem'});
  });

  async function reopenInRange() {
    const reopened = await site.restartPhone(phone);
    reopened.device.setOnline(true);
    await untilAllIsSent(reopened);
  }

  it('gets its edits into PostgreSQL once, though it has to send them twice', async () => {
    await enterJob(phone, {customerId, amount: 50_000});
    await enterPayment(phone, {customerId, amount: 20_000});
    site.loseNextReplyTo('/sync');

    await reopenInRange();

    const rows = await site.database.query(`
      select name, jobs.amount::int as billed, payments.amount::int as paid
      from customers, jobs, payments`);
    expect(rows).toEqual([{name: 'Cem', billed: 50_000, paid: 20_000}]);
  });

  it('gets its photo stored and counted once, though an upload fails', async () => {
    const key = await enterJobWithPhoto(phone, customerId);
    site.loseNextReplyTo('/media');

    await reopenInRange();

    const rows = await site.database.query(`
      select key, photo_bytes::float / octet_length(jpeg) as counted
      from photos, books`);
    expect(rows).toEqual([{key, counted: 1}]);
  });
});
