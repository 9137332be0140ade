import {foldText} from '../../domain/customers/search';

/** Trimmed text, or a number where a workbook stored one. Empty is ''. */
export type Cell = string | number;
export type Row = readonly Cell[];

export interface Sheet {
  /** Empty for CSV and pasted cells. */
  name: string;
  /** Empty rows too, so that `rows[0]` is the spreadsheet's row 1. */
  rows: readonly Row[];
}

/** How many rows may come before the customers: titles, notes and the header. */
export const TOP_ROWS = 50;

export function isFilled(cell: Cell | undefined): cell is Cell {
  return cell !== undefined && cell !== '';
}

/** A cell's letters, folded: `ADI-SOYADI:` gives `adi soyadi`. */
export function wordsOf(cell: Cell): string {
  return foldText(String(cell))
    .replace(/[^a-z]+/g, ' ')
    .trim();
}

/** 0 is A, and 26 is AA. */
export function columnLetter(index: number): string {
  const last = String.fromCharCode(65 + (index % 26));
  return index < 26 ? last : columnLetter(Math.floor(index / 26) - 1) + last;
}
