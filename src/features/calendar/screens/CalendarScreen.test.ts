import {instantAt} from '@ustapad/core/domain/values/days';
import {
  aCustomer,
  aJob,
  aPlan,
  installmentsFor,
  TODAY,
} from '@ustapad/dev/builders/records';
import {launchApp} from '@ustapad/dev/phone/harness/launchApp';

const ali = aCustomer({
  name: 'Ali Demir',
  nextAppointmentAt: instantAt('2027-03-12', '14:30'),
});
const oya = aCustomer({name: 'Oya Koç'});
const jobs = [
  aJob({customerId: ali.id, amount: 50_000, dueDate: '2027-03-05'}),
  aJob({customerId: oya.id, amount: 30_000}),
];
const plan = aPlan({
  customerId: oya.id,
  total: 30_000,
  count: 3,
  firstDue: '2027-03-12',
});

function launchWith(notifications) {
  return launchApp({
    book: {
      customers: [ali, oya],
      jobs,
      installmentPlans: [plan],
      installments: installmentsFor(plan),
    },
    now: () => Date.parse(`${TODAY}T12:00`),
    prepare: services => Object.assign(services.notifications, notifications),
  });
}

async function openCalendar(notifications = {}) {
  const app = await launchWith(notifications);
  await app.press('Calendar');
  return app;
}

it('marks each day with the kinds of thing that it holds', async () => {
  const app = await openCalendar();

  await app.findByLabelText('Friday, March 5, 2027, Payment due');
  await app.findByLabelText(
    'Friday, March 12, 2027, Appointment, Installment due',
  );
});

it('lists a day’s items with their times and amounts', async () => {
  const app = await openCalendar();

  await app.press(/March 12, 2027/);

  expect(await app.findByRole('button', {name: /Ali Demir/})).toHaveTextContent(
    /2:30 PM/,
  );
  expect(await app.findByRole('button', {name: /Oya Koç/})).toHaveTextContent(
    /\$100\.00.*Installment 1 of 3/,
  );
});

it('says in a word that a past due is overdue', async () => {
  const app = await openCalendar();

  await app.press(/Friday, March 5/);

  await app.see('Overdue');
});

it('opens an item’s customer', async () => {
  const app = await openCalendar();
  await app.press(/March 12, 2027/);

  await app.press(/Oya Koç/);

  await app.findByLabelText('Balance: $300.00');
});

it('comes back from another month with Today', async () => {
  const app = await openCalendar();
  await app.press('Next month');
  await app.findByLabelText('Monday, April 12, 2027, Installment due');

  await app.press('Today');

  expect(await app.findByLabelText('Wednesday, March 10, 2027')).toBeSelected();
});

it('folds to a week, and goes on a week at a time', async () => {
  const app = await openCalendar();
  await app.press('Show only the week');

  await app.press('Next week');

  expect(await app.findByLabelText('Wednesday, March 17, 2027')).toBeSelected();
  expect(app.queryByLabelText(/March 12, 2027/)).toBeNull();
});

it('opens the chosen day’s list', async () => {
  const app = await openCalendar();
  await app.press(/March 12, 2027/);

  await app.press('Mar 12, 2027: 1 visit');

  await app.findByLabelText('Done: Ali Demir');
});

it('sets an appointment on the chosen day', async () => {
  const app = await openCalendar();
  await app.press(/March 18, 2027/);
  await app.press('Set an appointment');
  await app.press(/Oya Koç/);
  await app.press('Time');
  await app.fill('HH:mm', '16:15');
  await app.press('Done');

  await app.press('Save');

  await app.findByLabelText('Thursday, March 18, 2027, Appointment');
  await app.see('4:15 PM');
});

it('finds the customer for an appointment by their street', async () => {
  const others = Array.from({length: 9}, (_, index) =>
    aCustomer({name: `Neighbour ${index}`}),
  );
  const ada = aCustomer({name: 'Ada Lane', address: '4 Acacia Avenue'});
  const app = await launchApp({book: {customers: [...others, ada]}});
  await app.press('Calendar');
  await app.press('Set an appointment');

  await app.fill('Search', 'acacia');

  expect(await app.findByRole('radio')).toHaveTextContent(/Ada Lane/);
});

it('says when an appointment will replace the one that the customer has', async () => {
  const app = await openCalendar();
  await app.press('Set an appointment');

  await app.press(/Ali Demir/);

  await app.see('This replaces their appointment on Mar 12, 2027, 2:30 PM.');
});

it('shows a banner once the user has refused notifications', async () => {
  const app = await openCalendar({answer: 'denied'});

  await app.see(/Notifications are off/);
});

it('drops the banner when the user is back from allowing notifications', async () => {
  const app = await openCalendar({status: 'denied'});
  await app.press('Open settings');
  app.device.setInFront(false);

  app.services.notifications.status = 'granted';
  app.device.setInFront(true);

  await app.seeNo(/Notifications are off/);
});

it('offers the exact-alarm setting while reminders may be late', async () => {
  const app = await launchWith({status: 'granted', isExact: false});
  await app.press('Not now');
  await app.press('Calendar');

  await app.press('Allow alarms');

  expect(app.services.notifications.isExact).toBe(true);
});
