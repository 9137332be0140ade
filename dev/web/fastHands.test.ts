import {describe, expect, it} from 'vitest';

import {changesOf} from '../builders/book';
import {aCustomer, aJob} from '../builders/records';
import {balanceOn, enterPayment} from '../client/testEntries';
import {doubleClick, glance, typeAtOnce} from './harness/fastHands';
import {PanelSuite} from './harness/PanelSuite';
import type {Tab} from './harness/Tab';

const panel = new PanelSuite();

const oya = aCustomer({name: 'Oya Er'});
const aJobOfOya = (fields = {}) =>
  aJob({customerId: oya.id, amount: 50_000, ...fields});

/** On the Payments page, where P asks for the customer. Oya Er owes 500.00. */
async function openPayments(): Promise<Tab> {
  const book = changesOf({customers: [oya], jobs: [aJobOfOya()]});
  return (await panel.openDesk('/payments', book)).tab;
}

const amountsIn = (tab: Tab) => async () =>
  (await tab.rows()).map(row => /\$[\d,.]+/.exec(row)?.[0]).sort();

it('picks Mehmet although six longer Mehmets are newer', async () => {
  const others = ['Ak', 'Al', 'Ay', 'Er', 'Öz', 'Su'].map(surname =>
    aCustomer({name: `Mehmet ${surname}`}),
  );
  const mehmet = aCustomer({
    name: 'Mehmet',
    createdAt: '2020-01-01T00:00:00.000Z',
    updatedAt: '2020-01-01T00:00:00.000Z',
  });
  const jobs = others.map(({id}) => aJob({customerId: id}));
  const {tab, phone} = await panel.openDesk(
    '/payments',
    changesOf({customers: [...others, mehmet], jobs}),
  );

  await typeAtOnce(tab, 'pMehmet{Enter}50{Enter}');

  await expect.poll(() => balanceOn(phone, mehmet.id)).toBe(-5_000);
});

describe('the suggested amount', () => {
  it('is not saved by a second Ctrl+Enter', async () => {
    const {tab} = await panel.openDebtor();

    await typeAtOnce(tab, 'p100{Control+Enter}{Control+Enter}1{Enter}');

    await expect.poll(tab.balance).toBe('$399.00');
  });

  it('is not saved by a second Enter in the picker', async () => {
    const tab = await openPayments();

    await typeAtOnce(tab, 'poya{Enter}{Enter}50{Enter}');

    await expect.poll(amountsIn(tab)).toEqual(['$50.00']);
  });

  it('is not saved by an Enter that is held down', async () => {
    const tab = await openPayments();
    await tab.type('poya');

    await tab.page.keyboard.down('Enter');
    await glance(tab);
    await tab.page.keyboard.down('Enter');
    await tab.page.keyboard.up('Enter');
    await tab.type('50{Enter}');

    await expect.poll(amountsIn(tab)).toEqual(['$50.00']);
  });

  it('is saved by Enter after a look at it', async () => {
    const tab = await openPayments();
    await tab.type('poya{Enter}');

    await glance(tab);
    await tab.type('{Enter}');

    await expect.poll(amountsIn(tab)).toEqual(['$500.00']);
  });
});

describe('keys typed during a save', () => {
  it('fill in the next jobs', async () => {
    const {tab} = await panel.openDebtor();

    await typeAtOnce(
      tab,
      'j80{Tab}Tap{Control+Enter}1250{Tab}Şofben{Control+Enter}79{Backspace}{Tab}Seal{Enter}',
    );

    await expect.poll(tab.balance).toBe('$1,837.00');
    expect((await tab.rowNames()).sort()).toEqual([
      'Boiler service',
      'Seal',
      'Tap',
      'Şofben',
    ]);
  });

  it('pay a new customer, not the one whose page was open', async () => {
    const {tab} = await panel.openDebtor();

    await typeAtOnce(tab, 'nCem Su{Enter}p30{Enter}');

    await expect.poll(tab.text).toContain('$30.00 · Cem Su');
  });

  it('reach a shortcut, the picker and a new customer', async () => {
    const tab = await openPayments();

    await typeAtOnce(
      tab,
      'poya{Enter}10{Enter}poya{Enter}20{Control+Enter}{Control+Enter}Cem Su{Enter}{Enter}30{Tab}{ArrowRight}{Enter}',
    );

    await expect.poll(amountsIn(tab)).toEqual(['$10.00', '$20.00', '$30.00']);
    expect(await tab.rows()).toContainEqual(
      expect.stringMatching(/Cem Su .*Card.* \$30\.00/),
    );
  });
});

describe('a double click', () => {
  it("on a row's bin deletes one job, which Undo returns", async () => {
    const jobs = [aJobOfOya(), aJobOfOya()];
    const {tab} = await panel.openDesk(
      `/customers/${oya.id}`,
      changesOf({customers: [oya], jobs}),
    );
    const bin = tab.page.locator('tbody').getByLabel('Delete').first();

    await doubleClick(tab, bin, 'Job deleted');
    await tab.click('Undo');

    await expect.poll(tab.balance).toBe('$1,000.00');
  });

  it('on Bring back returns one job', async () => {
    const deletedAt = new Date().toISOString();
    const jobs = [aJobOfOya({deletedAt}), aJobOfOya({deletedAt})];
    const {tab, phone} = await panel.openDesk(
      '/settings/deleted',
      changesOf({customers: [oya], jobs}),
    );
    const button = tab.page.getByRole('button', {name: 'Bring back'}).first();

    await doubleClick(tab, button, 'Brought back');
    await tab.type('poya{Enter}1{Enter}');

    await expect.poll(() => balanceOn(phone, oya.id)).toBe(49_900);
  });
});

it('keeps a job whose customer another tab deletes, until they are brought back', async () => {
  const {tab} = await panel.openDebtor();
  const other = await tab.openAnother(tab.page.url());
  await tab.type('j80{Tab}Tap');
  await other.page.getByRole('button', {name: /^Edit/}).first().click();
  await other.click('Delete');
  await other.click('Delete customer');
  await tab.waitFor(/This customer has just been deleted/);

  await tab.click('Save');
  await tab.click('Bring the customer back');
  await expect.poll(tab.balance).toBe('$500.00');
  await tab.click('Save');

  await expect.poll(tab.balance).toBe('$580.00');
});

it("shows a new preview when a payment arrives after Replace's", async () => {
  const {tab, phone, customerId} = await panel.openDebtor();
  await tab.page.goto('/settings/backup');
  const backup = await tab.download('Download backup');
  await tab.field('Choose a backup file').setInputFiles(backup);
  await tab.click('Replace');
  await tab.fill({'Type REPLACE to confirm': 'REPLACE'});
  await enterPayment(phone, {customerId, amount: 20_000});
  await phone.sync();

  await tab.click('Restore');

  await tab.waitFor(/Your book has just changed/);
  expect(await tab.text()).toContain('Payments 0 in the backup 1 to delete');
});

it('names a saved payment in a toast that undoes it', async () => {
  const {tab} = await panel.openDebtor();
  await tab.type('p100{Enter}');
  await tab.waitFor('$100.00 · Oya Er');

  await tab.click('Undo');

  await expect.poll(tab.balance).toBe('$500.00');
});

it('undoes a correction with Ctrl+Z', async () => {
  const {tab} = await panel.openDebtor();
  await tab.enter('Boiler service', {Amount: '50'});
  await expect.poll(tab.balance).toBe('$50.00');

  await tab.type('{Control+z}');

  await expect.poll(tab.balance).toBe('$500.00');
});

describe('Save and add another', () => {
  it("keeps a payment's date and method for the next customer", async () => {
    const tab = await openPayments();
    await tab.type('poya{Enter}100');
    await tab.fill({Date: '2024-03-05'});
    await tab.click('Bank transfer');

    await tab.type('{Control+Enter}Cem Su{Enter}{Enter}');

    await expect.poll(() => tab.field('Date').inputValue()).toBe('2024-03-05');
    expect(await tab.field('Bank transfer').isChecked()).toBe(true);
  });

  it("keeps a job's date", async () => {
    const {tab} = await panel.openDebtor();
    await tab.type('j80{Tab}Tap');
    await tab.fill({Date: '2024-03-05'});

    await tab.type('{Control+Enter}');
    await tab.waitFor(/^Job saved/);

    expect(await tab.field('Date').inputValue()).toBe('2024-03-05');
  });

  it('offers Undo in the next form', async () => {
    const {tab} = await panel.openDebtor();
    await tab.type('p100{Control+Enter}');

    await tab.click('Undo');
    await tab.type('{Escape}');

    await expect.poll(tab.balance).toBe('$500.00');
  });
});
