import {expect, it} from 'vitest';

import {browserLocale, browserName} from './browserInfo';

it('takes Turkey as the country of a browser that names only Turkish', () => {
  expect(browserLocale('tr')).toEqual({language: 'tr', country: 'TR'});
});

it('offers English, in its own country, to a browser in a third language', () => {
  expect(browserLocale('de-AT')).toEqual({language: 'en', country: 'AT'});
});

it('does not take a continent for a country', () => {
  expect(browserLocale('es-419').country).toBe('US');
});

it('names Edge although it also calls itself Chrome and Safari', () => {
  const userAgent =
    'Mozilla/5.0 (Windows NT 10.0) Chrome/140.0 Safari/537.36 Edg/140.0';

  expect(browserName(userAgent)).toBe('Edge · Windows');
});
