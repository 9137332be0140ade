import {instantAt} from '@ustapad/core/domain/values/days';
import {aCustomer, aRegularJob, TODAY} from '@ustapad/dev/builders/records';
import {launchApp} from '@ustapad/dev/phone/harness/launchApp';

const ali = aCustomer({name: 'Ali', address: '4 Mill Lane', stopOrder: 1});
const oya = aCustomer({
  name: 'Oya',
  stopOrder: 2,
  nextAppointmentAt: instantAt(TODAY, '14:30'),
  appointmentPurpose: 'Boiler service',
});
const can = aCustomer({name: 'Can', stopOrder: 3});

async function openToday() {
  const app = await launchApp({
    book: {
      customers: [ali, oya, can, aCustomer({name: 'Not visited'})],
      regularJobs: [
        aRegularJob({customerId: ali.id}),
        aRegularJob({customerId: can.id, plannedDay: '2027-03-08'}),
      ],
    },
    now: () => Date.parse(`${TODAY}T08:00`),
  });
  await app.press('Today: 3 visits, 1 missed');
  return app;
}

it('leaves a done visit in place, where it can be undone', async () => {
  const app = await openToday();
  await app.press('Done and paid: Ali');
  await app.see('Paid · Cash');

  await app.press('Undo: Ali');

  await app.findByLabelText('Done: Ali');
  await app.findByLabelText('Billed: $0.00');
});

it('takes another price and method for this once', async () => {
  const app = await openToday();
  await app.press('More: Ali');
  await app.press(/Change price or method/);
  await app.fill('Price', '20');
  await app.press('Card');

  await app.press(/^Mark as done$/);

  await app.see('Paid · Card');
  await app.findByLabelText('Collected: $20.00');
});

it('bills a one-off visit through the job form', async () => {
  const app = await openToday();
  await app.press('Done: Oya');
  await app.fill('Amount', '90');

  await app.press('Save');

  await app.findByLabelText('Billed: $90.00');
});

it('moves what is left of the day', async () => {
  const app = await openToday();
  await app.press('Done: Ali');
  await app.press('More');
  await app.press(/Move the rest of the day/);

  await app.press('Thursday, March 11, 2027');

  await app.see('2 visits moved to Mar 11, 2027');
  await app.see('Done: 1 of 1');
});

it('puts a stop in another one’s place with two taps', async () => {
  const app = await openToday();
  await app.press('More');
  await app.press(/Set the order of stops/);

  await app.press('2. Oya');
  await app.press('1. Ali');

  await app.findByLabelText('1. Oya');
});

it('starts a bulk message with those on the list ticked', async () => {
  const app = await openToday();
  await app.press('More');
  await app.press(/Message everyone/);

  await app.press(/Coming tomorrow/);

  expect(await app.findByRole('checkbox', {name: /Select all/})).toBeChecked();
  await app.see('3 customers');
});
