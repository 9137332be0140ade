import {aBook} from '@ustapad/dev/builders/book';
import {
  aCustomer,
  aJob,
  anActivity,
  aPayment,
} from '@ustapad/dev/builders/records';
import {afterEach, beforeEach, describe, expect, it, vi} from 'vitest';

import {filterFeed, groupByDay} from '../activity/activityFeed';
import {calendarMarks} from '../calendar/calendar';
import {planReminders} from '../calendar/reminders';
import {periodReport} from '../reports/reports';
import {addDays, dayOf, daysBetween, instantAt, timeOf} from './days';
import {monthOf} from './periods';

const march = monthOf('2027-03-01');

describe.each([
  ['Europe/Istanbul', '2027-03-31T21:00:00.000Z'],
  ['America/Los_Angeles', '2027-04-01T07:00:00.000Z'],
  ['Pacific/Auckland', '2027-03-31T11:00:00.000Z'],
])('in %s', (zone, startOfApril) => {
  const endOfMarch = new Date(Date.parse(startOfApril) - 1).toISOString();
  const feed = [anActivity({at: startOfApril}), anActivity({at: endOfMarch})];

  beforeEach(() => {
    vi.stubEnv('TZ', zone);
  });
  afterEach(() => {
    vi.unstubAllEnvs();
  });

  it('the day changes at local midnight', () => {
    expect([endOfMarch, startOfApril].map(dayOf)).toEqual([
      '2027-03-31',
      '2027-04-01',
    ]);
  });

  it('a time is read on the local clock', () => {
    expect(instantAt('2027-04-01', '00:00')).toBe(startOfApril);
    expect(timeOf(endOfMarch)).toBe('23:59');
  });

  it('days are counted whole across a change of the clocks', () => {
    expect(addDays('2027-03-01', 45)).toBe('2027-04-15');
    expect(daysBetween('2027-03-01', '2027-04-15')).toBe(45);
  });

  it("a payment on a month's last day lands in that month", async () => {
    const customer = aCustomer();
    const payment = aPayment({
      customerId: customer.id,
      date: dayOf(endOfMarch),
      amount: 750,
    });
    const book = await aBook({customers: [customer], payments: [payment]});

    expect(periodReport(book, march).collected).toBe(750);
  });

  it('an appointment is marked on its local day', async () => {
    const customers = [endOfMarch, startOfApril].map(nextAppointmentAt =>
      aCustomer({nextAppointmentAt}),
    );

    expect(Object.keys(calendarMarks(await aBook({customers}), march))).toEqual(
      ['2027-03-31'],
    );
  });

  it('a due is announced at 09:00', async () => {
    const customer = aCustomer();
    const book = await aBook({
      customers: [customer],
      jobs: [aJob({customerId: customer.id, dueDate: '2027-04-01'})],
    });
    const midnight = Date.parse(startOfApril);

    expect(planReminders(book, midnight)[0]?.fireAt).toBe(
      midnight + 9 * 3_600_000,
    );
  });

  it('the feed is grouped by local day', () => {
    expect(groupByDay(feed).map(({day}) => day)).toEqual([
      '2027-04-01',
      '2027-03-31',
    ]);
  });

  it('the feed is filtered by local day', () => {
    expect(filterFeed(feed, {kind: null, period: march})).toMatchObject([
      {at: endOfMarch},
    ]);
  });
});
