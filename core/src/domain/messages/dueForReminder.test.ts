import {aJob, aLedger, TODAY} from '@ustapad/dev/builders/records';
import {expect, it} from 'vitest';

import {addDays, instantAt} from '../values/days';
import {dueForReminder} from './dueForReminder';

const jobs = [aJob()];
const daysAgo = count => instantAt(addDays(TODAY, -count), '18:00');

it.each([
  ['was never reminded', true, {jobs}],
  ['was reminded today', false, {jobs, lastRemindedAt: daysAgo(0)}],
  ['was reminded two days ago', false, {jobs, lastRemindedAt: daysAgo(2)}],
  ['was reminded three days ago', true, {jobs, lastRemindedAt: daysAgo(3)}],
  ['owes nothing', false, {}],
])('a customer who %s is due for a reminder: %s', (_, isDue, records) => {
  const ledger = aLedger(records);
  const {customer} = ledger;
  const book = {today: TODAY, ledgers: new Map([[customer.id, ledger]])};

  expect(dueForReminder([customer], book).includes(customer.id)).toBe(isDue);
});
