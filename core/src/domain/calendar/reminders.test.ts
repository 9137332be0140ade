import {aBook} from '@ustapad/dev/builders/book';
import {
  aCustomer,
  aJob,
  aPayment,
  aRegularJob,
  someSettings,
  TODAY,
} from '@ustapad/dev/builders/records';
import {expect, it} from 'vitest';

import {addDays, instantAt} from '../values/days';
import {planReminders, recentReminders} from './reminders';

const todayAt = (time: string) => Date.parse(instantAt(TODAY, time));
const noon = todayAt('12:00');
const ali = aCustomer({name: 'Ali'});
const oya = aCustomer({name: 'Oya'});
const customers = [ali, oya];
const jobDue = (dueDate: string, {id} = ali) =>
  aJob({customerId: id, dueDate, amount: 100});

it('reminds of an appointment by the lead time', async () => {
  const customer = aCustomer({nextAppointmentAt: instantAt(TODAY, '15:00')});
  const book = await aBook({
    customers: [customer],
    settings: [someSettings({reminderLeadMinutes: 30})],
  });

  expect(planReminders(book, noon)).toMatchObject([
    {fireAt: todayAt('14:30'), target: {customerId: customer.id}},
  ]);
});

it('reminds halfway to a visit that was booked inside the lead time', async () => {
  const book = await aBook({
    customers: [
      aCustomer({
        nextAppointmentAt: instantAt(TODAY, '12:40'),
        updatedAt: instantAt(TODAY, '12:00'),
      }),
    ],
    settings: [someSettings({reminderLeadMinutes: 60})],
  });

  expect(planReminders(book, noon)).toMatchObject([{fireAt: todayAt('12:20')}]);
});

it('gives visits without a time one reminder in the morning', async () => {
  const book = await aBook({
    customers,
    regularJobs: customers.map(({id}) => aRegularJob({customerId: id})),
  });

  expect(planReminders(book, todayAt('06:00'))).toMatchObject([
    {
      fireAt: todayAt('07:30'),
      customerNames: ['Ali', 'Oya'],
      target: {visitsOn: TODAY},
    },
  ]);
});

it("leads to the customer when a day's dues are all theirs", async () => {
  const book = await aBook({
    customers,
    jobs: [jobDue('2027-09-01'), jobDue('2027-09-01')],
  });

  expect(planReminders(book, noon)).toMatchObject([
    {amount: 200, target: {customerId: ali.id}},
  ]);
});

it('leads to the day when several customers are due', async () => {
  const book = await aBook({
    customers,
    jobs: [jobDue('2027-03-11', ali), jobDue('2027-03-11', oya)],
  });

  expect(planReminders(book, noon)).toMatchObject([
    {customerNames: ['Ali', 'Oya'], target: {day: '2027-03-11'}},
  ]);
});

it('plans nothing for a time that has passed', async () => {
  const book = await aBook({customers, jobs: [jobDue(TODAY)]});

  expect(planReminders(book, todayAt('09:00'))).toEqual([]);
});

it('plans nothing for a job that is paid', async () => {
  const book = await aBook({
    customers,
    jobs: [jobDue('2027-03-11')],
    payments: [aPayment({customerId: ali.id, amount: 100})],
  });

  expect(planReminders(book, noon)).toEqual([]);
});

it.each([1, 7])(
  'keeps the soonest 50 of dues that lie %i days apart',
  async gap => {
    const days = Array.from({length: 70}, (_, index) =>
      addDays(TODAY, 1 + index * gap),
    );
    const book = await aBook({customers, jobs: days.map(day => jobDue(day))});

    expect(planReminders(book, noon).map(({id}) => id)).toEqual(
      days.slice(0, 50).map(day => `due-${day}`),
    );
  },
);

it.each([
  ['08:59', 0],
  ['09:05', 1],
  ['13:00', 0],
])('at %s counts %i reminders of 09:00 as recent', async (time, count) => {
  const book = await aBook({customers, jobs: [jobDue(TODAY)]});

  expect(recentReminders(book, todayAt(time))).toHaveLength(count);
});

it('has no recent reminder for a debt that has since been paid', async () => {
  const book = await aBook({
    customers,
    jobs: [jobDue(TODAY)],
    payments: [aPayment({customerId: ali.id, amount: 100})],
  });

  expect(recentReminders(book, todayAt('09:05'))).toEqual([]);
});
