import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {LIMITS} from '../domain/records/limits';
import {LANGUAGES} from '../domain/records/records';
import {instantAt} from '../domain/values/days';
import {type Formatter, formatterFor} from './format';

/** The English text and then the Turkish, with ordinary spaces. */
function inBoth(write: (format: Formatter) => string, currency = '₺') {
  return LANGUAGES.map(language =>
    write(formatterFor({language, country: 'TR', currency})).replaceAll(
      '\u00a0',
      ' ',
    ),
  );
}

describe('numbers', () => {
  it.each([
    [125_050, '₺1,250.50', '₺1.250,50'],
    [-5, '-₺0.05', '-₺0,05'],
    [
      Number.MAX_SAFE_INTEGER,
      '₺90,071,992,547,409.91',
      '₺90.071.992.547.409,91',
    ],
  ])('show %i as %s or %s', (amount, ...texts) => {
    expect(inBoth(format => format.money(amount))).toEqual(texts);
  });

  it('keep a currency of letters apart from the digits', () => {
    expect(inBoth(format => format.money(500), 'TL')).toEqual([
      'TL 5.00',
      '5,00 TL',
    ]);
  });

  it.each([
    [0, '₺0', '₺0'],
    [75_000, '₺750', '₺750'],
    [1_250_000, '₺12.5K', '₺12,5 bin'],
    [200_000_000, '₺2M', '₺2 Mn'],
  ])('shorten %i to %s or %s', (amount, ...texts) => {
    expect(inBoth(format => format.compactMoney(amount))).toEqual(texts);
  });

  it.each([
    [0.75, '75%', '%75'],
    [1.2, '120%', '%120'],
    [null, '—', '—'],
  ])('show a rate of %s as %s or %s', (rate, ...texts) => {
    expect(inBoth(format => format.percent(rate))).toEqual(texts);
  });

  it.each([
    ['tr', 'TR'],
    ['en', 'US'],
    ['en', 'IN'],
    ['en', 'DE'],
    ['en', 'ZA'],
    ['en', 'CH'],
  ] as const)(
    'read back unchanged from a field in %s-%s',
    (language, country) => {
      const format = formatterFor({language, country, currency: 'Ft'});
      fc.assert(
        fc.property(fc.integer({min: 0, max: LIMITS.amount}), amount => {
          expect(format.parseAmount(format.money(amount))).toEqual({
            ok: true,
            amount,
          });
        }),
        {seed: 2027},
      );
    },
  );
});

describe('dates', () => {
  it.each([
    ['day', '1 Feb 2027', '1 Şub 2027'],
    ['longDay', 'Monday, 1 February 2027', '1 Şubat 2027 Pazartesi'],
    ['month', 'February 2027', 'Şubat 2027'],
    ['shortMonth', 'Feb', 'Şub'],
  ] as const)('show a %s as "%s" or "%s"', (style, ...texts) => {
    expect(inBoth(format => format[style]('2027-02-01'))).toEqual(texts);
  });

  it.each([
    ['00:05', '12:05 AM'],
    ['12:00', '12:00 PM'],
    ['14:30', '2:30 PM'],
  ])('show %s as %s in English alone', (time, english) => {
    expect(
      inBoth(format => format.time(instantAt('2027-02-01', time))),
    ).toEqual([english, time]);
  });

  it('start the Turkish week on Monday', () => {
    const {weekdayNames, firstWeekday} = formatterFor({
      language: 'tr',
      country: 'US',
      currency: '₺',
    });

    expect(weekdayNames[firstWeekday]).toBe('Pazartesi');
  });
});

describe('English', () => {
  const spokenIn = (country: string) =>
    formatterFor({language: 'en', country, currency: '₹'});

  it.each([
    ['IN', '₹1,25,000.00'],
    ['US', '₹125,000.00'],
    ['DE', '₹125.000,00'],
  ])('in %s groups digits as %s', (country, text) => {
    expect(spokenIn(country).money(12_500_000)).toBe(text);
  });

  it.each([
    ['US', 'Feb 1, 2027, 2:30 PM'],
    ['GB', '1 Feb 2027, 14:30'],
    ['IN', '1 Feb 2027, 2:30 PM'],
  ])('in %s writes %s', (country, text) => {
    expect(spokenIn(country).dateTime(instantAt('2027-02-01', '14:30'))).toBe(
      text,
    );
  });

  it.each([
    ['US', 0],
    ['GB', 1],
    ['TR', 1],
    ['EG', 6],
  ])('in %s starts the week on day %i', (country, weekday) => {
    expect(spokenIn(country).firstWeekday).toBe(weekday);
  });
});
