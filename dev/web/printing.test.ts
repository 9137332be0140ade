import {extractText} from 'unpdf';
import {expect, it} from 'vitest';

import {changesOf} from '../builders/book';
import {aCustomer, aJob} from '../builders/records';
import {PanelSuite} from './harness/PanelSuite';
import type {Tab} from './harness/Tab';

const panel = new PanelSuite();

const ali = aCustomer({name: 'Ali Tan'});
const BOOK = changesOf({
  customers: [ali, aCustomer({name: 'Cem Su'}), aCustomer({name: 'Oya Er'})],
  jobs: Array.from({length: 300}, (_, index) =>
    aJob({customerId: ali.id, description: `Room ${index + 1}`}),
  ),
});

/** The text of each page that the browser's own Print gives. */
async function print({page}: Tab): Promise<string[]> {
  const pdf = await page.pdf({preferCSSPageSize: true});
  return (await extractText(new Uint8Array(pdf))).text;
}

it('prints every row of a table', async () => {
  const {tab} = await panel.openDesk('/jobs?period=all', BOOK);
  await expect.poll(tab.text).toContain('300 entries');

  const pages = await print(tab);

  expect(pages.join(' ').match(/Room \d+/g)).toHaveLength(300);
});

it('prints the whole of an open statement, on the pages that it numbers', async () => {
  const {tab} = await panel.openDesk(`/customers/${ali.id}`, BOOK);
  await tab.click('Statement PDF');
  await expect.poll(tab.documentText).toContain('Room 300');

  const pages = await print(tab);

  expect(pages.join(' ').match(/Room \d+/g)).toHaveLength(300);
  expect(pages.at(-1)).toContain(`Page ${pages.length} of ${pages.length}`);
});

it("prints the selected customers' statements, a page each", async () => {
  const {tab} = await panel.openDesk('/', BOOK);
  await tab.field('Select Oya Er').check();
  await tab.field('Select Cem Su').check();
  await tab.click('Statements');
  await expect.poll(tab.documentText).toContain('Oya Er');

  expect(await print(tab)).toEqual([
    expect.stringContaining('Cem Su'),
    expect.stringContaining('Oya Er'),
  ]);
});
