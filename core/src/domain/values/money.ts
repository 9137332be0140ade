import type {Money} from '../records/fields';
import {LIMITS} from '../records/limits';
import {currencyCode, isSameCurrency} from './currency';
import {withWesternDigits} from './digits';

export type AmountError = 'empty' | 'invalid' | 'tooManyDecimals' | 'tooLarge';
export type ParsedAmount =
  {ok: true; amount: Money} | {ok: false; error: AmountError};

export interface NumberMarks {
  decimal: '.' | ',';
  thousands: string;
}

export const NUMBER_MARKS = {
  en: {decimal: '.', thousands: ','},
  tr: {decimal: ',', thousands: '.'},
} as const;

/** The point in "Rs.50" belongs to the currency, and the one in "$.50" to the amount. */
const WORD_AT_AN_END = /^[^\d.,]+(\.[^\d.,\s]+)*((?<=[a-z])\.)? ?|[^\d.,]\D*$/i;
/** In thousands, or in lakhs as in 1,25,000. */
const GROUPED = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$|^[1-9]\d?(,\d\d)+,\d{3}$/;
const LONGEST_AMOUNT = 60;
const WITH_DECIMALS = /^(.*)([.,])(\d*)$/;
const DIGITS = /^\d*$/;

interface Parts {
  whole: string;
  decimals: string;
}

/** `3.000` is three thousand only where the point is not the decimal mark. */
function isWholeNumber(text: string, marks: NumberMarks): boolean {
  const hasOneDecimalMark = text.split(marks.decimal).length === 2;
  return DIGITS.test(text) || (GROUPED.test(text) && !hasOneDecimalMark);
}

function splitNumber(text: string, marks: NumberMarks): Parts | null {
  if (!/\d/.test(text)) return null;
  if (isWholeNumber(text, marks)) return {whole: text, decimals: ''};

  const [, whole = '', mark, decimals = ''] = WITH_DECIMALS.exec(text) ?? [];
  if (!mark || whole.includes(mark)) return null;
  return DIGITS.test(whole) || GROUPED.test(whole) ? {whole, decimals} : null;
}

/** Other letters stay, since those in "5k" or "2 bin" change the amount. */
function withoutCurrency(text: string, currency: string): string {
  return text.replace(WORD_AT_AN_END, word =>
    currencyCode(word) || isSameCurrency(word, currency) ? '' : word,
  );
}

/** Takes either decimal mark, since a keypad follows the phone's region. `currency` is the book's. */
export function parseAmount(
  text: string,
  marks: NumberMarks,
  currency = '',
): ParsedAmount {
  const typed = withWesternDigits(text)
    .replace(/[\s'’\u200e\u200f]+/g, ' ')
    .trim();
  if (typed === '') return {ok: false, error: 'empty'};
  if (typed.length > LONGEST_AMOUNT) return {ok: false, error: 'invalid'};

  const parts = splitNumber(withoutCurrency(typed, currency), marks);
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
