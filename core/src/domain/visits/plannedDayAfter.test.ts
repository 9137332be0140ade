import {expect, it} from 'vitest';

import {plannedDayAfter} from './plannedDayAfter';

const monthly = {every: 1, unit: 'months', firstDay: '2027-01-31'};
const fortnightly = {every: 2, unit: 'weeks', firstDay: '2027-03-01'};

it('takes the last day of a short month', () => {
  expect(plannedDayAfter(monthly, '2027-01-31', '2027-01-31')).toBe(
    '2027-02-28',
  );
});

it('returns to the 31st after it', () => {
  expect(plannedDayAfter(monthly, '2027-02-28', '2027-02-28')).toBe(
    '2027-03-31',
  );
});

it('counts from the planned day when a visit is made late', () => {
  expect(plannedDayAfter(fortnightly, '2027-03-01', '2027-03-04')).toBe(
    '2027-03-15',
  );
});

it('passes over the days that have gone, today included', () => {
  expect(plannedDayAfter(fortnightly, '2027-03-01', '2027-03-29')).toBe(
    '2027-04-12',
  );
});
