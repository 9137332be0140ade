import {expect, it} from 'vitest';

import {defaultSettings} from './settings';

it.each([
  ['TR', '₺'],
  ['DE', '€'],
  ['GB', '£'],
  ['US', '$'],
  ['AU', '$'],
  ['BG', '€'],
  ['XK', '€'],
  ['CH', 'CHF'],
  ['KE', 'KES'],
])('starts a book in %s with %s', (country, currency) => {
  expect(defaultSettings({language: 'en', country}).currency).toBe(currency);
});
