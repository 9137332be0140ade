import {addDays} from '@ustapad/core/domain/values/days';
import {expect, it} from 'vitest';

import {PanelSuite} from './harness/PanelSuite';

const panel = new PanelSuite();

it("takes a new owner from registering to the day's report", async () => {
  const tab = await panel.openTab({timezoneId: 'America/New_York'});
  await tab.page.goto('/register');
  await tab.fill({Email: 'day@ustapad.test', Password: 'a long test password'});
  await tab.click('Create account');

  await tab.enter('Add customer', {Name: 'Oya Er', 'Opening balance': '40'});
  await tab.waitFor('Details');
  await tab.enter('Add job', {Amount: '1,000', Description: 'New boiler'});
  await tab.enter('Add payment', {Amount: '650'});
  await tab.enter('Split into installments', {Total: '300'});
  await tab.enter('Mark paid');
  await tab.click('Reports');

  await expect
    .poll(tab.text)
    .toMatch(
      /Billed \$1,000\.00 .* Collected \$750\.00 .* Collection rate 75%/,
    );
});

it('takes a payment off the balance', async () => {
  const {tab} = await panel.openDebtor();

  await tab.enter('Add payment', {Amount: '200'});

  await expect.poll(tab.balance).toBe('$300.00');
});

it('shows a correction in Activity with both amounts', async () => {
  const {tab} = await panel.openDebtor();

  await tab.enter('Boiler service', {Amount: '450'});
  await tab.click('Activity');

  await expect
    .poll(tab.text)
    .toContain('Job corrected · Boiler service $500.00 $450.00');
});

it('shows an unreadable amount beside its field', async () => {
  const {tab} = await panel.openDebtor();

  await tab.type('p1,2,3{Enter}');

  await expect.poll(tab.text).toContain('Enter an amount such as 1,250.50.');
});

it('does not save a half-typed due date as no due date', async () => {
  const {tab} = await panel.openDebtor();
  await tab.type('j80{Tab}Tap');

  await tab.fill({'Due date': ''});
  await tab.field('Due date').focus();
  await tab.type('03{Enter}');

  await expect.poll(tab.text).toContain('Choose a date.');
  await tab.type('{Escape}');
  await tab.click('Discard');
  await expect.poll(tab.balance).toBe('$500.00');
});

it('brings a deleted job back with Undo', async () => {
  const {tab} = await panel.openDebtor();
  await tab.click('Delete');
  await tab.waitFor('No jobs yet');

  await tab.click('Undo');

  await expect.poll(tab.balance).toBe('$500.00');
});

it('brings a deleted customer back from Settings, with their debt', async () => {
  const {tab} = await panel.openDebtor();
  for (const button of ['Edit', 'Delete', 'Delete customer'])
    await tab.click(button);
  await tab.waitFor('No customers yet');

  for (const button of [
    'Settings',
    'Recently deleted',
    'Bring back',
    'Customers',
  ])
    await tab.click(button);

  await expect
    .poll(tab.rows)
    .toEqual([expect.stringMatching(/Oya Er .* \$500\.00/)]);
});

it('rolls an overpaid installment on to the next', async () => {
  const {tab} = await panel.openDebtor();
  await tab.enter('Split into installments', {Total: '300'});

  await tab.enter('Add payment', {Amount: '150'});

  await expect
    .poll(tab.rows)
    .toEqual([
      expect.stringContaining('Paid $100.00'),
      expect.stringContaining('Partial $100.00 $50.00 paid · $50.00 left'),
      expect.stringContaining('Pending $100.00'),
    ]);
});

it('brings a cancelled plan back with Undo', async () => {
  const {tab} = await panel.openDebtor();
  await tab.enter('Split into installments');
  await tab.click('Cancel plan');
  await tab.waitFor('Bring back');

  await tab.click('Undo');

  await expect.poll(tab.rows).toHaveLength(3);
});

it('keeps write-offs out of the money received', async () => {
  const {tab} = await panel.openDebtor();
  await tab.enter('Add payment', {Amount: '450'});
  await tab.enter('Write off');

  await tab.page.goto('/payments?period=all');

  await expect
    .poll(tab.text)
    .toContain('Received $450.00 Write-offs and opening credits $50.00');
});

it('totals only the jobs of the chosen period', async () => {
  const {tab} = await panel.openDebtor();
  await tab.enter('Add job', {
    Amount: '80',
    Description: 'Tap',
    Date: '2020-03-31',
  });

  await tab.page.goto('/jobs');
  await tab.click('Custom');
  await tab.fill({'First day': '2020-03-01', 'Last day': '2020-03-31'});

  await expect.poll(tab.text).toContain('Billed $80.00 Entries 1');
});

it('lists coming appointments and dues by day', async () => {
  const {tab, phone} = await panel.openDebtor();
  await tab.enter('Boiler service', {
    'Due date': addDays(phone.shown.today, 5),
  });
  await tab.enter('Set an appointment', {Time: '14:30'});

  await tab.click('Upcoming');

  await expect
    .poll(tab.rows)
    .toEqual([
      expect.stringContaining('Appointment 2:30 PM'),
      expect.stringContaining('Payment due Boiler service $500.00'),
    ]);
});
