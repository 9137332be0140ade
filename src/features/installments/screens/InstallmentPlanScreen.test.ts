import {aCustomer, aJob, TODAY} from '@ustapad/dev/builders/records';
import {launchApp} from '@ustapad/dev/phone/harness/launchApp';

const customer = aCustomer({name: 'Ali Demir'});
const job = aJob({customerId: customer.id, amount: 60_000});

async function openPlan(records = {}) {
  const app = await launchApp({
    book: {customers: [customer], jobs: [job], ...records},
    now: () => Date.parse(`${TODAY}T12:00`),
  });
  await app.press(/Ali Demir/);
  await app.press('Split into installments');
  return app;
}

it('starts from the balance', async () => {
  const app = await openPlan();

  expect(await app.findByLabelText('Total')).toHaveDisplayValue('600.00');
});

it('previews the amounts as the count is stepped', async () => {
  const app = await openPlan();

  await app.press('More installments');

  expect(await app.see('$150.00')).toHaveLength(4);
});

it('previews the dates of the chosen frequency', async () => {
  const app = await openPlan();

  await app.press('Biweekly');

  await app.see('24 Apr 2027');
  await app.see('8 May 2027');
});

it('points out a total above the balance, and allows it', async () => {
  const app = await openPlan();

  await app.fill('Total', '700');

  await app.see('This total is more than the balance of $600.00.');
  await app.press('Save');
  await app.see('Installment plan saved');
});

it('refuses more than 60 installments', async () => {
  const app = await openPlan();

  await app.fill('Number of installments', '61');
  await app.press('Save');

  await app.see(/from 2 to 60/);
});
