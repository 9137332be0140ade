import {expect, it} from 'vitest';

import {PanelSuite} from './harness/PanelSuite';

const panel = new PanelSuite();

it('finds and opens a customer from any page with / and Enter', async () => {
  const {tab} = await panel.openDebtor();
  await tab.click('Activity');

  await tab.type('/oya{Enter}');

  await expect.poll(tab.balance).toBe('$500.00');
});

it("takes one customer's slip after another's with no mouse", async () => {
  const {tab} = await panel.openDebtor();
  await tab.click('Customers');

  await tab.type('joya{Enter}80{Tab}Tap{Control+Enter}');
  await tab.waitFor('Job saved: $80.00 · Oya Er · Tap');
  await tab.type('Cem Su{Enter}{Enter}');
  await tab.field('Amount').waitFor();
  await tab.type('45{Tab}Valve{Enter}');

  await expect
    .poll(tab.rows)
    .toEqual([
      expect.stringMatching(/Cem Su .* \$45\.00/),
      expect.stringMatching(/Oya Er .* \$580\.00/),
    ]);
});

it('saves once when Save is clicked twice', async () => {
  const {tab} = await panel.openDebtor();
  await tab.type('p100');

  await tab.page.getByRole('button', {name: 'Save', exact: true}).dblclick();
  await tab.waitFor('Payment saved');
  await tab.page.reload();

  await expect.poll(tab.balance).toBe('$400.00');
});

it('returns the focus to the button that opened a dialog', async () => {
  const {tab} = await panel.openDebtor();
  await tab.click('Add job');

  await tab.type('{Escape}');

  await expect.poll(tab.focused).toBe('Add job');
});

it('keeps typed text however often Escape is pressed', async () => {
  const {tab} = await panel.openDebtor();

  await tab.type('j80{Escape}{Escape}{Escape}');
  await tab.click('Keep editing');

  expect(await tab.field('Amount').inputValue()).toBe('80');
});

it('asks before a tab with typed text is closed', async () => {
  const {tab} = await panel.openDebtor();
  await tab.type('j80');

  const [question] = await Promise.all([
    tab.page.waitForEvent('dialog'),
    tab.page.close({runBeforeUnload: true}),
  ]);
  await question.dismiss();

  expect(question.type()).toBe('beforeunload');
});

it('undoes a deletion with Ctrl+Z', async () => {
  const {tab} = await panel.openDebtor();
  await tab.click('Delete');
  await tab.waitFor('Job deleted');

  await tab.type('{Control+z}');

  await expect.poll(tab.rowNames).toEqual(['Boiler service']);
});
