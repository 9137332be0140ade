import {expect, it} from 'vitest';

import {Clock} from './Clock';

const NOON = '2027-03-10T12:00:00.000Z';
const NOON_MS = Date.parse(NOON);
const HOUR_MS = 60 * 60 * 1000;

it('keeps the time when a reply is read an hour after it was sent', () => {
  const clock = new Clock(() => NOON_MS + HOUR_MS);

  clock.follow(NOON, NOON_MS);

  expect(clock.nextStamp()).toBe('2027-03-10T13:00:00.000Z');
});

it('follows the server when the device was put back during the request', () => {
  const clock = new Clock(() => NOON_MS - HOUR_MS);

  clock.follow(NOON, NOON_MS);

  expect(clock.nextStamp()).toBe(NOON);
});

it('keeps the right time when a late reply was asked for before the device was put back', () => {
  const clock = new Clock(() => NOON_MS - HOUR_MS);
  clock.follow(NOON, NOON_MS - HOUR_MS);

  clock.follow('2027-03-10T11:59:40.000Z', NOON_MS - 30_000);

  expect(clock.nextStamp()).toBe(NOON);
});

it('stamps the right time again after the device was set ahead and back', () => {
  let now = NOON_MS + HOUR_MS;
  const clock = new Clock(() => now);
  clock.nextStamp();
  now = NOON_MS;

  clock.follow(NOON, NOON_MS);

  expect(clock.nextStamp()).toBe(NOON);
});
