import {addDays, addMonths} from '@ustapad/core/domain/values/days';
import {expect, it} from 'vitest';

import {changesOf} from '../builders/book';
import {aCustomer, aJob} from '../builders/records';
import {PanelSuite} from './harness/PanelSuite';

const panel = new PanelSuite();
const ali = aCustomer({name: 'Ali Kaya'});
const undatedOpening = aJob({
  customerId: ali.id,
  kind: 'opening',
  description: 'Opening balance',
  date: '2020-01-01',
  amount: 200_000,
});

async function openAli(jobs = []) {
  const book = changesOf({customers: [ali], jobs});
  const {tab, phone} = await panel.openDesk(`/customers/${ali.id}`, book);
  return {tab, today: phone.shown.today};
}

async function reopenOn(tab, day) {
  await tab.page.clock.setSystemTime(new Date(`${day}T12:00`));
  await tab.page.goto(`/customers/${ali.id}`);
}

async function sellOnInstallments(tab, description, amount) {
  await tab.enter('Add job', {Amount: amount, Description: description});
  await tab.enter('Split into installments', {Total: amount});
}

it('leaves nothing overdue tomorrow when a job is paid on the spot, beside an opening balance', async () => {
  const {tab, today} = await openAli([undatedOpening]);
  await tab.enter('Add job', {
    Amount: '500',
    Description: 'Tap',
    'Due date': today,
  });
  await tab.enter('Add payment', {Amount: '500'});

  await reopenOn(tab, addDays(today, 1));

  await expect.poll(tab.text).toContain('Tap Paid $500.00');
  expect(await tab.text()).not.toContain('overdue since');
});

it('leaves nothing overdue when a first installment is paid on time, beside an opening balance', async () => {
  const {tab, today} = await openAli([undatedOpening]);
  await sellOnInstallments(tab, 'Boiler', '3000');
  await tab.enter('Add payment');

  await reopenOn(tab, addDays(addMonths(today, 1), 1));

  await expect
    .poll(tab.text)
    .toContain('Boiler In installments $3,000.00 $2,000.00 left');
  expect(await tab.text()).not.toContain('overdue since');
});

it('is overdue by a missed installment alone', async () => {
  const {tab, today} = await openAli([undatedOpening]);
  await sellOnInstallments(tab, 'Boiler', '3000');

  await reopenOn(tab, addDays(addMonths(today, 1), 1));

  await expect.poll(tab.text).toContain('$1,000.00 overdue since');
});

it('runs two plans for a customer who buys a second thing on installments', async () => {
  const {tab} = await openAli();
  await sellOnInstallments(tab, 'Boiler', '3000');

  await sellOnInstallments(tab, 'Radiators', '600');

  await expect
    .poll(tab.text)
    .toMatch(
      /Boiler 3 installments · Monthly Active.*Radiators 3 installments · Monthly Active/,
    );
});

it('owes a job that is added on the day that a plan was written off', async () => {
  const {tab} = await openAli();
  await sellOnInstallments(tab, 'Boiler', '3000');
  await tab.enter('Write off', {Amount: '3000'});

  await tab.enter('Add job', {Amount: '200', Description: 'Tap'});

  await tab.waitFor('$0.00 of $3,000.00 paid · $3,000.00 written off');
  await tab.page.goto(`/customers/${ali.id}`);
  await expect
    .poll(tab.rows)
    .toEqual([
      expect.stringMatching(/Tap .*Owed \$200\.00/),
      expect.stringContaining('Boiler Written off'),
    ]);
});

it("splits one job from its own row, and changes the plan's jobs later", async () => {
  const {tab} = await openAli([undatedOpening]);
  await tab.enter('Add job', {Amount: '900', Description: 'Boiler'});
  await tab.enter('Split into installments: Boiler');

  await tab.click('Change jobs');
  await tab.front.getByRole('checkbox', {name: 'Opening balance'}).check();
  await tab.click('Save');

  await expect
    .poll(tab.text)
    .toMatch(/Opening balance, Boiler 3 installments.*\$900\.00 left/);
});
