import {anActivity} from '@ustapad/dev/builders/records';
import {expect, it} from 'vitest';

import {instantAt} from '../values/days';
import {filterFeed, groupByDay} from './activityFeed';

const deleted = anActivity({
  type: 'payment_deleted',
  at: instantAt('2027-03-10', '17:00'),
});
const paid = anActivity({
  type: 'payment_added',
  at: instantAt('2027-03-10', '00:00'),
});
const billed = anActivity({
  type: 'job_added',
  at: instantAt('2027-03-02', '12:00'),
});
const feed = [deleted, paid, billed];

it('counts a deletion as the same kind of line as the entry', () => {
  expect(filterFeed(feed, {kind: 'payments', period: null})).toEqual([
    deleted,
    paid,
  ]);
});

it.each(['payments', null] as const)(
  'stops at the limit when the kind is %s',
  kind => {
    expect(filterFeed(feed, {kind, period: null}, 1)).toEqual([deleted]);
  },
);

it('does not let reminders fill a page', () => {
  const reminded = anActivity({type: 'reminder_opened'});

  expect(
    filterFeed([reminded, ...feed], {kind: null, period: null}, 1),
  ).toEqual([reminded, deleted]);
});

it('gathers the lines of each day under it', () => {
  expect(groupByDay(feed)).toEqual([
    {day: '2027-03-10', lines: [deleted, paid]},
    {day: '2027-03-02', lines: [billed]},
  ]);
});
