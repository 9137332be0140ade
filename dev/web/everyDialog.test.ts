import {dayOf} from '@ustapad/core/domain/values/days';
import {describe, expect, it} from 'vitest';

import {changesOf} from '../builders/book';
import {aCustomer, aJob, aPayment, aRegularJob} from '../builders/records';
import {newEmail} from '../server/HttpDevice';
import {aPng} from './harness/aPng';
import {PanelSuite} from './harness/PanelSuite';
import {seriousFindings} from './harness/seriousFindings';
import type {Tab} from './harness/Tab';

const panel = new PanelSuite();

const today = dayOf(Date.now());
const ali = aCustomer({name: 'Ali', phone: '202 555 0101'});
const customers = [ali, aCustomer({name: 'Bea'})];
const BOOK = changesOf({
  customers,
  jobs: [aJob({customerId: ali.id, description: 'Boiler', amount: 90_000})],
  payments: [aPayment({customerId: ali.id, amount: 10_000})],
  regularJobs: customers.map(({id}) =>
    aRegularJob({customerId: id, plannedDay: today}),
  ),
});

/** A form starts on a field, and any other dialog on something but Close. */
const GOOD_START = [
  'form :is(input, textarea, select):focus',
  ':focus:not(form *, [aria-label=Close])',
].join();

async function checkDialog(tab: Tab, name: string) {
  await tab.page.getByRole('dialog').last().waitFor();
  await tab.page.getByText('Loading…').first().waitFor({state: 'detached'});
  expect
    .soft(await tab.front.locator(GOOD_START).count(), `focus in ${name}`)
    .toBe(1);
  expect.soft(await seriousFindings(tab, 'dialog'), name).toEqual([]);
}

/** Checks the dialog that each button opens, going from one to the next, and then leaves them. */
async function visit(tab: Tab, ...buttons: string[]) {
  for (const button of buttons) {
    await tab.click(button);
    await checkDialog(tab, button);
  }
  while ((await tab.page.getByRole('dialog').count()) > 0)
    await tab.click('Close');
}

async function visitEach(tab: Tab, buttons: string[]) {
  for (const button of buttons) await visit(tab, button);
}

// Google's two dialogs are checked in google.test.ts, and the one that cannot load in notLoaded.test.ts.
describe(
  'the focus starts well, and axe finds nothing serious',
  {timeout: 300_000},
  () => {
    it("in a customer's dialogs", async () => {
      const {tab} = await panel.openDesk(`/customers/${ali.id}`, BOOK);

      await visitEach(tab, [
        'Add job',
        'Add payment',
        'Write off',
        'Split into installments',
        'Set an appointment',
        'Regular job',
        'Statement PDF',
        'Statement link',
        'Bill: Boiler',
        'Send a message',
      ]);
      await visit(tab, 'Edit', 'Delete');
      await visit(tab, 'Show how to pay', 'Add payment details');

      await tab.click('Merge');
      await checkDialog(tab, 'the customer picker');
      await tab.type('Bea{Enter}');
      await tab.front
        .getByRole('button', {name: 'Merge', exact: true})
        .waitFor();
      await checkDialog(tab, 'Merge');
    });

    it("in the dialogs of a job's photos, its plan and a payment's receipt", async () => {
      const {tab} = await panel.openDesk(`/customers/${ali.id}`, BOOK);
      await tab.click('Boiler');
      await tab
        .field('Add photos')
        .setInputFiles([await aPng(), await aPng(9, 9)]);
      await tab.click('Save');
      await visit(tab, '2 photos');

      await tab.enter('Split into installments: Boiler');
      await visit(tab, 'Change jobs');

      await tab.enter('Add payment');
      await visit(tab, 'Create receipt');
    });

    it("in the dialogs of the lists and the day's visits", async () => {
      const {tab} = await panel.openDesk('/payments/who-paid', BOOK);
      await visitEach(tab, ['Change the amount: Ali', 'Synced', 'Sign out']);

      await tab.click('Customers');
      await visitEach(tab, ['Set up', 'New customer']);
      await tab.click('Today: 2 visits');
      await visitEach(tab, [
        'Change price or method: Ali',
        'Move to another day: Ali',
        'Set the order of stops',
      ]);
      await visit(tab, 'Message everyone', 'Start with 2 customers', 'Stop');

      await tab.click('Bea');
      await visit(tab, 'Send a message');
    });

    it('in the dialogs for selected customers', async () => {
      const {tab} = await panel.openDesk('/customers', BOOK);
      await tab.field('Select all').check();

      await visitEach(tab, ['Remind', 'Statements', 'Group or tag']);
    });

    it('in the dialogs of Settings', async () => {
      const {tab} = await panel.openDesk('/settings/general');
      await visit(tab, 'Edit');
      await tab.click('Groups and tags');
      await visit(tab, 'New group');
      await tab.click('Templates');
      await visit(tab, 'New template');
      await tab.click('Account');
      await visitEach(tab, [
        'Change email',
        'Change password',
        'Rename',
        'Delete account',
      ]);
    });

    it('in the dialog that confirms an email address', async () => {
      const tab = await panel.openTab();
      await tab.page.goto('/register');
      await tab.fill({Email: newEmail(), Password: 'a long password'});
      await tab.click('Create account');

      await visit(tab, 'Confirm or correct it');
    });

    it('in the dialogs of a waiting book', async () => {
      const {tab, phone} = await panel.openDebtor();
      await phone.account.api.changePassword({
        currentPassword: phone.login.password,
        newPassword: 'another long password',
      });
      await tab.click("Can't sign in?");

      await visitEach(tab, ['Move to a new account', 'Erase from this device']);
    });
  },
);
