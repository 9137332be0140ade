import {aJob, aPayment} from '@ustapad/dev/builders/records';
import {expect, it} from 'vitest';

import {balanceAfter, historyOf, paymentReference} from './history';
import {monthOf} from './periods';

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
