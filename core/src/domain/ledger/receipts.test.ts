import {
  aJob,
  aLedger,
  aPayment,
  aPlan,
  installmentsFor,
} from '@ustapad/dev/builders/records';
import {describe, expect, it} from 'vitest';

import {paymentReference, remainingBalance} from './receipts';

it('refers to a payment by the end of its id', () => {
  expect(paymentReference({id: '7d444840-9dc0-41d1-b245-5ffdce74fad2'})).toBe(
    'CE74FAD2',
  );
});

describe('the balance on the receipt for 1000 paid on 3 March', () => {
  const payment = aPayment({date: '2027-03-03', amount: 1000});
  const oldJob = aJob({date: '2027-01-31', amount: 3000});
  const nextWeeksJob = aJob({date: '2027-03-10', amount: 5000});

  function balanceWith(records, link = {}) {
    const payments = [{...payment, ...link}];
    return remainingBalance(aLedger({payments, ...records}), payment);
  }

  it('leaves out a later job', () => {
    expect(balanceWith({jobs: [oldJob, nextWeeksJob]})).toBe(2000);
  });

  it('counts a later job that the payment names', () => {
    expect(
      balanceWith({jobs: [oldJob, nextWeeksJob]}, {jobId: nextWeeksJob.id}),
    ).toBe(7000);
  });

  it('counts a later job whose installment the payment names', () => {
    const plan = aPlan({jobIds: [nextWeeksJob.id], total: 5000});
    const installments = installmentsFor(plan);
    const records = {jobs: [oldJob, nextWeeksJob], plans: [plan], installments};

    expect(balanceWith(records, {installmentId: installments[0].id})).toBe(
      7000,
    );
  });

  it('counts a later job in place of showing a credit', () => {
    expect(balanceWith({jobs: [nextWeeksJob]})).toBe(4000);
  });

  it('counts a job of that day that was typed after the payment', () => {
    const job = aJob({
      date: '2027-03-03',
      amount: 200,
      createdAt: '2099-01-01T00:00:00.000Z',
    });

    expect(balanceWith({jobs: [oldJob, job]})).toBe(2200);
  });

  it('counts an opening balance that was typed a week later', () => {
    const opening = aJob({kind: 'opening', date: '2027-03-10', amount: 700});

    expect(balanceWith({jobs: [oldJob, opening]})).toBe(2700);
  });
});
