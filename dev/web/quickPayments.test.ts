import {expect, it} from 'vitest';

import {changesOf} from '../builders/book';
import {aCustomer} from '../builders/records';
import {PanelSuite} from './harness/PanelSuite';

const panel = new PanelSuite();

it('repeats a job and takes its payment with no typing', async () => {
  const {tab} = await panel.openDebtor();
  await tab.click('Add job');

  await tab.front.getByRole('button', {name: /· \$500\.00/}).click();
  await tab.click('In full');
  await tab.click('Save');

  await tab.waitFor('Job and payment saved');
  expect(await tab.balance()).toBe('$500.00');
});

it('groups an amount, and keeps the caret where it was', async () => {
  const {tab} = await panel.openDebtor();

  await tab.type('p1250{ArrowLeft}{ArrowLeft}789{Backspace}');

  expect(await tab.field('Amount').inputValue()).toBe('127,850');
});

it('pays the customer whose name was typed, not a newer one like it', async () => {
  const customers = [
    aCustomer({name: 'Ali Can'}),
    aCustomer({name: 'Halil Özcan'}),
  ];
  const {tab} = await panel.openDesk('/payments', changesOf({customers}));

  await tab.type('pAli Can{Enter}');
  await tab.field('Amount').waitFor();
  await tab.type('50{Enter}');

  await expect.poll(tab.rows).toEqual([expect.stringContaining('Ali Can')]);
});

it('ticks off who has paid', async () => {
  const {tab} = await panel.openDebtor();
  await tab.page.goto('/payments');
  await tab.click('Who has paid?');

  await tab.field('Oya Er').check();
  await tab.click('Save 1 payment · $500.00');

  await expect
    .poll(tab.rows)
    .toEqual([expect.stringMatching(/Oya Er .*Bank transfer.* \$500\.00/)]);
});

it('ticks the row that Enter is pressed on, not the next', async () => {
  const {tab} = await panel.openDebtor();
  await tab.page.goto('/payments/who-paid');

  await tab.field('Oya Er').press('Enter');

  expect(await tab.field('Oya Er').isChecked()).toBe(true);
});
