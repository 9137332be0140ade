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

it('starts from what is left on the unpaid jobs', async () => {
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

  await app.press('Every 2 weeks');

  await app.see('Apr 24, 2027');
  await app.see('May 8, 2027');
});

it('points out a total above what is left, and allows it', async () => {
  const app = await openPlan();

  await app.fill('Total', '700');

  await app.see(/^Only \$600\.00 is left on the ticked jobs/);
  await app.press('Save');
  await app.see('Installment plan saved');
});

it('refuses more than 60 installments', async () => {
  const app = await openPlan();

  await app.fill('Number of installments', '61');
  await app.press('Save');

  await app.see(/from 2 to 60/);
  expect((await app.savedBook()).records.installmentPlans.size).toBe(0);
});

it('rounds the installments when asked', async () => {
  const app = await openPlan();
  await app.fill('Total', '500');

  await app.press('Round the installments');
  await app.press('Save');

  await app.findByLabelText(/^Installment 2, \$165\.00/);
  await app.findByLabelText(/^Installment 3, \$170\.00/);
});

it('makes a plan, and rolls 150 over on it, for a customer with no jobs', async () => {
  const app = await openPlan({jobs: []});
  await app.fill('Total', '300');
  await app.press('Save');

  await app.press('Mark paid: Installment 1');
  await app.fill('Amount', '150');
  await app.press('Save');

  await app.findByLabelText(/^Installment 1, \$100\.00, Paid/);
  await app.findByLabelText(
    /^Installment 2, \$100\.00, Partial.*\$50\.00 paid/,
  );
});

it('gives a plan whose job was deleted another job', async () => {
  const tap = aJob({customerId: customer.id, description: 'Tap'});
  const app = await openPlan({jobs: [job, tap]});
  await app.fill('Total', '600');
  await app.press('Save');
  await app.press('Jobs');
  await app.press(/^Boiler repair/);
  await app.press('Delete');
  await app.see('Job deleted. Its installments are no longer owed.');

  await app.press('Installments');
  await app.press('Change jobs');
  await app.press(/^Tap/, 'checkbox');
  await app.press('Save');

  await app.see('$0.00 of $600.00 paid · $100.00 not owed · $500.00 left');
});
