import {addDays, dayOf} from '@ustapad/core/domain/values/days';
import {expect, it} from 'vitest';

import {changesOf} from '../builders/book';
import {aCustomer, aRegularJob} from '../builders/records';
import {PanelSuite} from './harness/PanelSuite';

const panel = new PanelSuite();

async function openToday() {
  const customers = ['Ali', 'Oya'].map(name => aCustomer({name}));
  const plannedDay = addDays(dayOf(Date.now()), -3);
  const regularJobs = customers.map(({id}) =>
    aRegularJob({customerId: id, plannedDay}),
  );
  const {tab} = await panel.openDesk(
    '/customers',
    changesOf({customers, regularJobs}),
  );
  await tab.click('Today: 2 visits, 2 missed');
  return tab;
}

it('bills a visit and takes its payment in one click', async () => {
  const tab = await openToday();

  await tab.click('Done and paid: Ali');

  await tab.waitFor('Paid · Cash');
  expect(await tab.page.getByRole('definition').allTextContents()).toEqual([
    '1 of 2',
    '$15.00',
    '$15.00',
  ]);
});

it('moves the rest of the day to tomorrow', async () => {
  const tab = await openToday();
  await tab.click('Move the rest of the day');

  await tab.click('Move');

  await tab.waitFor('No visits on this day');
  await expect
    .poll(tab.rows)
    .toEqual([
      expect.stringContaining('Tomorrow'),
      expect.stringContaining('Tomorrow'),
    ]);
});

it('refuses to move a visit into the past', async () => {
  const tab = await openToday();
  await tab.click('Move to another day: Ali');
  await tab.field('Date').fill('2020-01-01');

  await tab.click('Move');

  await tab.waitFor('Choose today or a later day.');
});

it('offers a message to everyone on the list', async () => {
  const tab = await openToday();

  await tab.click('Message everyone');

  expect(
    await tab.page
      .getByRole('checkbox', {name: /Select all.*2 customers/})
      .isChecked(),
  ).toBe(true);
});
