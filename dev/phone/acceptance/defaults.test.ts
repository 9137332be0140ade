import {addDays, instantAt} from '@ustapad/core/domain/values/days';

import {
  aCustomer,
  aJob,
  aPayment,
  someSettings,
  TODAY,
} from '../../builders/records';
import {launchApp} from '../harness/launchApp';
import {sharedPdfText} from '../harness/sharedPdfText';

const noonOf = day => () => Date.parse(instantAt(day, '12:00'));
const now = noonOf(TODAY);
const ali = aCustomer({name: 'Ali Kaya'});
const customerId = ali.id;

async function typeJobForAli(amount) {
  const app = await launchApp({now, book: {customers: [ali]}});
  await app.press(/Ali Kaya/);
  await app.press('Add job');
  await app.fill('Amount', amount);
  await app.fill('Description', 'New boiler');
  return app;
}

it('shows a job billed on default settings as overdue five weeks later', async () => {
  const app = await typeJobForAli('500');
  await app.press('Save');
  await app.see('Job saved');

  const later = await launchApp({
    login: app.login,
    now: noonOf(addDays(TODAY, 35)),
  });

  expect(await later.findByLabelText('Overdue: $500.00')).toBeVisible();
});

it("leaves 4,000 on the receipt for a deposit of 1,000 on next week's job", async () => {
  const app = await typeJobForAli('5000');
  await app.press('Date');
  await app.press('Wednesday, March 17, 2027');
  await app.press('Save');
  await app.press('Add payment');
  await app.fill('Amount', '1000');
  await app.press('Save');

  await app.press('Create receipt');

  expect(await sharedPdfText(app)).toContain('Remaining balance $4,000.00');
});

it('asks an account with no term to date its debts, and can undo that', async () => {
  const settings = [someSettings({paymentTermDays: null, currency: '$'})];
  const jobs = [
    aJob({customerId, amount: 50_000, date: '2027-01-10', dueDate: null}),
  ];
  const app = await launchApp({now, book: {settings, customers: [ali], jobs}});
  await app.press('Set due dates');
  await app.findByLabelText('Overdue: $500.00');

  await app.press('Undo');

  expect(await app.findByLabelText('Overdue: $0.00')).toBeVisible();
});

it('does not leave a customer owing the 40 that was handed back', async () => {
  const entry = {customerId, amount: 10_000};
  const app = await launchApp({
    now,
    book: {customers: [ali], jobs: [aJob(entry)], payments: [aPayment(entry)]},
  });
  await app.press(/Ali Kaya/);
  await app.press('More');
  await app.press(/^Refund/);
  await app.fill('Amount', '40');
  await app.see('Also lower the bill by $40.00');

  await app.press('Save');

  await app.findByLabelText('Paid: $60.00');
  expect(app.getByLabelText('Balance: $0.00')).toBeVisible();
});

it('offers no refund of a write-off whose job is gone, and says why', async () => {
  const payments = [aPayment({customerId, amount: 5000, kind: 'write_off'})];
  const app = await launchApp({now, book: {customers: [ali], payments}});

  await app.press(/Ali Kaya/);

  await app.see(/^\$50\.00 of this is a write-off with no debt left/);
  expect(app.queryByText('Refund')).toBeNull();
});
