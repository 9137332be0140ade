import {expect, it} from 'vitest';

import {isWithin, presetPeriod} from './periods';

it.each([
  ['today', '2027-03-10', '2027-03-10', '2027-03-10'],
  ['thisWeek', '2027-03-14', '2027-03-08', '2027-03-14'],
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['lastMonth', '2027-01-01', '2026-12-01', '2026-12-31'],
  ['thisYear', '2027-03-10', '2027-01-01', '2027-12-31'],
  ['lastYear', '2028-02-29', '2027-01-01', '2027-12-31'],
] as const)('runs %s on %s from %s to %s', (preset, today, from, to) => {
  expect(presetPeriod(preset, today, 1)).toEqual({from, to});
});

it('starts a new week on Sunday where that is the custom', () => {
  expect(presetPeriod('thisWeek', '2027-03-14', 0).from).toBe('2027-03-14');
});

it('includes both ends of a period', () => {
  const days = ['2027-02-28', '2027-03-01', '2027-03-31', '2027-04-01'];
  const march = {from: '2027-03-01', to: '2027-03-31'};

  expect(days.map(day => isWithin(day, march))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});
