import {aBook} from '@ustapad/dev/builders/book';
import {aCustomer, aJob, anActivity} from '@ustapad/dev/builders/records';
import {expect, it} from 'vitest';

import {addedTotals} from './addedTotals';

const customer = aCustomer();
const job = aJob({customerId: customer.id, amount: 45_000});
const added = anActivity({
  type: 'job_added',
  refId: job.id,
  amountAfter: 50_000,
});
const corrected = anActivity({
  type: 'job_edited',
  refId: job.id,
  amountAfter: 45_000,
});

it('counts a corrected job once, at its new amount', async () => {
  const book = await aBook({customers: [customer], jobs: [job]});

  expect(addedTotals([corrected, added], book).billed).toBe(45_000);
});

it('leaves out a job that has since been deleted', async () => {
  const book = await aBook({
    customers: [customer],
    jobs: [{...job, deletedAt: job.createdAt}],
  });

  expect(addedTotals([added], book).billed).toBe(0);
});
