import {expect, it} from 'vitest';

import {changesOf} from '../builders/book';
import {aCustomer, aJob} from '../builders/records';
import {PanelSuite} from './harness/PanelSuite';

const panel = new PanelSuite();

const customers = [
  aCustomer({name: 'Ali', phone: '202 555 0101'}),
  aCustomer({name: 'Bea'}),
  aCustomer({name: 'Cem', phone: '202 555 0103'}),
];
const jobs = customers.map(({id}) =>
  aJob({customerId: id, date: '2020-01-01', dueDate: '2020-01-01'}),
);

/** WhatsApp's page is answered here, and `opened` collects the numbers that it was asked for. */
async function startReminding() {
  const {tab} = await panel.openDesk(
    '/customers?overdue=true',
    changesOf({customers: [...customers, aCustomer({name: 'Dan'})], jobs}),
  );
  const opened: (string | null)[] = [];
  await tab.page.context().route('https://api.whatsapp.com/**', route => {
    opened.push(new URL(route.request().url()).searchParams.get('phone'));
    return route.fulfill({body: ''});
  });
  await tab.click('Remind them');
  await tab.click('Start with 3 customers');
  return {tab, opened};
}

async function linkOf(tab, name) {
  return decodeURIComponent(
    await tab.page.getByRole('link', {name}).getAttribute('href'),
  );
}

it('reminds the filtered customers in turn, and skips one without a phone', async () => {
  const {tab, opened} = await startReminding();

  await tab.click('Open WhatsApp');
  await tab.waitFor(/Customer 3 of 3/);
  await tab.click('Open WhatsApp');

  await expect.poll(tab.text).toContain('1 skipped');
  await expect.poll(() => opened).toEqual(['12025550101', '12025550103']);
});

it('passes over nobody on a double click', async () => {
  const {tab} = await startReminding();

  await tab.page
    .getByRole('link', {name: 'Open WhatsApp'})
    .dblclick({delay: 150});

  await tab.waitFor(/Customer 3 of 3/);
  await tab.click('Stop');
  await expect.poll(tab.text).toContain('1 opened');
});

it('leaves someone who was just reminded unticked', async () => {
  const {tab} = await startReminding();
  await tab.click('Open WhatsApp');
  await tab.waitFor(/Customer 3 of 3/);
  await tab.click('Stop');
  await tab.click('Done');

  await tab.click('Remind them');

  await expect.poll(tab.text).toContain('Start with 2 customers');
});

it('writes an email once the customer has an address', async () => {
  const {tab} = await panel.openDebtor();
  await tab.enter('Edit', {Email: 'oya@example.com'});
  await tab.click('Send a message');

  await tab.click('Email');

  expect(await linkOf(tab, 'Send as email')).toMatch(
    /^mailto:oya@example\.com\?subject=.+&body=Hello Oya Er/,
  );
});

it('gives a statement’s email its recipient, subject and covering line', async () => {
  const {tab} = await panel.openDebtor();
  await tab.enter('Edit', {Email: 'oya@example.com'});

  await tab.click('Statement PDF');

  expect(await linkOf(tab, 'Write the email')).toBe(
    'mailto:oya@example.com?subject=Account statement&body=Hello Oya Er, your account statement is attached.',
  );
});
