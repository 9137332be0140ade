import {expect, it} from 'vitest';

import {leftInBrowser} from './harness/leftInBrowser';
import {PanelSuite} from './harness/PanelSuite';
import type {Tab} from './harness/Tab';

const panel = new PanelSuite();

const OTHER_TAB = 'A form in another tab has not been saved.';

function pressBack({page}: Tab) {
  return page.evaluate(() => history.back());
}

async function openDebtorFromList() {
  const {tab} = await panel.openDebtor();
  await tab.type('/oya{Enter}');
  await expect.poll(tab.balance).toBe('$500.00');
  return tab;
}

it('asks about a typed form on Back, and keeps the page under it', async () => {
  const tab = await openDebtorFromList();
  const address = tab.page.url();
  await tab.type('j80');

  await pressBack(tab);
  await tab.click('Keep editing');

  expect(await tab.field('Amount').inputValue()).toBe('80');
  await expect.poll(() => tab.page.url()).toBe(address);
});

it('closes an untouched form on Back, and leaves the page on the next', async () => {
  const tab = await openDebtorFromList();
  const address = tab.page.url();
  await tab.type('j');

  await pressBack(tab);
  await expect.poll(tab.text).toContain('Boiler service');
  await expect.poll(() => tab.page.url()).toBe(address);
  await pressBack(tab);

  await expect.poll(tab.rowNames).toEqual(['Oya Er']);
});

it.each([
  ['message', ['Send a message']],
  [
    'reminder',
    ['Customers', 'Has balance', 'Remind them', 'Start with 1 customer'],
  ],
])('asks before Escape throws a reworded %s away', async (_, buttons) => {
  const {tab} = await panel.openDebtor();
  for (const button of buttons) await tab.click(button);
  await tab.fill({Message: 'See you on Friday'});

  await tab.type('{Escape}');
  await tab.click('Keep editing');

  expect(await tab.field('Message').inputValue()).toBe('See you on Friday');
});

it("warns at sign-out for as long as another tab's form is unsaved", async () => {
  const {tab} = await panel.openDebtor();
  await tab.type('j80{Tab}Tap');
  const other = await tab.openAnother('/');

  await other.click('Sign out');
  await expect.poll(other.text).toContain(OTHER_TAB);

  await tab.click('Save');
  await expect.poll(other.text).not.toContain(OTHER_TAB);
});

it("leaves nothing of another tab's form after signing out anyway", async () => {
  const {tab} = await panel.openDebtor();
  await tab.type('j80');
  const other = await tab.openAnother('/');

  await other.signOut('Sign out anyway');

  await tab.field('Password').waitFor();
  expect(await tab.text()).not.toContain('Oya Er');
  await expect.poll(() => leftInBrowser(tab)).not.toContain('Oya Er');
});
