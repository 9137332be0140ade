import {describe, expect, it} from 'vitest';

import {smsLink, waMeLink, whatsAppLink, whatsAppNumber} from './phone';
import {phoneKey} from './phoneKey';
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
  '0501 234 56 78 / 0216 345 67 89',
  '0501 234 56 78 - 0216 345 67 89',
])('the spelling "%s"', phone => {
  it('opens WhatsApp for 905012345678 in Turkey', () => {
    expect(whatsAppNumber(phone, 'TR')).toBe('905012345678');
  });

  it('has the same key as the others', () => {
    expect(phoneKey(phone)).toBe('5012345678');
  });
});

it('keeps the country of a foreign number', () => {
  expect(whatsAppNumber('0049 151 23456789', 'TR')).toBe('4915123456789');
});

it.each([null, '', 'yok', '123'])('finds no number in %j', phone => {
  expect(whatsAppNumber(phone, 'TR')).toBeNull();
  expect(phoneKey(phone)).toBeNull();
});

it('tells apart numbers that differ only in their area code', () => {
  expect(phoneKey('0212 345 67 89')).not.toBe(phoneKey('0312 345 67 89'));
});

it.each([
  ['WhatsApp', whatsAppLink, 'text'],
  ['wa.me', waMeLink, 'text'],
  ['SMS', smsLink, 'body'],
])('carries a message whole in a %s link', (_name, linkTo, parameter) => {
  const text = 'Borç: ₺5 & %10 + #3?\nİyi günler';

  expect(
    new URL(linkTo('905012345678', text)).searchParams.get(parameter),
  ).toBe(text);
});

it('dials the number and nothing that follows it', () => {
  expect(telLink('+90 (501) 234 56 78 daire 3')).toBe('tel:+905012345678');
});
