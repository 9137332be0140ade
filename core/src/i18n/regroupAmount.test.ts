import {expect, it} from 'vitest';

import {formatterFor} from './format';

const english = formatterFor({language: 'en', country: 'GB', currency: '£'});
const turkish = formatterFor({language: 'tr', country: 'TR', currency: '₺'});

/** Presses each key at the end of the field. `<` is Backspace. */
const afterKeys = (format, keys) =>
  [...keys].reduce(
    (text, key) =>
      format.typedAmount(text, key === '<' ? text.slice(0, -1) : text + key),
    '',
  );

it.each([
  ['125', '125'],
  ['1250', '1,250'],
  ['1250000.5', '1,250,000.5'],
  ['1250<', '125'],
  ['12500<', '1,250'],
  ['0.50', '0.50'],
])('groups the keys %s as %s', (keys, shown) => {
  expect(afterKeys(english, keys)).toBe(shown);
});

it('groups with points in Turkish', () => {
  expect(afterKeys(turkish, '12500,5')).toBe('12.500,5');
});

it('lets the user type the thousands marks too', () => {
  expect(afterKeys(turkish, '1.250.000,50')).toBe('1.250.000,50');
});

it.each(['12,50', '1250,5', '0,50', '1250000,75'])(
  'keeps the decimal comma of another keypad in %s',
  keys => {
    expect(afterKeys(english, keys)).toBe(keys);
  },
);

it('regroups after a digit is put in the middle', () => {
  expect(english.typedAmount('1,250.00', '1,2950.00')).toBe('12,950.00');
});

it('regroups a key pressed before the field was redrawn', () => {
  expect(english.typedAmount('12,500', '1,25000')).toBe('125,000');
});

it('drops the mark when the first digit is deleted', () => {
  expect(english.typedAmount('1,050', ',050')).toBe('050');
});

it.each(['125,50', '1.250,50', '£1,300', 'abc'])(
  'leaves %s as it was pasted',
  pasted => {
    expect(english.typedAmount('1,250.00', pasted)).toBe(pasted);
  },
);

it.each(['GB', 'IN', 'DE', 'ZA', 'CH'])(
  'never changes what the typed keys mean in %s',
  country => {
    const format = formatterFor({language: 'en', country, currency: '$'});
    const readable = [
      '1250000',
      '1250.5',
      '1250,5',
      '12,50',
      '1,250,000',
      '12,50,000',
      '1.250,50',
      '1 250 000',
    ].filter(keys => format.parseAmount(keys).ok);

    expect(
      readable.map(keys => [keys, format.parseAmount(afterKeys(format, keys))]),
    ).toEqual(readable.map(keys => [keys, format.parseAmount(keys)]));
  },
);
