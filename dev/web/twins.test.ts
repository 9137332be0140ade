import {expect, it} from 'vitest';

import {changesOf} from '../builders/book';
import {aCustomer, aJob} from '../builders/records';
import {PanelSuite} from './harness/PanelSuite';

const panel = new PanelSuite();

const ali = aCustomer({name: 'Ali Tan'});
const customers = [ali, aCustomer({name: 'Usta'})];
const BOOK = changesOf({
  customers,
  jobs: customers.map(({id}) =>
    aJob({customerId: id, kind: 'opening', amount: 5000}),
  ),
});

it('leads to the customer whose name is being typed', async () => {
  const {tab} = await panel.openDesk('/', BOOK);
  await tab.click('Add customer');

  await tab.type('ali tan');
  await tab.click('Open that customer');

  await expect.poll(() => tab.page.url()).toContain(ali.id);
});

it('merges two customers, keeping both opening balances when asked to', async () => {
  const {tab} = await panel.openDesk(`/customers/${ali.id}`, BOOK);
  await tab.click('Merge');
  await tab.type('usta{Enter}');

  await tab.front.getByRole('checkbox').uncheck();
  await tab.click('Merge');

  await expect.poll(tab.balance).toBe('$100.00');
});
