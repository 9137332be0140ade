import {
  balanceOn,
  enterCustomer,
  enterJob,
  enterPayment,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {expect, it} from 'vitest';

import {deleteRecord} from '../deletion/deletion';
import {undoCorrections} from './corrections';
import {saveJob, savePayment} from './entries';
import {saveRefund} from './refunds';

async function aJobOf500() {
  const phone = await (await startTeam()).addPhone();
  const {db} = phone.account;
  const customerId = await enterCustomer(phone);
  const entry = {customerId, date: phone.shown.today};
  const jobId = await enterJob(phone, {...entry, amount: 500});
  const job = () => phone.shown.records.jobs.get(jobId);
  return {
    phone,
    db,
    entry,
    jobId,
    job,
    correct: fields => saveJob(db, jobId, {...job(), ...fields}),
    balance: () => balanceOn(phone, customerId),
  };
}

it('puts an amount back, and keeps a later edit of another field', async () => {
  const {db, job, correct} = await aJobOf500();
  const corrections = await correct({amount: 50});
  await correct({notes: 'Back door'});

  await undoCorrections(db, corrections);

  expect(job()).toMatchObject({amount: 500, notes: 'Back door'});
});

it.each([450, 400])(
  'puts back the write-off that lowering a job to %i had cut',
  async amount => {
    const {phone, db, entry, jobId, correct, balance} = await aJobOf500();
    await enterPayment(phone, {...entry, amount: 400});
    await enterPayment(phone, {
      ...entry,
      amount: 100,
      kind: 'write_off',
      jobId,
    });

    await undoCorrections(db, await correct({amount}));

    expect(phone.shown.records.jobs.get(jobId).amount).toBe(500);
    expect(balance()).toBe(0);
  },
);

it('removes the write-off that correcting a refund had added', async () => {
  const {phone, db, entry, balance} = await aJobOf500();
  await enterPayment(phone, {...entry, amount: 500});
  const id = await enterJob(phone, {...entry, kind: 'refund', amount: 200});
  const refund = phone.shown.records.jobs.get(id);

  await undoCorrections(db, await saveRefund(db, id, refund, 200));

  expect(balance()).toBe(200);
});

it('no longer marks a payment as corrected', async () => {
  const {phone, db, entry} = await aJobOf500();
  const id = await enterPayment(phone, {...entry, amount: 100});
  const payment = () => phone.shown.records.payments.get(id);
  const corrections = await savePayment(db, id, {...payment(), amount: 10});

  await undoCorrections(db, corrections);

  expect(payment()).toMatchObject({amount: 100, correctedAt: null});
});

it('leaves a job deleted that was deleted after its correction', async () => {
  const {db, jobId, correct, balance} = await aJobOf500();
  const corrections = await correct({amount: 50});
  await deleteRecord(db, 'jobs', jobId);

  await undoCorrections(db, corrections);

  expect(balance()).toBe(0);
});
