import {within} from '@testing-library/react-native';

import {aCustomer, aJob, TODAY} from '../../builders/records';
import {launchApp} from '../harness/launchApp';

const ali = aCustomer({name: 'Ali Kaya'});
const undatedOpening = aJob({
  customerId: ali.id,
  kind: 'opening',
  description: 'Opening balance',
  amount: 200_000,
});

let today;
let app;

async function openAli(jobs = []) {
  today = TODAY;
  app = await launchApp({
    book: {customers: [ali], jobs},
    now: () => Date.parse(`${today}T12:00`),
  });
  await app.press(/Ali Kaya/);
}

async function reopenOn(day) {
  today = day;
  app = await app.restart();
  await app.press(/Ali Kaya/);
}

async function jobRow(name) {
  return within(await app.findByRole('button', {name}));
}

async function typeJob(description, amount) {
  await app.press('Add job');
  await app.fill('Amount', amount);
  await app.fill('Description', description);
}

async function sellOnInstallments(description, amount) {
  await typeJob(description, amount);
  await app.press('Save');
  await app.press('Split into installments');
  await app.fill('Total', amount);
  await app.press('Save');
  await app.see('Installment plan saved');
}

it('leaves nothing overdue tomorrow when a job is paid on the spot, beside an opening balance', async () => {
  await openAli([undatedOpening]);
  await typeJob('Tap', '500');
  await app.press('Same day');
  await app.press('Save');
  await app.press('Add payment');
  await app.fill('Amount', '500');
  await app.press('Save');
  await app.findByLabelText('Balance: $2,000.00');

  await reopenOn('2027-03-11');

  expect((await jobRow('Tap')).getByText('Paid')).toBeVisible();
  expect(app.queryByText(/overdue since/)).toBeNull();
});

it('leaves nothing overdue when a first installment is paid on time, beside an opening balance', async () => {
  await openAli([undatedOpening]);
  await sellOnInstallments('Boiler', '3000');
  await reopenOn('2027-04-10');
  await app.press('Add payment');
  await app.press('Save');
  await app.findByLabelText('Balance: $4,000.00');

  await reopenOn('2027-04-11');

  await app.press('Jobs');
  await app.see(/\$2,000\.00 left in installments/);
  expect(app.queryByText(/overdue since/)).toBeNull();
});

it('runs two plans for a customer who buys a second thing on installments', async () => {
  await openAli();
  await sellOnInstallments('Boiler', '3000');

  await sellOnInstallments('Radiators', '600');

  await app.see('$0.00 of $3,000.00 paid · $3,000.00 left');
  await app.see('$0.00 of $600.00 paid · $600.00 left');
  expect(app.getAllByText('Active')).toHaveLength(2);
});

it('owes a job that is added on the day that a plan was written off', async () => {
  await openAli();
  await sellOnInstallments('Boiler', '3000');
  await app.press('More');
  await app.press(/^Write off/);
  await app.fill('Amount', '3000');
  await app.press('Save');

  await typeJob('Tap', '200');
  await app.press('Save');

  expect((await jobRow('Tap')).getByText('Owed')).toBeVisible();
  expect((await jobRow('Boiler')).getByText('Written off')).toBeVisible();
  await app.press('Installments');
  expect(
    await app.findByText('$0.00 of $3,000.00 paid · $3,000.00 written off'),
  ).toBeVisible();
});
