import {instantAt} from '@ustapad/core/domain/values/days';
import {aCustomer, aRegularJob, TODAY} from '@ustapad/dev/builders/records';
import {launchApp} from '@ustapad/dev/phone/harness/launchApp';

const now = () => Date.parse(instantAt(TODAY, '12:00'));
const ali = aCustomer({name: 'Ali Kaya'});

async function openAli(book = {}) {
  const app = await launchApp({now, book: {customers: [ali], ...book}});
  await app.press(/Ali Kaya/);
  return app;
}

it('makes a regular job from the customer', async () => {
  const app = await openAli();

  await app.press('More');
  await app.press('New regular job');
  await app.fill('Description', 'Windows');
  await app.fill('Price', '15');
  await app.press('Tomorrow');
  await app.press('Save');

  await app.press('Details');
  expect(await app.see('Tomorrow · Every 4 weeks · $15.00')).toHaveLength(1);
});

it('books next year’s service by Repeat on the job form', async () => {
  const app = await openAli();

  await app.press('Add job');
  await app.fill('Amount', '90');
  await app.fill('Description', 'Boiler service');
  await app.press('Every year');
  await app.press('Save');

  await app.press('Details');
  expect(await app.see('Mar 10, 2028 · Every year · $90.00')).toHaveLength(1);
});

it('pauses a regular job', async () => {
  const app = await openAli({regularJobs: [aRegularJob({customerId: ali.id})]});

  await app.press('Details');
  await app.press(/Windows/);
  await app.press('Paused');
  await app.press('Save');

  expect(await app.see('Paused · Every 4 weeks · $15.00')).toHaveLength(1);
});

it('cancels the visit that is booked', async () => {
  const app = await openAli({
    customers: [
      {
        ...ali,
        nextAppointmentAt: instantAt('2027-03-20', '10:00'),
        appointmentPurpose: 'Quote',
      },
    ],
  });

  await app.press('Change the visit');
  await app.press('Cancel the visit');

  expect(await app.findByLabelText('Book a visit')).toBeVisible();
});
