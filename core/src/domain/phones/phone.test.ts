import {describe, expect, it} from 'vitest';

import {whatsAppNumber} from './phone';
import {phoneKey} from './phoneKey';
import {numberOfAnyCountry} from './splitPhones';
import {telLink} from './telLink';

describe.each([
  '0501 234 56 78',
  '501 234 5678',
  '+90 501 234 56 78',
  '0090 501 234 56 78',
  '905012345678',
  '(0501) 234-56-78',
  '+90 (0) 501 234 56 78',
  '\u202a+90 501 234\u201156\u201178\u202c',
  '0501 234 56 78 (daire 3)',
  '0216 345 67 89 0501 234 56 78',
  '0216 345 67 89\n0501 234 56 78',
  '0501 234 56 78 0501 234 56 79',
  '222 33 44 / 0501 234 56 78',
  '٠٥٠١٢٣٤٥٦٧٨',
  '0501 234 56 78 / 0216 345 67 89',
  '0501 234 56 78 - 0216 345 67 89',
])('the spelling "%s"', phone => {
  it('opens WhatsApp for 905012345678 in Turkey', () => {
    expect(whatsAppNumber(phone, 'TR')).toBe('905012345678');
  });

  it('has the same key as the others', () => {
    expect(phoneKey(phone, 'TR')).toBe('905012345678');
  });
});

it('keeps the country of a foreign number', () => {
  expect(whatsAppNumber('0049 151 23456789', 'TR')).toBe('4915123456789');
});

it.each([null, '', 'yok', '123'])('finds no number in %j', phone => {
  expect(whatsAppNumber(phone, 'TR')).toBeNull();
  expect(phoneKey(phone, 'TR')).toBeNull();
});

it('tells apart numbers that differ only in their area code', () => {
  expect(phoneKey('0212 345 67 89', 'TR')).not.toBe(
    phoneKey('0312 345 67 89', 'TR'),
  );
});

it('dials the number and nothing that follows it', () => {
  expect(telLink('+90 (501) 234 56 78 daire 3', 'TR')).toBe(
    'tel:+905012345678',
  );
});

it.each(['0212 555 01 02 / 114', '0212 555 01 02 (114)'])(
  'leaves the extension out of a call to %s',
  phone => {
    expect(telLink(phone, 'TR')).toBe('tel:02125550102');
  },
);

it.each(['222 33 44', 'abc', '+90 501 234 56 7'])(
  'neither calls nor messages the incomplete "%s"',
  phone => {
    expect([telLink(phone, 'TR'), whatsAppNumber(phone, 'TR')]).toEqual([
      null,
      null,
    ]);
  },
);

it('does not take a Brazilian area code for a country code', () => {
  expect(phoneKey('(31) 91234-5678', 'BR')).not.toBe(
    phoneKey('(41) 91234-5678', 'BR'),
  );
});

it('knows a Brazilian number with and without its country code', () => {
  expect(phoneKey('(11) 91234-5678', 'BR')).toBe(
    phoneKey('+55 11 91234-5678', 'BR'),
  );
});

it('uses a full international number that the library does not know as typed', () => {
  expect(whatsAppNumber('+52 1 55 1234 5678', 'TR')).toBe('5215512345678');
});

it('tells a number that fails only for its country from an incomplete one', () => {
  expect(whatsAppNumber('0501 234 56 78', 'US')).toBeNull();
  expect(numberOfAnyCountry('0501 234 56 78')).toBe('05012345678');
});
