import {digitsOf} from '../../../domain/values/digits';
import {sideOf, writtenAmount} from '../rows/writtenAmount';
import {isFilled, type Cell, type Row} from '../sheet';

export type Contents =
  'nothing' | 'rowNumbers' | 'dates' | 'phones' | 'amounts' | 'sides' | 'text';

const SAMPLE_SIZE = 50;
const PHONE = /^'?[+(]*\d[\d ()/-]*$/;
const SHORTEST_PHONE = 9;
/** An apostrophe in front marks a cell as text. */
const HAS_FIGURES = /^(?!')\D*\d/;
const DATE = /^\d{1,4}([./-])\d{1,2}\1\d{1,4}\b/;

export function looksLikePhone(cell: Cell): boolean {
  const text = String(cell);
  return PHONE.test(text) && digitsOf(text).length >= SHORTEST_PHONE;
}

export function looksLikeAmount(cell: Cell): boolean {
  return HAS_FIGURES.test(String(cell)) && writtenAmount(cell) !== null;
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
  if (mostly(cell => DATE.test(String(cell)))) return 'dates';
  if (mostly(looksLikePhone)) return 'phones';
  if (mostly(looksLikeAmount)) return 'amounts';
  return sample.every(cell => sideOf(cell) !== null) ? 'sides' : 'text';
}

function countsUp(sample: readonly Cell[]): boolean {
  const first = Number(sample[0]);
  return (
    (first === 0 || first === 1) &&
    sample.every((cell, index) => String(cell) === String(first + index))
  );
}
