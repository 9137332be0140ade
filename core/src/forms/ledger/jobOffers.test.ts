import {renderHook} from '@ustapad/dev/client/renderHook';
import {
  enterCustomer,
  enterJob,
  enterPayment,
  goOffline,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {act} from 'react';
import {describe, expect, it} from 'vitest';

import {
  deleteRecord,
  restoreRecord,
} from '../../data/actions/deletion/deletion';
import {createPlan} from '../../data/actions/installments/plans';
import {progressByJob} from '../../domain/ledger/jobProgress';
import {useJobForm} from './useJobForm';

async function aCustomer(openingBalance = 0) {
  const phone = await (await startTeam()).addPhone();
  goOffline(phone);
  const customerId = await enterCustomer(phone, {}, openingBalance);
  const entry = {customerId, date: phone.shown.today};

  async function fillForm(target, values) {
    const job = await renderHook(phone, () =>
      useJobForm({customerId, ...target}),
    );
    for (const [name, value] of Object.entries(values))
      await act(async () => job.current.form.setValue(name, value));
    return {
      job,
      toggle: () => act(async () => job.current.offer.toggle()),
      async save() {
        await act(() => job.current.submit());
        return job.current.jobId;
      },
    };
  }

  return {
    db: phone.account.db,
    customerId,
    today: entry.date,
    fillForm,
    ledger: () => phone.shown.ledgers.get(customerId),
    bill: amount => enterJob(phone, {...entry, amount, description: 'Boiler'}),
    pay: (amount, fields = {}) =>
      enterPayment(phone, {...entry, amount, ...fields}),
  };
}

describe('a refund on a job of 100', () => {
  async function refunding(amount, paid = 10_000) {
    const customer = await aCustomer();
    await customer.bill(10_000);
    await customer.pay(paid);
    return {
      ...customer,
      ...(await customer.fillForm({kind: 'refund'}, {amount})),
    };
  }

  it('is refused above what was paid', async () => {
    const {job, save} = await refunding('101');

    await save();

    expect(job.current.form.getFieldState('amount').error.message).toMatch(
      /more than the .100\.00 that was paid/,
    );
  });

  it('lowers the bill, so that nothing is owed', async () => {
    const {ledger, save} = await refunding('40');

    await save();

    expect(ledger().jobs).toHaveLength(2);
    expect(ledger().balance).toBe(0);
  });

  it('lowers the bill only by what is above the credit', async () => {
    const {job} = await refunding('80', 15_000);

    expect(job.current.offer.label).toMatch(/lower the bill by .30\.00/);
  });

  it('is owed at once when the bill is not lowered', async () => {
    const {ledger, today, toggle, save} = await refunding('40');
    await toggle();

    await save();

    expect(ledger().dues).toMatchObject([{amount: 4000, dueDate: today}]);
  });

  it('shows as a refund, and not as paid or written off', async () => {
    const {ledger, today, save} = await refunding('40');

    const jobId = await save();

    expect(progressByJob(ledger(), today).get(jobId).status).toBe('refund');
  });

  it.each(['30', '60'])(
    'leaves nothing owed when corrected from 40 to %s',
    async amount => {
      const {ledger, save, fillForm} = await refunding('40');
      const correction = await fillForm({jobId: await save()}, {amount});

      await correction.save();

      expect(ledger()).toMatchObject({
        balance: 0,
        payments: [{}, {amount: amount * 100}],
      });
    },
  );

  it('forgives no later job when its note is corrected', async () => {
    const {ledger, bill, save, fillForm} = await refunding('50', 15_000);
    const jobId = await save();
    await act(() => bill(20_000));

    await (await fillForm({jobId}, {notes: 'In cash'})).save();

    expect(ledger().balance).toBe(20_000);
  });

  it('leaves no credit behind when it is deleted', async () => {
    const {db, ledger, save} = await refunding('40');
    const jobId = await save();

    await act(() => deleteRecord(db, 'jobs', jobId));

    expect(ledger().balance).toBe(0);
  });

  it('lowers the bill again when it is brought back', async () => {
    const {db, ledger, save} = await refunding('40');
    const jobId = await save();
    await act(() => deleteRecord(db, 'jobs', jobId));

    await act(() => restoreRecord(db, 'jobs', jobId));

    expect(ledger().balance).toBe(0);
  });
});

it('suggests no refund of a credit that was only written off', async () => {
  const {pay, fillForm} = await aCustomer();
  await pay(5000, {kind: 'write_off'});

  const {job} = await fillForm({kind: 'refund'}, {});

  expect(job.current.form.getValues('amount')).toBe('');
});

describe('a new job for a customer with an opening balance of 2,000', () => {
  const boiler = {amount: '300', description: 'Boiler'};

  it("takes that day's payment of the same amount", async () => {
    const {ledger, pay, fillForm} = await aCustomer(200_000);
    await pay(30_000);

    await (await fillForm({}, boiler)).save();

    expect(ledger().dues).toMatchObject([{amount: 200_000}]);
  });

  it('leaves that payment on account when the offer is unticked', async () => {
    const {ledger, pay, fillForm} = await aCustomer(200_000);
    await pay(30_000);
    const form = await fillForm({}, boiler);
    await form.toggle();

    await form.save();

    expect(ledger().dues).toMatchObject([{amount: 170_000}, {amount: 30_000}]);
  });

  /** The deleted job of 300 had 100 paid, and the rest on a plan. */
  async function afterDeletingBoiler() {
    const customer = await aCustomer(200_000);
    const jobId = await customer.bill(30_000);
    await customer.pay(10_000, {jobId});
    await createPlan(customer.db, crypto.randomUUID(), customer.customerId, {
      jobIds: [jobId],
      total: 20_000,
      count: 2,
      frequency: 'monthly',
      firstDue: '2099-04-01',
    });
    const duesBefore = customer.ledger().dues;
    await deleteRecord(customer.db, 'jobs', jobId);
    return {...customer, duesBefore};
  }

  it('changes nothing when it repeats a job that was just deleted', async () => {
    const {ledger, duesBefore, fillForm} = await afterDeletingBoiler();

    await (await fillForm({}, boiler)).save();

    expect(ledger().dues).toEqual(duesBefore);
  });

  it('leaves the offer unticked when it is nothing like the deleted job', async () => {
    const {fillForm} = await afterDeletingBoiler();

    const {job} = await fillForm({}, {amount: '800', description: 'Radiator'});

    expect(job.current.offer).toMatchObject({
      label: 'Replace the deleted job “Boiler”',
      isTicked: false,
    });
  });
});

describe('a job of 300 with 100 written off, deleted and typed again', () => {
  async function balanceAfterTyping(values) {
    const {db, ledger, bill, pay, fillForm} = await aCustomer();
    const jobId = await bill(30_000);
    await pay(10_000, {kind: 'write_off', jobId});
    await deleteRecord(db, 'jobs', jobId);
    await (await fillForm({}, {description: 'Boiler', ...values})).save();
    return ledger().balance;
  }

  it('gets its write-off back', async () => {
    expect(await balanceAfterTyping({amount: '300'})).toBe(20_000);
  });

  it('gets back no more than its new price', async () => {
    expect(await balanceAfterTyping({amount: '80'})).toBe(0);
  });

  it('is paid in full by the rest', async () => {
    expect(await balanceAfterTyping({amount: '300', paidNow: 'full'})).toBe(0);
  });
});
