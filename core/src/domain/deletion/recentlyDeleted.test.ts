import {aBook} from '@ustapad/dev/builders/book';
import {aCustomer, aJob, aTag} from '@ustapad/dev/builders/records';
import {expect, it} from 'vitest';

import {recentlyDeleted} from './recentlyDeleted';

const deletedAt = '2027-03-01T10:00:00.000Z';

it('lists what was deleted, the latest first', async () => {
  const customer = aCustomer();
  const job = aJob({customerId: customer.id, deletedAt});
  const tag = aTag({deletedAt: '2027-03-02T10:00:00.000Z'});
  const book = await aBook({customers: [customer], jobs: [job], tags: [tag]});

  expect(recentlyDeleted(book)).toMatchObject([
    {record: tag},
    {record: job, customer},
  ]);
});

it('lists a deleted customer without the entries that went with them', async () => {
  const customer = aCustomer({deletedAt});
  const book = await aBook({
    customers: [customer],
    jobs: [aJob({customerId: customer.id, deletedAt})],
  });

  expect(recentlyDeleted(book)).toMatchObject([{record: customer}]);
});
