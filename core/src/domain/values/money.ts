import type {Money} from '../records/fields';
import {LIMITS} from '../records/limits';
import type {Language} from '../records/records';

export type AmountError = 'empty' | 'invalid' | 'tooManyDecimals' | 'tooLarge';
export type ParsedAmount =
  {ok: true; amount: Money} | {ok: false; error: AmountError};

export const NUMBER_MARKS = {
  en: {decimal: '.', thousands: ','},
  tr: {decimal: ',', thousands: '.'},
} as const;

// Only real currencies: the letters in "5k" or "2 bin" change the amount.
const CURRENCY = '(?:[₺$€£¥₼₽₹₾₴₸]|tl|try|lira|usd|eur|gbp|chf)';
const CURRENCY_AT_AN_END = new RegExp(`^${CURRENCY} ?| ?${CURRENCY}\\.?$`, 'i');
const GROUPED = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$/;
const WITH_DECIMALS = /^(.*)([.,])(\d*)$/;
const DIGITS = /^\d*$/;

interface Parts {
  whole: string;
  decimals: string;
}

/** `3.000` is three thousand only where the point is not the decimal mark. */
function isWholeNumber(text: string, language: Language): boolean {
  const hasOneDecimalMark =
    text.split(NUMBER_MARKS[language].decimal).length === 2;
  return DIGITS.test(text) || (GROUPED.test(text) && !hasOneDecimalMark);
}

function splitNumber(text: string, language: Language): Parts | null {
  if (!/\d/.test(text)) return null;
  if (isWholeNumber(text, language)) return {whole: text, decimals: ''};

  const [, whole = '', mark, decimals = ''] = WITH_DECIMALS.exec(text) ?? [];
  if (!mark || whole.includes(mark)) return null;
  return DIGITS.test(whole) || GROUPED.test(whole) ? {whole, decimals} : null;
}

/** Takes either decimal mark, since a keypad follows the phone's region. */
export function parseAmount(text: string, language: Language): ParsedAmount {
  const typed = text.replace(/\s+/g, ' ').trim();
  if (typed === '') return {ok: false, error: 'empty'};

  const parts = splitNumber(typed.replace(CURRENCY_AT_AN_END, ''), language);
  if (!parts) return {ok: false, error: 'invalid'};
  if (parts.decimals.length > 2) return {ok: false, error: 'tooManyDecimals'};

  const digits = parts.whole.replace(/\D/g, '') + parts.decimals.padEnd(2, '0');
  const amount = Number(digits);
  return amount > LIMITS.amount
    ? {ok: false, error: 'tooLarge'}
    : {ok: true, amount};
}

export function sumOf(items: readonly {amount: Money}[]): Money {
  let total = 0;
  for (const item of items) total += item.amount;
  return total;
}
