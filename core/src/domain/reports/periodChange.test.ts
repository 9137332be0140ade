import {aBook} from '@ustapad/dev/builders/book';
import {aCustomer, aJob, aPayment} from '@ustapad/dev/builders/records';
import {expect, it} from 'vitest';

import {periodBefore, periodChange} from './periodChange';

it.each([
  ['today', '2027-03-10', '2027-03-10', '2027-03-09', '2027-03-09'],
  ['this week', '2027-03-08', '2027-03-14', '2027-03-01', '2027-03-03'],
  ['this month', '2027-03-01', '2027-03-31', '2027-02-01', '2027-02-10'],
  ['last month', '2027-02-01', '2027-02-28', '2027-01-01', '2027-01-31'],
  ['this year', '2027-01-01', '2027-12-31', '2026-01-01', '2026-03-10'],
  ['ten past days', '2027-02-11', '2027-02-20', '2027-02-01', '2027-02-10'],
])('on 10 March, finds the period before %s', (_, from, to, ...before) => {
  expect(periodBefore({from, to}, '2027-03-10')).toEqual({
    from: before[0],
    to: before[1],
  });
});

const march = {from: '2027-03-01', to: '2027-03-31'};

it('stops at the end of a shorter month', () => {
  expect(periodBefore(march, '2027-03-30').to).toBe('2027-02-28');
});

it('gives the change as an amount, and as a share where there was something before', async () => {
  const customer = aCustomer();
  const customerId = customer.id;
  const book = await aBook({
    customers: [customer],
    jobs: [
      aJob({customerId, date: '2027-02-05', amount: 40_000}),
      aJob({customerId, date: '2027-02-20', amount: 99_000}),
      aJob({customerId, date: '2027-03-05', amount: 30_000}),
    ],
    payments: [aPayment({customerId, date: '2027-03-06', amount: 5000})],
  });

  expect(periodChange(book, march)).toMatchObject({
    billed: {amount: -10_000, ratio: -0.25},
    collected: {amount: 5000, ratio: null},
  });
});

it('has no change to show in an empty book', async () => {
  expect(periodChange(await aBook(), march)).toBeNull();
});
