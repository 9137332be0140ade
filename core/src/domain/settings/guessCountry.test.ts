import {expect, it} from 'vitest';

import {guessCountry} from './guessCountry';

it.each([
  ['Europe/Istanbul', 'TR'],
  ['Europe/London', 'GB'],
  ['Europe/Berlin', 'DE'],
  ['Europe/Amsterdam', 'NL'],
  ['America/Toronto', 'CA'],
])('places a phone with American English in %s in %s', (zone, country) => {
  expect(guessCountry(zone, 'US')).toBe(country);
});

it.each([
  ['Asia/Istanbul', 'TR'],
  ['Turkey', 'TR'],
  ['Asia/Calcutta', 'IN'],
  ['Europe/Kiev', 'UA'],
])('knows the old zone name %s', (zone, country) => {
  expect(guessCountry(zone, 'US')).toBe(country);
});

it('lets the region choose among the countries that share a zone', () => {
  expect(guessCountry('Europe/Berlin', 'SE')).toBe('SE');
});

it.each(['UTC', 'GMT+03:00', ''])('keeps the region in the zone "%s"', zone => {
  expect(guessCountry(zone, 'GB')).toBe('GB');
});
