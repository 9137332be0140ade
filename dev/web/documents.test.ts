import {readFile} from 'node:fs/promises';
import {expect, it} from 'vitest';

import {PanelSuite} from './harness/PanelSuite';

const panel = new PanelSuite();

it('shows a statement with each line and the closing balance', async () => {
  const {tab} = await panel.openDebtor();
  await tab.enter('Add payment', {Amount: '200'});

  await tab.click('Statement PDF');

  await expect
    .poll(tab.documentText)
    .toMatch(
      /Closing balance \$300\.00 .* Boiler service 500\.00 500\.00 .* Cash 200\.00 300\.00/,
    );
});

it('prints the statement in its own styles, under its file name', async () => {
  const {tab} = await panel.openDebtor();
  await tab.click('Statement PDF');
  await expect.poll(tab.documentText).toContain('Boiler service');
  const printed = await tab.page
    .locator('iframe')
    .evaluateHandle(({contentWindow: view}: HTMLIFrameElement) => {
      const seen = {};
      view!.print = () =>
        Object.assign(seen, {
          name: document.title,
          layout: view!.getComputedStyle(view!.document.querySelector('table')!)
            .tableLayout,
        });
      return seen;
    });

  await tab.click('Print or save as PDF');

  expect(await printed.jsonValue()).toEqual({
    name: expect.stringMatching(/^account-statement-oya-er-/),
    layout: 'fixed',
  });
});

it('offers a numbered receipt after a payment', async () => {
  const {tab} = await panel.openDebtor();
  await tab.enter('Add payment');

  await tab.click('Create receipt');

  await expect.poll(tab.documentText).toContain('Receipt no. 1');
});

it("links to WhatsApp with the customer's number and a filled-in message", async () => {
  const {tab} = await panel.openDebtor();

  await tab.click('Send a message');

  const link = await tab.page
    .getByRole('link', {name: 'Open WhatsApp'})
    .getAttribute('href');
  expect(decodeURIComponent(link!)).toMatch(
    /^https:\/\/api\.whatsapp\.com\/send\?phone=905012345678&text=Hello Oya Er.*\$500\.00/s,
  );
});

it('points out a hole in a message before it goes', async () => {
  const {tab} = await panel.openDebtor();
  await tab.click('Send a message');

  await tab.click('Overdue payment');

  await expect
    .poll(tab.text)
    .toContain('Nothing is overdue, so the overdue amount is left blank.');
});

it('exports the customers as CSV with a byte order mark', async () => {
  const {tab} = await panel.openDebtor();
  await tab.click('Reports');

  const csv = await readFile(
    await tab.download('Export customers CSV'),
    'utf8',
  );

  expect(csv).toMatch(/^\uFEFF.*Name.*Oya Er.*500\.00/s);
});
