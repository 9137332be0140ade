import {someSettings} from '@ustapad/dev/builders/records';
import {expect, it} from 'vitest';

import {paymentCode} from './paymentCode';

const EUROS = {
  currency: '€',
  iban: 'DE89 3704 0044 0532 0130 00',
  accountHolder: 'Jan Weber',
};
const RUPEES = {currency: '₹', upiId: 'ravi@okbank', accountHolder: 'Ravi'};

function codeFor(settings, request = {}) {
  return paymentCode(someSettings(settings), {
    amount: 12_050,
    reference: 'Ada',
    ...request,
  });
}

it('names the business where there is no account holder', () => {
  const code = codeFor({
    ...EUROS,
    accountHolder: null,
    businessName: 'Weber Bad',
  });

  expect(code.content.split('\n')[5]).toBe('Weber Bad');
});

it('keeps a line break in a name from shifting the lines of an EPC code', () => {
  const code = codeFor({...EUROS, accountHolder: 'Jan\nWeber'});

  expect(code.content.split('\n')[6]).toBe('DE89370400440532013000');
});

it('keeps a name from changing the amount of a UPI code', () => {
  const code = codeFor(RUPEES, {reference: 'A&am=1'});

  expect(new URL(code.content).searchParams.getAll('am')).toEqual(['120.50']);
});

it.each([
  ['a book in pounds with a euro account', {...EUROS, currency: '£'}],
  ['a book in dollars with a UPI id', {...RUPEES, currency: '$'}],
  ['an account outside SEPA', {...EUROS, iban: 'TR330006100519786457841326'}],
  ['a mistyped IBAN', {...EUROS, iban: 'DE89370400440532013001'}],
  [
    'an account without a name',
    {...EUROS, accountHolder: null, businessName: null},
  ],
])('has no code for %s', (_case, settings) => {
  expect(codeFor(settings)).toBeNull();
});

it.each([0, -500])('has no code for an amount of %i', amount => {
  expect(codeFor(EUROS, {amount})).toBeNull();
});
