import {readFile} from 'node:fs/promises';

import {expect, it} from 'vitest';

import {PanelSuite} from './harness/PanelSuite';

const panel = new PanelSuite();

async function payWhilePushes(answer) {
  const {tab} = await panel.openDebtor();
  await tab.page.route('**/sync', answer);
  await tab.enter('Add payment', {Amount: '200'});
  return tab;
}

const failAtProxy = route => route.fulfill({status: 502, body: 'Bad Gateway'});

async function areRefused(route) {
  const {changes} = route.request().postDataJSON();
  const reply = await (await route.fetch({postData: {changes: []}})).json();
  const refused = changes.map(({record}) => ({
    id: record.id,
    code: 'record_limit',
  }));
  await route.fulfill({json: {...reply, refused}});
}

it('does not say that it is up to date after a refusal', async () => {
  const tab = await payWhilePushes(areRefused);

  await tab.click('Not synced');

  await expect.poll(tab.text).toContain('The server refused some changes');
});

it('says what to do about a fault of the server', async () => {
  const tab = await payWhilePushes(failAtProxy);

  await tab.click('Server error');

  await expect.poll(tab.text).toContain('tell whoever runs your server');
});

it('offers the log of a fault in Settings', async () => {
  const tab = await payWhilePushes(failAtProxy);
  await tab.waitFor('Server error');

  await tab.page.getByRole('link', {name: 'Settings'}).click();
  const path = await tab.download('Download the error log');

  expect(await readFile(path, 'utf8')).toContain('sync: unavailable');
});
