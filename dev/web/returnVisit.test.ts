import {dayOf} from '@ustapad/core/domain/values/days';
import {describe, expect, it} from 'vitest';

import {changesOf} from '../builders/book';
import {aCustomer, aJob} from '../builders/records';
import {balanceOn} from '../client/testEntries';
import {glance, typeAtOnce} from './harness/fastHands';
import {PanelSuite} from './harness/PanelSuite';
import {reloadHalfRead} from './harness/reloadHalfRead';

const panel = new PanelSuite();

const oya = aCustomer({name: 'Oya Er'});
const cem = aCustomer({name: 'Cem Ak'});
const undated = {date: dayOf(Date.now()), dueDate: null};
const book = changesOf({
  customers: [oya, cem],
  jobs: [
    aJob({
      ...undated,
      customerId: oya.id,
      amount: 50_000,
      description: 'Boiler',
    }),
    aJob({
      ...undated,
      customerId: cem.id,
      amount: 20_000,
      description: 'Gutters',
    }),
  ],
});

async function returnTo(path: string) {
  const desk = await panel.openDesk('/', book);
  return {...desk, readOn: await reloadHalfRead(desk.tab, path)};
}

describe('before the entries have been read', () => {
  it('lists the customers with their balances and the total', async () => {
    const {tab} = await returnTo('/customers');

    await tab.waitFor('2 customers · Total owed to you: $700.00');
    expect(await tab.rowNames()).toEqual(['Cem Ak', 'Oya Er']);
  });

  it.each([
    ['/jobs', '$700.00'],
    [`/customers/${oya.id}`, '$500.00'],
    ['/customers?aging=undatedTo30', '2 customers'],
  ])('shows no figure of %s until it is right', async (path, figure) => {
    const {tab, readOn} = await returnTo(path);
    await tab.waitFor('Loading…');
    expect(await tab.rows()).toEqual([]);

    await readOn();

    await expect.poll(tab.text).toContain(figure);
  });

  it('offers no export of a search that may yet find more', async () => {
    const {tab, readOn} = await returnTo('/customers');

    await tab.type('/oya');
    await tab.waitFor('Loading…');
    expect(await tab.rowNames()).toEqual(['Oya Er']);
    expect(await tab.text()).not.toContain('Export');

    await readOn();
    await expect.poll(tab.text).toContain('Export');
  });

  it.each([
    ['on her page', `/customers/${oya.id}`, 'p50{Enter}'],
    ['chosen by name', '/customers', 'poya{Enter}50{Enter}'],
    ['chosen by her job', '/customers', 'pboiler{Enter}50{Enter}'],
    ['found by her job', '/customers', '/boiler{Enter}p50{Enter}'],
    ['after a new customer', '/customers', 'nAli{Enter}/oya{Enter}p50{Enter}'],
  ])('keeps every key of a payment for Oya, %s', async (_, path, keys) => {
    const {tab, phone, readOn} = await returnTo(path);

    await typeAtOnce(tab, keys);
    await readOn();

    await expect.poll(() => balanceOn(phone, oya.id)).toBe(45_000);
  });

  it('saves nothing without a look, once a key could not be kept', async () => {
    const {tab, phone, readOn} = await returnTo(`/customers/${oya.id}`);
    const inOneBreath = Date.now();
    await typeAtOnce(tab, 'p12{Control+a}5', inOneBreath);
    await readOn();
    await tab.field('Amount').waitFor();

    await typeAtOnce(tab, '0{Enter}', inOneBreath);
    await glance(tab);
    await tab.type('{Control+a}50{Enter}');

    await expect.poll(() => balanceOn(phone, oya.id)).toBe(45_000);
  });

  it('offers no sign-out until it can warn of what is unsent', async () => {
    const {tab} = await panel.openDebtor();
    await tab.goOffline();
    await tab.type('p50{Enter}');
    await expect.poll(tab.balance).toBe('$450.00');
    const readOn = await reloadHalfRead(tab, '/customers');

    await tab.click('Sign out');
    await tab.waitFor('Opening your book');
    await readOn();

    await tab.waitFor('Sign out anyway');
  });
});

it('opens on the writes of two tabs at the next visit', async () => {
  const {tab} = await panel.openDesk(`/customers/${oya.id}`, book);
  const other = await tab.openAnother(`/customers/${cem.id}`);
  await expect.poll(other.balance).toBe('$200.00');

  await Promise.all([
    typeAtOnce(tab, 'p50{Enter}'),
    typeAtOnce(other, 'p30{Enter}'),
  ]);
  await expect.poll(tab.balance).toBe('$450.00');
  await expect.poll(other.balance).toBe('$170.00');
  await tab.waitFor('Synced');
  await other.waitFor('Synced');
  await tab.goOffline();
  await tab.page.goto('/customers');

  expect(await tab.page.getByText(/^2 customers · /).innerText()).toContain(
    '$620.00',
  );
});
