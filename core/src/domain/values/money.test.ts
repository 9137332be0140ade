import {describe, expect, it} from 'vitest';

import {LANGUAGES} from '../records/records';
import {NUMBER_MARKS, parseAmount} from './money';

describe.each(LANGUAGES)('an amount typed in %s', language => {
  it.each([
    ['1.250,50', 125_050],
    ['1,250.50', 125_050],
    ['1250,5', 125_050],
    ['1250.5', 125_050],
    ['1 250,50', 125_050],
    ['1\u00a0250,50', 125_050],
    [' 110,7 ₺', 11_070],
    ['110.70 TL', 11_070],
    ['$5', 500],
    ['$.50', 50],
    ['Rs.50', 5000],
    ['1,25,000.50', 12_500_050],
    ['١٢٥٠٫٥', 125_050],
    ['۱۲۵۰', 125_000],
    ['1’250.50', 125_050],
    ['19.99', 1999],
    ['5,', 500],
    [',5', 50],
    ['0', 0],
    ['1.250.000', 125_000_000],
    ['999.999.999,99', 99_999_999_999],
  ])('reads "%s" as %i', (text, amount) => {
    expect(parseAmount(text, NUMBER_MARKS[language])).toEqual({
      ok: true,
      amount,
    });
  });

  it.each([
    ['  ', 'empty'],
    [',', 'invalid'],
    ['1,2,3', 'invalid'],
    ['-5', 'invalid'],
    ['1e3', 'invalid'],
    ['2 bin', 'invalid'],
    ['12 50', 'invalid'],
    ['TL', 'invalid'],
    ['0.125', 'tooManyDecimals'],
    ['1250,500', 'tooManyDecimals'],
    ['1000000000', 'tooLarge'],
  ])('refuses "%s" as %s', (text, error) => {
    expect(parseAmount(text, NUMBER_MARKS[language])).toEqual({
      ok: false,
      error,
    });
  });
});

it.each([
  ['3.000', 'tr'],
  ['3,000', 'en'],
] as const)('reads %s in %s as three thousand', (text, language) => {
  expect(parseAmount(text, NUMBER_MARKS[language])).toEqual({
    ok: true,
    amount: 300_000,
  });
});

it.each([
  ['3.000', 'en'],
  ['3,000', 'tr'],
] as const)('refuses %s in %s for its three decimals', (text, language) => {
  expect(parseAmount(text, NUMBER_MARKS[language])).toEqual({
    ok: false,
    error: 'tooManyDecimals',
  });
});

it.each([
  ['GH₵250', 'GH₵'],
  ['250 Ft', 'Ft'],
  ['S/ 250', 'S/'],
  ['250 د.ك', 'د.ك'],
])('reads "%s" in a book kept in %s', (text, currency) => {
  expect(parseAmount(text, NUMBER_MARKS.en, currency)).toEqual({
    ok: true,
    amount: 25_000,
  });
});
