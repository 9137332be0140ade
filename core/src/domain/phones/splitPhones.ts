import {
  getCountries,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';

import {withWesternDigits} from '../values/digits';

export interface PhoneNumber {
  /** The digits as they were typed, with their plus sign. */
  dialled: string;
  /** Digits only, starting with the country code. */
  international: string;
  isMobile: boolean;
}

// Contacts and pasted numbers carry typographic dashes and direction marks.
const TYPOGRAPHY = /[\u00a0\u200b-\u2015\u202a-\u202f]/g;
const TRUNK_ZERO = /(\+\d+\s*)\(0\)/g;
const RUN_OF_DIGITS = /(\+[ (]*)?\d[\d ()./-]*/g;
const EXTENSION = /( *\/ *\d{1,4}| *\(\d{1,4}\))\D*$/;
const FULL_INTERNATIONAL = /^(?:\+|00)([1-9]\d{10,14})$/;
const MOST_DIGITS = 17;
/** Nearly any shorter run of digits is a number somewhere. */
const FULL_NATIONAL = /^0?[1-9]\d{8,10}$/;

function runsIn(field: string): string[] {
  const text = withWesternDigits(field)
    .replace(TYPOGRAPHY, ' ')
    .replace(TRUNK_ZERO, '$1');
  return text.match(RUN_OF_DIGITS) ?? [];
}

function withoutExtension(run: string): string {
  return run.replace(EXTENSION, '').replace(/[^\d+]/g, '');
}

function knownNumber(dialled: string, country: string): PhoneNumber | null {
  const parsed = parsePhoneNumberFromString(
    dialled.replace(/^00/, '+'),
    isSupportedCountry(country) ? country : undefined,
  );
  // Only a valid number has a type.
  const type = parsed?.getType();
  if (!parsed || !type) return null;
  return {
    dialled,
    international: parsed.number.slice(1),
    isMobile: type.includes('MOBILE'),
  };
}

/** A space may part two numbers or two groups of one, so the library says where each ends. */
function knownNumbersIn(run: string, country: string): PhoneNumber[] {
  const groups = run.replace(/^\+\D*/, '+').match(/\+?\d+/g) ?? [];
  for (let end = Math.min(groups.length, MOST_DIGITS); end > 0; end--) {
    const number = knownNumber(groups.slice(0, end).join(''), country);
    if (number)
      return [number, ...knownNumbersIn(groups.slice(end).join(' '), country)];
  }
  return [];
}

/** The library does not know every number, so a full international one is used as typed. */
function numbersIn(run: string, country: string): PhoneNumber[] {
  const known = knownNumbersIn(run, country);
  if (known.length > 0) return known;
  const dialled = withoutExtension(run);
  const international = FULL_INTERNATIONAL.exec(dialled)?.[1];
  if (!international) {
    const parts = run.split(/\/| - /);
    return parts.length > 1
      ? parts.flatMap(part => numbersIn(part, country))
      : [];
  }
  const lacksADigit = knownNumber(`${dialled}0`, country) !== null;
  return lacksADigit ? [] : [{dialled, international, isMobile: false}];
}

/** The complete numbers in a phone field. Those with no country code are read for `country`. */
export function splitPhones(field: string, country: string): PhoneNumber[] {
  return runsIn(field).flatMap(run => numbersIn(run, country));
}

/** The first mobile, or else the first number. */
export function mainPhone(
  field: string | null,
  country: string,
): PhoneNumber | null {
  const numbers = splitPhones(field ?? '', country);
  return numbers.find(({isMobile}) => isMobile) ?? numbers[0] ?? null;
}

/** The digits of a number that has no country code and is complete in some country. */
export function numberOfAnyCountry(field: string): string | null {
  const isComplete = (digits: string): boolean =>
    FULL_NATIONAL.test(digits) &&
    getCountries().some(country => knownNumber(digits, country));
  return runsIn(field).map(withoutExtension).find(isComplete) ?? null;
}
