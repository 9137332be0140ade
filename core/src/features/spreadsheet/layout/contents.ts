import {digitsOf, withWesternDigits} from '../../../domain/values/digits';
import {isYesOrNo} from '../rows/paidRemark';
import {sideOf, writtenAmount} from '../rows/writtenAmount';
import {DATE_ORDERS, writtenDay} from '../rows/writtenDay';
import {isFilled, type Cell, type Row} from '../sheet';

/** `words` has no figures at all, and `text` has some. */
export type Contents =
  | 'nothing'
  | 'rowNumbers'
  | 'dates'
  | 'phones'
  | 'amounts'
  | 'emails'
  | 'yesOrNo'
  | 'sides'
  | 'words'
  | 'text';

const SAMPLE_SIZE = 50;
const PHONE = /^'?[+(]*\d[\d ()/-]*$/;
const SHORTEST_PHONE = 9;
/** An apostrophe in front marks a cell as text. */
const HAS_FIGURES = /^(?!')\D*\d/;
const EMAIL = /^[^\s@]+@[^\s@]+\.\w/;
/** A failed formula stands for a figure. */
const ANY_FIGURE = /\d|^[#=]/;

export function looksLikePhone(cell: Cell): boolean {
  const text = withWesternDigits(String(cell));
  return PHONE.test(text) && digitsOf(text).length >= SHORTEST_PHONE;
}

export function looksLikeAmount(cell: Cell): boolean {
  return (
    HAS_FIGURES.test(withWesternDigits(String(cell))) &&
    writtenAmount(cell) !== null
  );
}

/** The first filled cells of a column. */
export function sampleOf(rows: readonly Row[], column: number): Cell[] {
  const sample: Cell[] = [];
  for (const row of rows) {
    const cell = row[column];
    if (isFilled(cell)) sample.push(cell);
    if (sample.length === SAMPLE_SIZE) break;
  }
  return sample;
}

export function contentsOf(sample: readonly Cell[]): Contents {
  const mostly = (test: (cell: Cell) => boolean): boolean =>
    sample.filter(test).length * 2 >= sample.length;

  if (sample.length === 0) return 'nothing';
  if (countsUp(sample)) return 'rowNumbers';
  if (mostly(cell => DATE_ORDERS.some(order => writtenDay(cell, order))))
    return 'dates';
  if (mostly(looksLikePhone)) return 'phones';
  if (mostly(looksLikeAmount)) return 'amounts';
  if (mostly(cell => EMAIL.test(String(cell)))) return 'emails';
  if (sample.every(isYesOrNo)) return 'yesOrNo';
  if (sample.every(sideOf)) return 'sides';
  return sample.some(
    cell => ANY_FIGURE.test(String(cell)) || writtenAmount(cell),
  )
    ? 'text'
    : 'words';
}

export function isText(contents: Contents | undefined): boolean {
  return contents === 'words' || contents === 'text';
}

function countsUp(sample: readonly Cell[]): boolean {
  const first = Number(sample[0]);
  return (
    (first === 0 || first === 1) &&
    sample.every((cell, index) => String(cell) === String(first + index))
  );
}
