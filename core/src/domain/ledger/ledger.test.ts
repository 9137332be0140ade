import {
  aCustomer,
  aJob,
  aLedger,
  aPayment,
} from '@ustapad/dev/builders/records';
import {expect, it} from 'vitest';

import {balanceStatusOf} from './ledger';

it('takes payments of every kind from jobs of every kind', () => {
  const jobs = [
    aJob({amount: 500}),
    aJob({amount: 40, kind: 'opening'}),
    aJob({amount: 5, kind: 'refund'}),
  ];
  const payments = [
    aPayment({amount: 200}),
    aPayment({amount: 30, kind: 'write_off'}),
  ];

  expect(aLedger({jobs, payments}).balance).toBe(315);
});

it.each([
  ['overdue', 100, '2027-03-09'],
  ['owes', 100, null],
  ['settled', 500, '2027-03-09'],
  ['credit', 600, '2027-03-09'],
])('says "%s" when %i of 500 due on %s is paid', (status, amount, dueDate) => {
  const ledger = aLedger({
    jobs: [aJob({amount: 500, dueDate})],
    payments: [aPayment({amount})],
  });

  expect(balanceStatusOf(ledger)).toBe(status);
});

it('dates the last activity by the latest entry, whatever day it is for', () => {
  const customer = aCustomer();
  const job = aJob({date: '2027-03-01'});
  const backdated = aPayment({date: '2026-01-01'});

  expect(
    aLedger({customer, jobs: [job], payments: [backdated]}).lastActivityAt,
  ).toBe(backdated.createdAt);
});
