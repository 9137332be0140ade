import {aCustomer, aJob} from '../../builders/records';
import {launchApp} from '../harness/launchApp';

it('4. Installment split: 1000.00 in 3 monthly parts from 31 January is 333.33, 333.33 and 333.34, due on the last day of each month', async () => {
  const customer = aCustomer({name: 'Ali Demir'});
  const job = aJob({customerId: customer.id, amount: 100_000});
  const app = await launchApp({
    book: {customers: [customer], jobs: [job]},
    now: () => Date.parse('2027-01-10T12:00'),
  });
  await app.press(/Ali Demir/);
  await app.press('Split into installments');

  await app.fill('Total', '1000.00');
  await app.fill('Number of installments', '3');
  await app.press('Monthly');
  await app.press('First due date');
  await app.press('Previous month');
  await app.press('Sunday, January 31, 2027');
  await app.press('Save');

  await app.findByLabelText(/^Installment 1, \$333\.33, .*Jan 31, 2027/);
  await app.findByLabelText(/^Installment 2, \$333\.33, .*Feb 28, 2027/);
  await app.findByLabelText(/^Installment 3, \$333\.34, .*Mar 31, 2027/);
});

it('7. Denied contacts permission: Import explains how to allow it, and the app carries on', async () => {
  const app = await launchApp();
  app.services.contacts.isAllowed = false;

  await app.press('Import from contacts');

  await app.see(/Open settings, allow Contacts/);
  await app.press('Back');
  await app.see('No customers yet');
});
