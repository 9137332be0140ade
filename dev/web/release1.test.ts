import {expect, it} from 'vitest';

import {batches} from '../releases/1/browser.json';
import {PanelSuite} from './harness/PanelSuite';

const panel = new PanelSuite();

/** Runs in the page. */
function writeAsRelease1(rows) {
  return new Promise(resolve => {
    const request = indexedDB.open('ustapad', 1);
    request.onupgradeneeded = () => {
      const store = request.result.createObjectStore('batches');
      rows.forEach(({key, value}) => store.put(value, key));
      request.result.createObjectStore('photos');
    };
    request.onsuccess = () => resolve(request.result.close());
  });
}

it('opens the book that release 1 left in the browser, with its unsent payment', async () => {
  const tab = await panel.openTab();
  await tab.page.route('/favicon.ico', route => route.fulfill());
  await tab.page.goto('/health');
  await tab.page.evaluate(writeAsRelease1, batches);
  // This server never had that session, so it is kept from saying so.
  await tab.page.route(/\/(auth|sync|account)/, () => undefined);

  await tab.page.goto('/');
  await tab.click('Ayşe Çelik');

  await expect.poll(tab.text).toContain('₺550.00');
});

it('waits for a tab of release 1 to be closed, and says so', async () => {
  const tab = await panel.openTab();
  await tab.page.context().route('/favicon.ico', route => route.fulfill());
  const oldTab = await tab.page.context().newPage();
  await oldTab.goto('/health');
  await oldTab.evaluate(writeAsRelease1, []);
  await oldTab.evaluate(
    () =>
      new Promise(resolve => {
        window.held = indexedDB.open('ustapad', 1);
        window.held.onsuccess = () => resolve(null);
      }),
  );

  await tab.page.goto('/');
  await expect.poll(tab.text).toContain('Close its other tabs');
  await oldTab.close();

  await expect.poll(tab.text).toContain('Sign in');
});
