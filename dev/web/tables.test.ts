import {dayOf} from '@ustapad/core/domain/values/days';
import {readFile} from 'node:fs/promises';
import {expect, it} from 'vitest';

import {changesOf} from '../builders/book';
import {aCustomer, aJob, aPayment} from '../builders/records';
import {PanelSuite} from './harness/PanelSuite';
import type {Tab} from './harness/Tab';

const panel = new PanelSuite();

const date = dayOf(Date.now());
const ali = aCustomer({name: 'Ali Tan'});
const cem = aCustomer({name: 'Cem Abdurrahman Karaosmanoğlu'});
const BOOK = changesOf({
  customers: [ali, cem],
  jobs: [
    aJob({
      customerId: ali.id,
      description: 'Tap',
      amount: 12_000,
      date,
      dueDate: date,
    }),
    aJob({
      customerId: cem.id,
      description: 'Roof',
      amount: 98_765_432_100,
      date,
      dueDate: date,
    }),
    aJob({
      customerId: cem.id,
      kind: 'opening',
      description: 'Opening balance',
      amount: 7_000,
      date,
      dueDate: null,
    }),
  ],
  payments: [
    aPayment({customerId: ali.id, amount: 12_000, method: 'cash', date}),
    aPayment({customerId: cem.id, amount: 2_500, method: 'card', date}),
  ],
});

const search = (tab: Tab, text: string) =>
  tab.page.getByRole('searchbox').fill(text);

it('sorts jobs by a column, and the other way at a second click', async () => {
  const {tab} = await panel.openDesk('/jobs', BOOK);
  await tab.click('Amount');
  await expect.poll(tab.rowNames).toEqual(['Roof', 'Tap']);

  await tab.click('Amount');

  await expect.poll(tab.rowNames).toEqual(['Tap', 'Roof']);
});

it('lists opening balances apart from the jobs', async () => {
  const {tab} = await panel.openDesk('/jobs', BOOK);

  await tab.click('Opening balances $70.00');

  await expect.poll(tab.rowNames).toEqual(['Opening balance']);
});

it('totals what a search finds', async () => {
  const {tab} = await panel.openDesk('/jobs', BOOK);

  await search(tab, 'ali');

  await expect.poll(tab.text).toContain('1 entry · Billed: $120.00');
});

it('finds a payment by its receipt number', async () => {
  const {tab} = await panel.openDebtor();
  await tab.enter('Add payment', {Amount: '100'});
  await tab.enter('Add payment', {Amount: '200'});
  await tab.click('Create receipt');
  await expect.poll(tab.documentText).toContain('Receipt no.');
  const [, number] = /Receipt no\. (\d+)/.exec(await tab.documentText())!;
  await tab.page.goto('/payments');

  await search(tab, number!);

  await expect.poll(tab.rows).toEqual([expect.stringContaining('$200.00')]);
});

it('exports only the payments that are shown', async () => {
  const {tab} = await panel.openDesk('/payments?method=cash', BOOK);

  const csv = await readFile(await tab.download('Export CSV'), 'utf8');

  expect(csv.trim().split('\r\n').slice(1)).toEqual([
    expect.stringMatching(/^[\d-]+,Ali Tan,Cash,.*,120\.00$/),
  ]);
});

it('offers a way out when the filters leave nothing coming up', async () => {
  const {tab} = await panel.openDesk('/upcoming', BOOK);
  await tab.field('Type').selectOption('Appointment');

  await tab.click('Clear filters');

  await expect.poll(tab.rowNames).toEqual([cem.name]);
});

it('searches the activity, and dates each line that it finds', async () => {
  const {tab} = await panel.openDebtor();
  await tab.page.goto('/activity');

  await search(tab, 'boiler');

  await expect
    .poll(tab.rows)
    .toEqual([expect.stringMatching(/^Today .*Job added · Boiler service/)]);
});

it('finds one deleted job among others', async () => {
  const deletedAt = new Date().toISOString();
  const jobs = [ali, cem].map(({id}) => aJob({customerId: id, deletedAt}));
  const book = changesOf({customers: [ali, cem], jobs});
  const {tab} = await panel.openDesk('/settings/deleted', book);

  await search(tab, 'tan');

  await expect.poll(tab.rows).toEqual([expect.stringContaining('Ali Tan')]);
});

it.each(['/customers', '/jobs', '/payments', '/upcoming'])(
  'cuts no name at 1280 px, and no amount at 375 px, on %s',
  async path => {
    const {tab} = await panel.openDesk(path, BOOK);
    const rows = tab.page.locator('tbody');
    await rows.getByText(cem.name).waitFor();

    await tab.page.setViewportSize({width: 1280, height: 2000});
    const cutNames = await rows
      .getByRole('link')
      .evaluateAll(links =>
        links
          .filter(link => link.scrollWidth > link.clientWidth)
          .map(link => link.textContent),
      );
    await tab.page.setViewportSize({width: 375, height: 2000});
    const cutAmounts = await rows
      .getByText(/^\$[\d,.]+$/)
      .filter({visible: true})
      .evaluateAll(amounts =>
        amounts
          .filter(
            amount =>
              amount.getBoundingClientRect().left <
              amount.closest('td')!.getBoundingClientRect().left,
          )
          .map(amount => amount.textContent),
      );

    expect([...cutNames, ...cutAmounts]).toEqual([]);
  },
);
