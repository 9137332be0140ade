import {aCustomer} from '@ustapad/dev/builders/records';
import {expect, it} from 'vitest';

import {
  describeDestination,
  destinationsOf,
  pickDestination,
} from './destinations';

const phone = '0501 234 56 78';
const email = 'oya@example.com';

it.each([
  ['whatsapp', {phone, email}, null],
  ['sms', {phone, email}, 'sms'],
  ['email', {phone, email}, 'email'],
  ['email', {phone: '555', email}, null],
  ['whatsapp', {phone}, 'email'],
  [undefined, {}, 'sms'],
])('picks %s for %o when the last one used was %s', (picked, details, last) => {
  const destinations = destinationsOf(aCustomer(details), 'TR');

  expect(pickDestination(destinations, last)?.channel).toBe(picked);
});

it('shows a number in full, with its country code', () => {
  const [destination] = destinationsOf(aCustomer({phone}), 'TR');

  expect(describeDestination(destination)).toBe('+90 501 234 56 78');
});
