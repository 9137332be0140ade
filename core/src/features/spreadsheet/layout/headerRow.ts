import {isFilled, TOP_ROWS, type Cell, type Row} from '../sheet';
import {looksLikeAmount, looksLikePhone} from './contents';
import {isMoneyTitle, isNameTitle, titleOf} from './titles';

/** How many column titles a row has; 0 if it is not a header. */
export function headerScore(row: Row): number {
  const titles = row.map(titleOf).filter(title => title !== null);
  const hasNumbers = row.some(isNumber);
  const isHeader = titles.some(isNameTitle)
    ? titles.length > 1 || !hasNumbers
    : titles.length > 1 && !hasNumbers;
  return isHeader ? titles.length : 0;
}

export function findHeaderRow(rows: readonly Row[]): number | null {
  const scores = rows.slice(0, TOP_ROWS).map(headerScore);
  const firstTable = scores.findIndex(
    (score, index) => score > 1 && startsAList(rows, index),
  );
  if (firstTable >= 0) return firstTable;
  const best = Math.max(0, ...scores);
  const index = scores.indexOf(best);
  if (best > 1 || (best === 1 && !isHeading(rows, index))) return index;
  return findLoneAmountTitle(rows.slice(0, TOP_ROWS));
}

/** A balance report may title its amounts, above the first of them, and not its names. */
function findLoneAmountTitle(rows: readonly Row[]): number | null {
  const index = rows.findIndex(
    row =>
      !isFilled(row[0]) &&
      row.filter(isFilled).length === 1 &&
      row.map(titleOf).some(isMoneyTitle),
  );
  const firstAmount = rows.findIndex(row => row.slice(1).some(isNumber));
  return index >= 0 && index < firstAmount ? index : null;
}

/** Titles with customers right under them count, even if a wider table follows. */
function startsAList(rows: readonly Row[], index: number): boolean {
  const [header = [], below = []] = rows.slice(index, index + 2);
  const nameColumn = header.map(titleOf).findIndex(isNameTitle);
  return (
    isFilled(below[nameColumn]) &&
    below.some(isNumber) &&
    !header.some(isNumber) &&
    headerScore(below) === 0
  );
}

/** "Müşteriler" alone above wider rows names the list, not a column. */
function isHeading(rows: readonly Row[], index: number): boolean {
  const [own, ...below] = rows
    .slice(index, TOP_ROWS)
    .map(row => row.filter(isFilled).length);
  return own === 1 && below.some(cells => cells > 1);
}

/** A header may go on in a second row, as with Borç and Alacak under a merged Bakiye. */
export function headerOf(rows: readonly Row[], headerRow: number | null): Row {
  if (headerRow === null) return [];
  const [header = [], below = []] = rows.slice(
    headerRow,
    firstDataRow(rows, headerRow),
  );
  return header.map((cell, column) => below[column] || cell);
}

export function firstDataRow(
  rows: readonly Row[],
  headerRow: number | null,
): number {
  if (headerRow === null) return 0;
  const [header = [], below = []] = rows.slice(headerRow, headerRow + 2);
  const cells = below.filter(isFilled);
  const goesOn =
    !isFilled(below[header.findIndex(isFilled)]) &&
    cells.length > 1 &&
    cells.every(cell => titleOf(cell) !== null && !isNumber(cell));
  return headerRow + (goesOn ? 2 : 1);
}

function isNumber(cell: Cell): boolean {
  return looksLikeAmount(cell) || looksLikePhone(cell);
}
