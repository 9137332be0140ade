import {currencyCode, isSameCurrency} from '../../../domain/values/currency';
import type {Cell} from '../sheet';

/** Letters or signs, with the points of an abbreviation such as "Rs.". */
const WORD = /[^\d\s().,:+\-−–—]+(\.[^\d\s().,]+)*((?<=[a-z])\.)?/gi;

/** The currency in a cell, as it is spelled there. */
export function currencyWordIn(
  cell: Cell,
  bookCurrency: string | null,
): string | null {
  const isCurrency = (word: string): boolean =>
    currencyCode(word) !== null || isSameCurrency(word, bookCurrency ?? '');
  return String(cell).match(WORD)?.find(isCurrency) ?? null;
}

/** One name for all spellings of the currency in a cell. */
export function currencyIn(
  cell: Cell,
  bookCurrency: string | null,
): string | null {
  const word = currencyWordIn(cell, bookCurrency);
  if (!word) return null;
  const spelling =
    bookCurrency && isSameCurrency(word, bookCurrency) ? bookCurrency : word;
  return currencyCode(spelling) ?? spelling;
}
