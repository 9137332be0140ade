import {expect, it} from 'vitest';

import {browserLocale, browserName, mapsSystem} from './browserInfo';

it('takes the country from the time zone before the language', () => {
  expect(browserLocale('en-US', 'Europe/Istanbul').country).toBe('TR');
});

it('takes Turkey as the country of a browser that names only Turkish', () => {
  expect(browserLocale('tr', 'UTC')).toEqual({language: 'tr', country: 'TR'});
});

it('offers English, in its own country, to a browser in a third language', () => {
  expect(browserLocale('de-AT', 'UTC')).toEqual({
    language: 'en',
    country: 'AT',
  });
});

it('does not take a continent for a country', () => {
  expect(browserLocale('es-419', 'UTC').country).toBe('US');
});

it('names Edge although it also calls itself Chrome and Safari', () => {
  const userAgent =
    'Mozilla/5.0 (Windows NT 10.0) Chrome/140.0 Safari/537.36 Edg/140.0';

  expect(browserName(userAgent)).toBe('Edge · Windows');
});

it.each([
  ['Linux; Android 14', 'android'],
  ['iPhone; CPU iPhone OS 18_0 like Mac OS X', 'apple'],
  ['Windows NT 10.0; Win64; x64', null],
])('knows the maps app of %s', (system, maps) => {
  expect(mapsSystem(`Mozilla/5.0 (${system})`)).toBe(maps);
});
