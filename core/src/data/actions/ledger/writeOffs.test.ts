import {officeAndVan} from '@ustapad/dev/client/officeAndVan';
import {
  balanceOn,
  enterCustomer,
  enterJob,
  enterPayment,
} from '@ustapad/dev/client/testEntries';
import {describe, expect, it} from 'vitest';

import {deleteRecord, restoreRecord} from '../deletion/deletion';
import {createPlan} from '../installments/plans';
import {saveJob} from './entries';

async function aJobOf500() {
  const {office, van, later, meet} = await officeAndVan();
  const {db} = office.account;
  const customerId = await enterCustomer(office);
  const entry = {customerId, date: office.shown.today};
  const bill = amount => enterJob(office, {...entry, amount});
  const pay = (amount, fields = {}) =>
    enterPayment(office, {...entry, amount, ...fields});
  const jobId = await bill(500);
  return {
    db,
    van,
    later,
    meet,
    customerId,
    jobId,
    bill,
    pay,
    writeOff: (amount, link = {}) => pay(amount, {kind: 'write_off', ...link}),
    correctTo: amount =>
      saveJob(db, jobId, {...office.shown.records.jobs.get(jobId), amount}),
    balance: () => balanceOn(office, customerId),
  };
}

describe('deleting a job', () => {
  it('leaves only the money that was paid as a credit', async () => {
    const {db, jobId, pay, writeOff, balance} = await aJobOf500();
    await pay(400);
    await writeOff(100, {jobId});

    await deleteRecord(db, 'jobs', jobId);

    expect(balance()).toBe(-400);
  });

  it('keeps the part of a write-off that forgave another job', async () => {
    const {db, jobId, bill, writeOff, balance} = await aJobOf500();
    await bill(300);
    await writeOff(800);

    await deleteRecord(db, 'jobs', jobId);

    expect(balance()).toBe(0);
  });

  it('takes along what was written off on its plan', async () => {
    const {db, customerId, jobId, writeOff, balance} = await aJobOf500();
    await createPlan(db, crypto.randomUUID(), customerId, {
      jobIds: [jobId],
      total: 500,
      count: 2,
      frequency: 'monthly',
      firstDue: '2099-04-01',
    });
    await writeOff(500);

    await deleteRecord(db, 'jobs', jobId);

    expect(balance()).toBe(0);
  });
});

describe('bringing a job back', () => {
  it.each([200, 800])(
    'brings back its part of a write-off of %i',
    async amount => {
      const {db, jobId, bill, writeOff, balance} = await aJobOf500();
      await bill(300);
      await writeOff(amount);
      await deleteRecord(db, 'jobs', jobId);

      await restoreRecord(db, 'jobs', jobId);

      expect(balance()).toBe(800 - amount);
    },
  );

  it('leaves a write-off that was deleted before it', async () => {
    const {db, jobId, writeOff, balance} = await aJobOf500();
    await deleteRecord(db, 'payments', await writeOff(500, {jobId}));
    await deleteRecord(db, 'jobs', jobId);

    await restoreRecord(db, 'jobs', jobId);

    expect(balance()).toBe(500);
  });

  it('writes it off once when two phones had deleted it', async () => {
    const {db, van, later, meet, jobId, bill, writeOff, balance} =
      await aJobOf500();
    await bill(300);
    await writeOff(800);
    await meet();
    await deleteRecord(van.account.db, 'jobs', jobId);
    later();
    await deleteRecord(db, 'jobs', jobId);
    await meet();

    await restoreRecord(db, 'jobs', jobId);
    await meet();

    expect(balance()).toBe(0);
  });
});

describe('lowering a job', () => {
  it('lowers its write-off', async () => {
    const {writeOff, correctTo, balance} = await aJobOf500();
    await writeOff(500);

    await correctTo(450);

    expect(balance()).toBe(0);
  });

  it('keeps a discount while enough is still owed', async () => {
    const {jobId, writeOff, correctTo, balance} = await aJobOf500();
    await writeOff(50, {jobId});

    await correctTo(480);

    expect(balance()).toBe(430);
  });

  it('leaves only the overpaid money as a credit', async () => {
    const {jobId, pay, writeOff, correctTo, balance} = await aJobOf500();
    await pay(400);
    await writeOff(100, {jobId});

    await correctTo(350);

    expect(balance()).toBe(-50);
  });
});
