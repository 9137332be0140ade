import {renderHook} from '@ustapad/dev/client/renderHook';
import {
  balanceOn,
  enterCustomer,
  enterJob,
  enterPayment,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {act} from 'react';
import {beforeEach, describe, expect, it} from 'vitest';

import {useJobForm} from './useJobForm';
import {usePaymentForm} from './usePaymentForm';

let phone;
let customerId;

beforeEach(async () => {
  phone = await (await startTeam()).addPhone();
  phone.device.setOnline(false);
  customerId = await enterCustomer(phone);
});

const addJob = (description, amount, fields = {}) =>
  enterJob(phone, {
    customerId,
    description,
    amount,
    date: '2020-03-01',
    ...fields,
  });
const addPayment = fields =>
  enterPayment(phone, {customerId, date: '2020-03-01', ...fields});
const payments = () => phone.shown.ledgers.get(customerId).payments;
const labels = jobs => jobs.map(job => `${job.description} ${job.price}`);

async function openJobForm(values = {}, target = {}) {
  const job = await renderHook(phone, () =>
    useJobForm({customerId, ...target}),
  );
  await act(async () =>
    Object.entries(values).forEach(([name, value]) =>
      job.current.form.setValue(name, value),
    ),
  );
  return job;
}

async function saveBoiler(values) {
  const job = await openJobForm({
    amount: '500',
    description: 'Boiler',
    ...values,
  });
  await act(() => job.current.submit());
  return job;
}

describe('earlier jobs', () => {
  it('are offered once each, newest first, at their latest price', async () => {
    await addJob('windows', 1200);
    await addJob('Gutters', 4000, {date: '2020-04-01'});
    await addJob('Windows', 1500, {date: '2020-05-01'});
    await addJob('Opening balance', 900, {kind: 'opening'});

    const job = await openJobForm();

    expect(labels(job.current.suggestions.recent)).toEqual([
      'Windows $15.00',
      'Gutters $40.00',
    ]);
  });

  it('fill in the form, also after a wrong one was tapped', async () => {
    await addJob('Gutters', 4000);
    await addJob('Windows', 1500, {date: '2020-05-01'});
    const job = await openJobForm();

    await act(async () => job.current.suggestions.recent[0].choose());
    await act(async () => job.current.suggestions.recent[1].choose());

    expect(job.current.form.getValues()).toMatchObject({
      description: 'Gutters',
      amount: '40.00',
    });
  });

  it('leave an amount that the user typed', async () => {
    await addJob('Windows', 1500);
    const job = await openJobForm({amount: '20', description: 'win'});

    await act(async () => job.current.suggestions.matching[0].choose());

    expect(job.current.form.getValues()).toMatchObject({
      description: 'Windows',
      amount: '20',
    });
  });

  it("are suggested from all customers, at this customer's own price", async () => {
    const other = {customerId: await enterCustomer(phone), date: '2020-06-01'};
    await addJob('Kombi bakımı', 90_000);
    await addJob('Kombi bakımı', 120_000, other);
    await addJob('Klima BAKIMI', 70_000, other);
    await addJob('Musluk', 30_000, other);

    const job = await openJobForm({description: 'bakim'});

    expect(labels(job.current.suggestions.matching)).toEqual([
      'Kombi bakımı $900.00',
      'Klima BAKIMI $700.00',
    ]);
  });

  it('are not offered while a job is corrected', async () => {
    const jobId = await addJob('Windows', 1500);

    const job = await openJobForm({}, {jobId});

    expect(job.current.suggestions).toEqual({recent: [], matching: []});
  });
});

describe('Paid now', () => {
  it('settles that job, and leaves an older one owed', async () => {
    const olderId = await addJob('Tap', 50_000);

    await saveBoiler({paidNow: 'full'});

    expect(phone.shown.ledgers.get(customerId).dues).toMatchObject([
      {id: olderId, amount: 50_000},
    ]);
  });

  it('takes a part', async () => {
    await saveBoiler({paidNow: 'part', paidAmount: '200', method: 'card'});

    expect(payments()).toMatchObject([{amount: 20_000, method: 'card'}]);
  });

  it('counts in the balance shown before saving', async () => {
    const job = await openJobForm({
      amount: '500',
      paidNow: 'part',
      paidAmount: '200',
    });

    expect(job.current.balanceAfter).toBe(30_000);
  });

  it('saves nothing while the part has no amount', async () => {
    await saveBoiler({paidNow: 'part'});

    expect(phone.shown.records.jobs.size).toBe(0);
  });

  it('adds no payment once it is switched off again', async () => {
    await saveBoiler({paidNow: 'no', paidAmount: '200'});

    expect(payments()).toEqual([]);
  });

  it('takes only the rest after a deposit, however often it is saved', async () => {
    await addPayment({amount: 10_000});

    const job = await saveBoiler({paidNow: 'full'});
    await act(() => job.current.submit());

    expect(balanceOn(phone, customerId)).toBe(0);
  });

  it("has a past job's date", async () => {
    await saveBoiler({paidNow: 'full', date: '2020-03-05'});

    expect(payments()).toMatchObject([{date: '2020-03-05'}]);
  });

  it("has today's date for a job to come", async () => {
    await saveBoiler({paidNow: 'full', date: '2099-03-05'});

    expect(payments()).toMatchObject([{date: phone.shown.today}]);
  });
});

describe("a payment's method", () => {
  beforeEach(async () => {
    await addPayment({method: 'bank_transfer', date: '2020-04-01'});
    await addPayment({method: 'card'});
    await addPayment({kind: 'write_off', method: 'other', date: '2020-05-01'});
  });

  it("starts as the customer's last one", async () => {
    const payment = await renderHook(phone, () => usePaymentForm({customerId}));

    expect(payment.current.form.getValues('method')).toBe('bank_transfer');
  });

  it('starts the same on the job form', async () => {
    const job = await openJobForm();

    expect(job.current.form.getValues('method')).toBe('bank_transfer');
  });
});
