import {renderHook} from '@ustapad/dev/client/renderHook';
import {
  enterCustomer,
  enterJob,
  enterPayment,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {act} from 'react';
import {describe, expect, it} from 'vitest';

import {createPlan} from '../../data/actions/installments/plans';
import {addDays} from '../../domain/values/days';
import {usePaymentForm} from './usePaymentForm';

/** The customer is on a plan of 3 × 100 from April 2099, and has a new job of 80. */
async function suggestedForJobDue(dueDate: string) {
  const phone = await (await startTeam()).addPhone();
  phone.device.setOnline(false);
  const customerId = await enterCustomer(phone, {}, 30_000);
  await createPlan(
    phone.account.db,
    phone.device.platform.newId(),
    customerId,
    {
      total: 30_000,
      count: 3,
      frequency: 'monthly',
      firstDue: '2099-04-01',
    },
  );
  const jobId = await enterJob(phone, {
    customerId,
    amount: 8000,
    date: phone.shown.today,
    dueDate,
  });
  const payment = await renderHook(phone, () => usePaymentForm({customerId}));
  return {jobId, values: payment.current.form.getValues()};
}

it('suggests a job that falls due before the next installment', async () => {
  const {jobId, values} = await suggestedForJobDue('2099-03-10');

  expect(values).toMatchObject({linkId: jobId, amount: '80.00'});
});

it('suggests the next installment before a job that falls due later', async () => {
  const {values} = await suggestedForJobDue('2099-04-10');

  expect(values.amount).toBe('100.00');
});

async function aDebtor() {
  const phone = await (await startTeam()).addPhone();
  phone.device.setOnline(false);
  const customerId = await enterCustomer(phone);
  const {today} = phone.shown;

  async function openForm(target = {}) {
    const hook = await renderHook(phone, () =>
      usePaymentForm({customerId, ...target}),
    );
    return {
      hook,
      type: (name, text) =>
        act(async () => hook.current.form.setValue(name, text)),
      save: () => act(() => hook.current.submit()),
      linkId: () => hook.current.form.getValues('linkId'),
      errorOn: name => hook.current.form.getFieldState(name).error?.message,
    };
  }

  return {
    phone,
    customerId,
    today,
    openForm,
    bill: (amount, date = today, dueDate = addDays(date, 30)) =>
      enterJob(phone, {customerId, amount, date, dueDate}),
    pay: fields => enterPayment(phone, {customerId, date: today, ...fields}),
  };
}

describe.each(['payment', 'write_off'])('what a new %s is for', kind => {
  it("is that day's job of exactly that amount, before an older one", async () => {
    const {bill, openForm} = await aDebtor();
    await bill(50_000, '2020-01-01');
    const todays = await bill(50_000);
    const form = await openForm({kind});

    await form.type('amount', '500');

    expect(form.linkId()).toBe(todays);
  });

  it('is otherwise the most urgent debt of exactly that amount', async () => {
    const {bill, openForm} = await aDebtor();
    await bill(50_000, '2020-01-01', '2020-12-01');
    const urgent = await bill(50_000, '2020-02-01');
    const form = await openForm({kind});

    await form.type('amount', '500');

    expect(form.linkId()).toBe(urgent);
  });

  it('is the account again once the amount matches no debt', async () => {
    const {bill, openForm} = await aDebtor();
    await bill(50_000);
    const form = await openForm({kind});

    await form.type('amount', '120');

    expect(form.linkId()).toBe('');
  });

  it('stays as the user set it', async () => {
    const {bill, openForm} = await aDebtor();
    const chosen = await bill(90_000, '2020-01-01');
    await bill(50_000);
    const form = await openForm({kind});
    await act(async () => form.hook.current.chooseLink(chosen));

    await form.type('amount', '500');

    expect(form.linkId()).toBe(chosen);
  });
});

it('keeps what a saved payment is for when its amount is corrected', async () => {
  const {bill, pay, openForm} = await aDebtor();
  await bill(90_000, '2020-01-01');
  await bill(50_000);
  const form = await openForm({paymentId: await pay({amount: 100})});

  await form.type('amount', '500');

  expect(form.linkId()).toBe('');
});

it('offers to settle a short installment before a later one, with the same money', async () => {
  const {phone, customerId, bill, pay, openForm} = await aDebtor();
  await bill(30_000);
  const terms = {
    total: 30_000,
    count: 3,
    frequency: 'monthly',
    firstDue: '2099-04-01',
  };
  await createPlan(phone.account.db, crypto.randomUUID(), customerId, terms);
  const dues = () => phone.shown.ledgers.get(customerId).dues;
  await pay({amount: 6000, installmentId: dues()[0].id});
  const form = await openForm({installmentId: dues()[1].id});

  await act(async () => form.hook.current.payEarlierFirst());
  await form.save();

  expect(dues()[0]).toMatchObject({dueDate: '2099-05-01', amount: 4000});
});

it('refuses a write-off above the debt', async () => {
  const {bill, openForm} = await aDebtor();
  await bill(360_000);
  const form = await openForm({kind: 'write_off'});
  await form.type('amount', '5000');

  await form.save();

  expect(form.errorOn('amount')).toMatch(
    /more than the .3,600\.00 that is owed/,
  );
});

it('lets a write-off be raised to the whole debt', async () => {
  const {phone, bill, pay, openForm} = await aDebtor();
  await bill(360_000);
  const form = await openForm({
    paymentId: await pay({kind: 'write_off', amount: 300_000}),
  });
  await form.type('amount', '3600');

  await form.save();

  expect(phone.shown.totals.owed).toBe(0);
});

it('refuses a payment dated tomorrow', async () => {
  const {today, bill, openForm} = await aDebtor();
  await bill(50_000);
  const form = await openForm();
  await form.type('date', addDays(today, 1));

  await form.save();

  expect(form.errorOn('date')).toBe('Choose today or an earlier day.');
});

it.each([
  ['amount', '550', true],
  ['method', 'card', true],
  ['note', 'At the door', false],
])(
  'after a change of %s to %s, marks the payment as corrected: %s',
  async (name, text, isMarked) => {
    const {phone, pay, openForm} = await aDebtor();
    const paymentId = await pay({amount: 50_000, method: 'cash'});
    const form = await openForm({paymentId});
    await form.type(name, text);

    await form.save();

    expect(
      phone.shown.records.payments.get(paymentId).correctedAt !== null,
    ).toBe(isMarked);
  },
);
