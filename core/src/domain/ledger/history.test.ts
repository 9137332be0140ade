import {aJob, aPayment} from '@ustapad/dev/builders/records';
import {describe, expect, it} from 'vitest';

import {monthOf} from '../values/periods';
import {balanceAfter, historyOf, paymentReference} from './history';

const payment = aPayment({date: '2027-02-28', amount: 200});
const entries = {
  jobs: [
    aJob({date: '2027-03-01', amount: 80}),
    aJob({date: '2027-01-31', amount: 500}),
  ],
  payments: [payment],
};

it('runs the balance through the entries in date order', () => {
  expect(historyOf(entries).lines.map(line => line.balance)).toEqual([
    500, 300, 380,
  ]);
});

it('brings earlier entries forward into a period, and leaves later ones out', () => {
  expect(historyOf(entries, monthOf('2027-02-01'))).toEqual({
    broughtForward: 500,
    lines: [{type: 'payment', record: payment, balance: 300}],
    billed: 0,
    paid: 200,
    closingBalance: 300,
  });
});

it('carries the balance across a period with no entries', () => {
  expect(historyOf(entries, monthOf('2027-06-01')).closingBalance).toBe(380);
});

it('lists a job before a payment that was saved with it', () => {
  const job = aJob({date: payment.date, createdAt: payment.createdAt});

  expect(historyOf({jobs: [job], payments: [payment]}).lines[0]?.record).toBe(
    job,
  );
});

it('gives the balance after a payment without the jobs that came later', () => {
  expect(balanceAfter(entries, payment.id)).toBe(300);
});

it('counts a job that was saved with the payment in the balance after it', () => {
  const {date, createdAt} = payment;
  const jobs = [aJob({date, createdAt, amount: 500})];

  expect(balanceAfter({jobs, payments: [payment]}, payment.id)).toBe(300);
});

it('refers to a payment by the end of its id', () => {
  expect(paymentReference({id: '7d444840-9dc0-41d1-b245-5ffdce74fad2'})).toBe(
    'CE74FAD2',
  );
});

describe('with an opening balance entered today, and a payment of last week', () => {
  const opening = aJob({kind: 'opening', amount: 1000, date: '2027-03-10'});
  const payment = aPayment({amount: 200, date: '2027-03-03'});
  const entries = {jobs: [opening], payments: [payment]};

  it("counts the opening balance in the receipt's balance", () => {
    expect(balanceAfter(entries, payment.id)).toBe(800);
  });

  it("counts the opening balance in last week's statement", () => {
    const lastWeek = {from: '2027-03-01', to: '2027-03-07'};

    expect(historyOf(entries, lastWeek).closingBalance).toBe(800);
  });
});
