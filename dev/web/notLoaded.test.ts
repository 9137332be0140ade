import {expect, it} from 'vitest';

import {changesOf} from '../builders/book';
import {aCustomer} from '../builders/records';
import {PanelSuite} from './harness/PanelSuite';
import {seriousFindings} from './harness/seriousFindings';

const panel = new PanelSuite();

const NOT_LOADED = 'This part could not be loaded';
const SCRIPTS = '**/assets/*.js';
const GONE = {status: 410};

async function openWithoutServiceWorker() {
  const ali = aCustomer({name: 'Ali'});
  const {login} = await panel.newPhone(changesOf({customers: [ali]}));
  const tab = await panel.openTab({serviceWorkers: 'block'});
  await tab.page.goto(`/customers/${ali.id}`);
  await tab.signIn(login);
  await tab.waitFor('Synced');
  return tab;
}

it("keeps a form when a new release has taken a page's script away", async () => {
  const tab = await openWithoutServiceWorker();
  await tab.page.route(SCRIPTS, async route => {
    await tab.field('Name').waitFor();
    await route.fulfill(GONE);
  });
  await tab.click('Reports');

  await tab.type('nBea');

  await tab.waitFor(NOT_LOADED);
  expect(await tab.field('Name').inputValue()).toBe('Bea');
});

it('shows the missing page after a reload', async () => {
  const tab = await openWithoutServiceWorker();
  await tab.page.context().setOffline(true);
  await tab.click('Reports');
  await tab.waitFor(NOT_LOADED);
  await tab.goOnline();

  await tab.click('Reload the page');

  await expect.poll(() => tab.page.locator('h1').innerText()).toBe('Reports');
});

it('still takes a job offline after a dialog could not be loaded', async () => {
  const tab = await openWithoutServiceWorker();
  await tab.page.context().setOffline(true);
  await tab.click('Statement PDF');
  await tab.waitFor(NOT_LOADED);
  expect(await seriousFindings(tab, 'dialog')).toEqual([]);
  await tab.click('Close');

  await tab.enter('Add job', {Amount: '80', Description: 'Tap'});

  await expect.poll(tab.balance).toBe('$80.00');
});

it("does not reload into the browser's error page", async () => {
  const tab = await openWithoutServiceWorker();
  await tab.page.context().setOffline(true);
  await tab.click('Reports');

  await tab.click('Reload the page');

  await expect.poll(tab.text).toContain('The server cannot be reached yet.');
});
