import {aJob, aPayment} from '@ustapad/dev/builders/records';
import {describe, expect, it} from 'vitest';

import {monthOf} from '../values/periods';
import {historyOf} from './history';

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
  expect(historyOf(entries, monthOf('2027-02-01'))).toMatchObject({
    broughtForward: 500,
    lines: [{type: 'payment', record: payment, balance: 300}],
    totals: {billed: 0, received: 200},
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

describe('with an opening balance entered today, and a payment of last week', () => {
  const opening = aJob({kind: 'opening', amount: 1000, date: '2027-03-10'});
  const payment = aPayment({amount: 200, date: '2027-03-03'});
  const entries = {jobs: [opening], payments: [payment]};

  it("counts the opening balance in last week's statement", () => {
    const lastWeek = {from: '2027-03-01', to: '2027-03-07'};

    expect(historyOf(entries, lastWeek).closingBalance).toBe(800);
  });
});

it('brings an opening balance forward into a period before every entry', () => {
  const opening = aJob({kind: 'opening', date: '2027-03-10', amount: 500});

  expect(
    historyOf({jobs: [opening], payments: []}, monthOf('2027-02-01')),
  ).toMatchObject({broughtForward: 500, lines: [], closingBalance: 500});
});

it('lists an opening balance first, though it was typed last', () => {
  const jobs = [aJob(), aJob({kind: 'opening'})];

  expect(historyOf({jobs, payments: []}).lines[0]?.record.kind).toBe('opening');
});
