import {expect, it} from 'vitest';

import {changesOf} from '../builders/book';
import {aCustomer, aJob, anActivity} from '../builders/records';
import {PanelSuite} from './harness/PanelSuite';

const panel = new PanelSuite();

const cem = aCustomer({name: 'Cem Su'});
const ismail = aCustomer({name: 'İsmail IŞIK'});
const BOOK = changesOf({
  customers: [aCustomer({name: 'Ali Tan'}), cem, ismail],
  jobs: [
    aJob({
      customerId: cem.id,
      amount: 10_000,
      date: '2020-01-01',
      dueDate: '2020-01-01',
    }),
    aJob({customerId: ismail.id, amount: 30_000, dueDate: null}),
  ],
});
const LONG_BOOK = changesOf({
  customers: Array.from({length: 300}, (_, index) =>
    aCustomer({name: `Flat ${index + 1}`}),
  ),
});

it('totals what is owed and what is overdue', async () => {
  const {tab} = await panel.openDesk('/', BOOK);

  await expect
    .poll(tab.text)
    .toContain('Total owed to you $400.00 Overdue $100.00 1 customer');
});

it('searches without regard to case or accents', async () => {
  const {tab} = await panel.openDesk('/', BOOK);

  await tab.type('/isik');

  await expect.poll(tab.rowNames).toEqual(['İsmail IŞIK']);
});

it('keeps what is searched for out of the address, the title and the history', async () => {
  const {tab} = await panel.openDesk('/', BOOK);

  await tab.type('/isik');
  await expect.poll(tab.rowNames).toHaveLength(1);

  expect(
    await tab.page.evaluate(() =>
      JSON.stringify([location.href, document.title, history.state]),
    ),
  ).not.toContain('isik');
});

it('still has its search after going to a customer and Back', async () => {
  const {tab} = await panel.openDesk('/', BOOK);
  await tab.type('/cem');
  await tab.click('Cem Su');

  await tab.page.goBack();

  await expect.poll(tab.rowNames).toEqual(['Cem Su']);
});

it('keeps its order through a reload', async () => {
  const {tab} = await panel.openDesk('/', BOOK);

  await tab.click('Balance');
  await tab.page.reload();

  await expect.poll(tab.rowNames).toEqual(['İsmail IŞIK', 'Cem Su', 'Ali Tan']);
});

it('is still filtered after going to a customer and Back', async () => {
  const {tab} = await panel.openDesk('/', BOOK);
  await tab.page
    .getByRole('button', {name: 'Overdue', exact: true})
    .first()
    .click();
  await tab.click('Cem Su');

  await tab.page.goBack();

  await expect.poll(tab.rowNames).toEqual(['Cem Su']);
});

it('passes over filters in a bookmark that it does not know', async () => {
  const {tab} = await panel.openDesk('/customers?group=gone&sort=height', BOOK);

  await expect.poll(tab.rowNames).toHaveLength(3);
});

it('filters by a group that was made in the customer form', async () => {
  const {tab} = await panel.openDesk(`/customers/${cem.id}`, BOOK);
  await tab.click('Edit');
  await tab.enter('New group', {Name: 'Shops'});
  await tab.click('Save');

  await tab.click('Customers');
  await tab.field('Group').selectOption('Shops');

  await expect.poll(tab.rowNames).toEqual(['Cem Su']);
});

it('walks down a long list with the arrow keys', async () => {
  const {tab} = await panel.openDesk('/', LONG_BOOK);
  await tab.type('/');

  for (let flat = 1; flat <= 40; flat++) {
    await tab.waitFor(`Flat ${flat}`);
    await tab.type('{ArrowDown}');
  }

  expect(await tab.focused()).toBe('Flat 40');
});

it('comes Back to the same place in a long list', async () => {
  const {tab} = await panel.openDesk('/', LONG_BOOK);
  await tab.waitFor('300 customers');
  await tab.page.evaluate(() => scrollTo(0, document.body.scrollHeight));
  await tab.click('Flat 300');

  await tab.page.goBack();

  await expect.poll(tab.rowNames).toContain('Flat 300');
});

it('shows the overdue part of a balance beside it', async () => {
  const {tab} = await panel.openDesk('/customers?sort=overdue', [
    ...BOOK,
    ...changesOf({
      jobs: [aJob({customerId: cem.id, amount: 5_000, dueDate: null})],
    }),
  ]);

  await expect
    .poll(async () => (await tab.rows())[0])
    .toMatch(/Cem Su .*\$100\.00 \$150\.00/);
});

it('says when a customer was last reminded', async () => {
  const reminder = anActivity({
    type: 'reminder_opened',
    customerId: cem.id,
    refId: cem.id,
    at: '2020-02-03T12:00:00.000Z',
  });
  const {tab} = await panel.openDesk('/', [
    ...BOOK,
    ...changesOf({activities: [reminder]}),
  ]);

  await tab.click('Last reminded');

  await expect
    .poll(async () => (await tab.rows())[0])
    .toMatch(/Cem Su .*Feb \d, 2020/);
});

it('selects rows with Space, and reminds them with M', async () => {
  const {tab} = await panel.openDesk('/', BOOK);

  await tab.type('/{ArrowDown}{Space}{ArrowDown}{Space}m');

  await tab.page.getByRole('dialog').waitFor();
  expect(await tab.text()).toMatch(/Ali Tan.*Cem Su(?!.*İsmail)/);
});

it('keeps a selection from one search to the next', async () => {
  const {tab} = await panel.openDesk('/', BOOK);
  await tab.field('Select Ali Tan').check();

  await tab.type('/cem{ArrowDown}{Space}');

  await expect.poll(tab.text).toContain('2 selected');
});

it('tags the selected customers, with one Undo for them all', async () => {
  const {tab} = await panel.openDesk('/customers?balance=1', BOOK);
  const tagged = async () =>
    (await tab.rows()).filter(row => row.includes('Boiler'));
  await tab.field('Select all').check();
  await tab.click('Group or tag');
  await tab.waitFor('Add a tag');
  await tab.enter('New tag', {Name: 'Boiler'});
  await tab.waitFor('Boiler added to 2 customers');
  await expect.poll(tagged).toHaveLength(2);

  await tab.click('Undo');

  await expect.poll(tagged).toEqual([]);
});
