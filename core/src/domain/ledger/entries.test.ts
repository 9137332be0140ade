import {aBook} from '@ustapad/dev/builders/book';
import {aCustomer, aJob, aPayment} from '@ustapad/dev/builders/records';
import {expect, it} from 'vitest';

import {monthOf} from '../values/periods';
import {listJobs, listPayments} from './entries';

it("lists every customer's jobs of a period, newest first, with their totals", async () => {
  const [ali, oya] = [aCustomer(), aCustomer()];
  const jobs = [
    aJob({customerId: ali.id, date: '2027-02-28', amount: 1}),
    aJob({customerId: ali.id, date: '2027-03-01', amount: 20, kind: 'opening'}),
    aJob({customerId: oya.id, date: '2027-03-05', amount: 300}),
  ];
  const book = await aBook({customers: [ali, oya], jobs});

  expect(listJobs(book, monthOf('2027-03-01'))).toMatchObject({
    rows: [{customer: oya}, {customer: ali}],
    totals: {billed: 300, openingDebt: 20},
  });
});

it('leaves out the payments of a deleted customer', async () => {
  const customer = aCustomer({deletedAt: '2027-03-01T10:00:00.000Z'});
  const book = await aBook({
    customers: [customer],
    payments: [aPayment({customerId: customer.id})],
  });

  expect(listPayments(book, null).rows).toEqual([]);
});
