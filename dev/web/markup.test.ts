import {updateSettings} from '@ustapad/core/data/actions/settings/settings';
import {expect, it} from 'vitest';

import {PanelSuite} from './harness/PanelSuite';
import type {Tab} from './harness/Tab';

const panel = new PanelSuite();

// Short enough for a tag's name. The panel draws no <q> of its own.
const MARKUP = '"><q onclick=x()>$t(a){{b}}';

const inEach = (...labels: string[]) =>
  Object.fromEntries(labels.map(label => [label, MARKUP]));

async function typeMarkupEverywhere() {
  const {tab, phone} = await panel.openDesk('/settings');
  // The form refuses this currency, but release 1 did not.
  await updateSettings(phone.account.db, {currency: '<q>'});
  await expect.poll(tab.text).toContain('<q>');
  await tab.enter('Edit', inEach('Business name', 'Phone', 'Address'));
  await tab.enter('Add payment details', inEach('Your own words or link'));
  await tab.click('Templates');
  await tab.enter('New template', {Name: MARKUP, Message: '<q>{name}'});
  await tab.click('New customer');
  await tab.fill(inEach('Name', 'Phone', 'Address', 'Notes'));
  await tab.enter('New group', inEach('Name'));
  await tab.enter('New tag', inEach('Name'));
  await tab.click('Save');
  await tab.waitFor('Details');
  await tab.enter('Add job', {Amount: '90', ...inEach('Description', 'Notes')});
  await tab.enter('Set an appointment');
  await tab.enter('Add payment', {Amount: '10', ...inEach('Note')});
  return tab;
}

async function elementsMadeFromMarkup({page}: Tab) {
  return (
    await Promise.all(page.frames().map(frame => frame.locator('q').all()))
  ).flat();
}

it('shows markup typed into every field as text on every page', async () => {
  const tab = await typeMarkupEverywhere();
  const pages =
    '/customers /jobs /payments /upcoming /activity /reports /settings/general /settings/labels /settings/templates';

  for (const path of [tab.page.url(), ...pages.split(' ')]) {
    await tab.page.goto(path);
    await expect.poll(tab.text, {message: path}).toContain(MARKUP);
    expect(await elementsMadeFromMarkup(tab), path).toEqual([]);
  }
}, 180_000);

it.each(['Create receipt', 'Statement PDF'])(
  'shows markup as text after "%s"',
  async button => {
    const tab = await typeMarkupEverywhere();

    await tab.click(button);

    await expect.poll(tab.documentText).toContain(MARKUP);
    expect(await elementsMadeFromMarkup(tab)).toEqual([]);
  },
);

it('shows markup in pasted cells as text', async () => {
  const {tab} = await panel.openDesk('/settings/import');

  await tab.fill({'Or paste cells': 'Name\tBalance\nIvy <q>Hale\t40'});
  await tab.click('Read the pasted cells');

  await expect.poll(tab.rows).toEqual(['Ivy <q>Hale $40.00']);
});

it('shows markup in a search as text', async () => {
  const {tab} = await panel.openDesk();

  await tab.click('New job');
  await tab.fill(inEach('Search name, phone, street or job'));

  await expect.poll(tab.text).toContain(`Add “${MARKUP}” as a new customer`);
});
