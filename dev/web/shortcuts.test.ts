import {expect, it} from 'vitest';

import {PanelSuite} from './harness/PanelSuite';

const panel = new PanelSuite();

it('leaves the search box on Escape, so that shortcuts work again', async () => {
  const {tab} = await panel.openDebtor();

  await tab.type('/cem{Escape}nCem Su');

  expect(await tab.field('Name').inputValue()).toBe('Cem Su');
});

it("opens a new payment's receipt with R", async () => {
  const {tab} = await panel.openDebtor();
  await tab.type('p100{Enter}');
  await tab.waitFor(/Create receipt/);

  await tab.type('r');

  await expect.poll(tab.documentText).toContain('$100.00');
});
