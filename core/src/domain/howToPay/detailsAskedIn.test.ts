import {someSettings} from '@ustapad/dev/builders/records';
import {expect, it} from 'vitest';

import {detailsAskedIn} from './detailsAskedIn';

it.each([
  ['TR', ['iban', 'accountHolder', 'paymentNote']],
  ['DE', ['iban', 'accountHolder', 'paymentNote']],
  ['GB', ['sortCode', 'accountNumber', 'accountHolder', 'paymentNote']],
  ['IN', ['upiId', 'accountHolder', 'paymentNote']],
  ['US', ['paymentNote']],
])('asks for what people pay with in %s', (country, details) => {
  expect(detailsAskedIn(country, someSettings())).toEqual(details);
});

it('keeps offering a detail that is stored from another country', () => {
  expect(detailsAskedIn('US', someSettings({iban: 'TR12'}))).toContain('iban');
});
