import {aBook} from '@ustapad/dev/builders/book';
import {
  aCustomer,
  aJob,
  aPayment,
  aPlan,
  aRegularJob,
  installmentsFor,
  TODAY,
} from '@ustapad/dev/builders/records';
import {expect, it} from 'vitest';

import {instantAt} from '../values/days';
import {monthOf} from '../values/periods';
import {agenda, calendarMarks, itemsOn} from './calendar';

const ali = aCustomer({nextAppointmentAt: instantAt('2027-03-12', '15:00')});
const oya = aCustomer({nextAppointmentAt: instantAt('2027-03-12', '09:00')});
const paidJob = aJob({customerId: oya.id, amount: 50, dueDate: '2027-03-20'});
const plan = aPlan({customerId: ali.id, total: 300, firstDue: TODAY});
const book = await aBook({
  customers: [ali, oya],
  jobs: [
    paidJob,
    aJob({customerId: oya.id, amount: 80, dueDate: '2027-03-12'}),
    aJob({customerId: ali.id, amount: 300, dueDate: '2027-03-25'}),
  ],
  payments: [aPayment({customerId: oya.id, amount: 50, jobId: paidJob.id})],
  installmentPlans: [plan],
  installments: installmentsFor(plan),
});

it('marks appointments and open dues, but no job that is paid or split', () => {
  expect(calendarMarks(book, monthOf(TODAY))).toEqual({
    '2027-03-10': {appointment: 0, installment: 1, job: 0},
    '2027-03-12': {appointment: 2, installment: 0, job: 1},
  });
});

it("lists a day's appointments by time, and then its dues", () => {
  expect(itemsOn(book, '2027-03-12')).toMatchObject([
    {kind: 'appointment', customer: oya},
    {kind: 'appointment', customer: ali},
    {kind: 'job', amount: 80},
  ]);
});

it('leaves empty days out of the agenda', () => {
  expect(agenda(book, TODAY, 7).map(({day}) => day)).toEqual([
    '2027-03-10',
    '2027-03-12',
  ]);
});

it('counts the next visit of each regular job that is not paused', async () => {
  const customer = aCustomer();
  const regularJobs = ['active', 'active', 'paused'].map(status =>
    aRegularJob({customerId: customer.id, status}),
  );

  const marks = calendarMarks(
    await aBook({customers: [customer], regularJobs}),
    monthOf(TODAY),
  );

  expect(marks[TODAY].appointment).toBe(2);
});
