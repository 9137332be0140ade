import {aBook} from '@ustapad/dev/builders/book';
import {aCustomer, aJob, aPayment, TODAY} from '@ustapad/dev/builders/records';
import {describe, expect, it} from 'vitest';

import type {Job, Payment} from '../records/records';
import {addDays} from '../values/days';
import {monthOf} from '../values/periods';
import {
  agingReport,
  largestDebts,
  monthlyReports,
  periodReport,
} from './reports';

function bookWith(jobs: Partial<Job>[], payments: Partial<Payment>[] = []) {
  const customer = aCustomer();
  const entry = {customerId: customer.id, date: TODAY};
  return aBook({
    customers: [customer],
    jobs: jobs.map(fields => aJob({...entry, ...fields})),
    payments: payments.map(fields => aPayment({...entry, ...fields})),
  });
}

describe("a period's report", () => {
  const march = monthOf(TODAY);

  it.each([
    [750, 1000, 0.75],
    [1200, 1000, 1.2],
    [750, 0, null],
  ])(
    'rates %i collected of %i billed as %s',
    async (collected, billed, rate) => {
      const book = await bookWith([{amount: billed}], [{amount: collected}]);

      expect(periodReport(book, march)).toMatchObject({
        billed,
        collected,
        rate,
      });
    },
  );

  it('leaves out opening balances and write-offs', async () => {
    const book = await bookWith(
      [{kind: 'opening'}],
      [{kind: 'opening'}, {kind: 'write_off'}],
    );

    expect(periodReport(book, march)).toMatchObject({billed: 0, collected: 0});
  });

  it('takes refunds off what was collected', async () => {
    const book = await bookWith(
      [{kind: 'refund', amount: 30}],
      [{amount: 100}],
    );

    expect(periodReport(book, march)).toMatchObject({billed: 0, collected: 70});
  });

  it('splits payments by method', async () => {
    const book = await bookWith(
      [],
      [{amount: 10}, {amount: 20}, {amount: 5, method: 'card'}],
    );

    expect(periodReport(book, march).byMethod).toEqual({
      cash: 30,
      card: 5,
      bank_transfer: 0,
      other: 0,
    });
  });
});

it('charts the twelve months that end with this one', async () => {
  const book = await bookWith([
    {date: '2026-03-31', amount: 1},
    {date: '2026-04-01', amount: 2},
    {date: '2027-03-31', amount: 3},
  ]);

  expect(monthlyReports(book).map(month => month.billed)).toEqual([
    2, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 3,
  ]);
});

it('gives a rate of nothing when more was refunded than received', async () => {
  const book = await bookWith([{amount: 100}, {kind: 'refund', amount: 50}]);

  expect(periodReport(book, null)).toMatchObject({collected: -50, rate: 0});
});

describe('aging', () => {
  it.each([
    [0, 'notDue'],
    [1, 'days1to30'],
    [30, 'days1to30'],
    [31, 'days31to60'],
    [60, 'days31to60'],
    [61, 'days61to90'],
    [90, 'days61to90'],
    [91, 'over90'],
  ])('puts a debt %i days late under %s', async (days, bucket) => {
    const book = await bookWith([{dueDate: addDays(TODAY, -days)}]);

    expect(agingReport(book)).toMatchObject([{bucket}]);
  });

  it.each([
    [0, 'undatedTo30'],
    [30, 'undatedTo30'],
    [31, 'undated31to60'],
    [61, 'undated61to90'],
    [91, 'undatedOver90'],
  ])(
    'puts a debt of %i days ago with no due date under %s',
    async (days, bucket) => {
      const book = await bookWith([
        {date: addDays(TODAY, -days), dueDate: null},
      ]);

      expect(agingReport(book)).toMatchObject([{bucket}]);
    },
  );

  it('counts a customer once for two debts of one age', async () => {
    const book = await bookWith([
      {amount: 10, dueDate: TODAY},
      {amount: 20, dueDate: addDays(TODAY, 7)},
    ]);

    expect(agingReport(book)[0]).toEqual({
      bucket: 'notDue',
      amount: 30,
      customers: 1,
    });
  });
});

it('ranks debtors by their balance, and nobody who owes nothing', async () => {
  const customers = [aCustomer(), aCustomer(), aCustomer()];
  const jobs = customers.map(({id}, index) =>
    aJob({customerId: id, amount: index * 100}),
  );

  expect(
    largestDebts(await aBook({customers, jobs})).map(({balance}) => balance),
  ).toEqual([200, 100]);
});
