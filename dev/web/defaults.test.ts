import {addDays} from '@ustapad/core/domain/values/days';
import {expect, it} from 'vitest';

import {enterCustomer} from '../client/testEntries';
import {PanelSuite} from './harness/PanelSuite';

const panel = new PanelSuite();

async function billBoiler(amount, daysFromToday) {
  const phone = await panel.newPhone();
  const customerId = await enterCustomer(phone);
  await phone.sync();
  const tab = await panel.signIn(phone, `/customers/${customerId}`);
  await tab.enter('Add job', {
    Amount: amount,
    Description: 'New boiler',
    Date: addDays(phone.shown.today, daysFromToday),
  });
  return tab;
}

it('shows a job of five weeks ago as late, on default settings', async () => {
  const tab = await billBoiler('500', -35);

  await tab.click('Reports');

  await expect.poll(tab.text).toContain('1–30 days late $500.00');
});

it("leaves 4,000 on the receipt for a deposit of 1,000 on next week's job", async () => {
  const tab = await billBoiler('5000', 7);
  await tab.enter('Add payment', {Amount: '1000'});

  await tab.click('Create receipt');

  await expect.poll(tab.documentText).toContain('Remaining balance $4,000.00');
});

it('offers to date the open debts when a term is set', async () => {
  const {tab} = await panel.openDebtor();
  await tab.click('Settings');
  await tab.enter('Edit', {'Default payment term, in days': '15'});

  await tab.click('Set due dates');

  await tab.waitFor('Due dates set');
  await tab.click('Reports');
  await expect.poll(tab.text).toContain('Not yet due $500.00');
});

it('refuses a write-off above the debt, beside the amount', async () => {
  const {tab} = await panel.openDebtor();
  await tab.click('Write off');
  await tab.fill({Amount: '600'});

  await tab.click('Save');

  await expect
    .poll(tab.text)
    .toContain('You cannot write off more than the $500.00 that is owed.');
});
