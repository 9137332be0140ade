import {someSettings} from '@ustapad/dev/builders/records';
import {expect, it} from 'vitest';

import {howToPayLines} from './howToPayLines';

it('gives each detail under its own name', () => {
  const settings = someSettings({
    language: 'en',
    sortCode: '12-34-56',
    accountNumber: '98765432',
    accountHolder: 'J Carter',
  });

  expect(howToPayLines(settings)).toEqual([
    'Sort code: 12-34-56',
    'Account number: 98765432',
    'Account holder: J Carter',
  ]);
});

it("gives the owner's own words line by line", () => {
  const settings = someSettings({
    paymentNote: 'Cash is fine.\n\nSo are cards.',
  });

  expect(howToPayLines(settings)).toEqual(['Cash is fine.', 'So are cards.']);
});

it('gives nothing for a holder without an account', () => {
  expect(howToPayLines(someSettings({accountHolder: 'J Carter'}))).toEqual([]);
});

it('keeps other text that was stored as an IBAN, without calling it one', () => {
  const settings = someSettings({language: 'en', iban: '12-34-56 98765432'});

  expect(howToPayLines(settings)).toEqual(['Bank details: 12-34-56 98765432']);
});
