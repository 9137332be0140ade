import {looksLikeAmount, looksLikePhone} from '../layout/contents';
import {moneyColumns, type Layout} from '../layout/layout';
import {isFilled, type Row} from '../sheet';
import type {Problem} from './outcome';

const REST_OF_AN_AMOUNT = /^\d{1,3}(\.\d+)?$/;

/** In CSV, an unquoted `1,250` or a forgotten separator moves cells under the wrong titles. */
export function shiftFinder(
  body: readonly Row[],
  layout: Layout,
): (row: Row) => Problem | null {
  const width = layout.roles.length;
  const amountColumns = moneyColumns(layout);
  const filled = body.filter(row => row.some(isFilled));
  // Some programs end every row but the header with a separator.
  const arePadded =
    filled.length > 1 && filled.every(row => row.length > width);

  function overflows(row: Row): boolean {
    if (row.length <= width) return false;
    return (
      !arePadded ||
      row.slice(width).some(isFilled) ||
      amountColumns.some(
        column =>
          !amountColumns.includes(column + 1) &&
          REST_OF_AN_AMOUNT.test(String(row[column + 1])),
      )
    );
  }

  function isUnsplit(row: Row): boolean {
    const mayHoldAnAmount =
      layout.headerRow === null || amountColumns.length > 0;
    return row.length === 1 && mayHoldAnAmount && /\d/.test(String(row[0]));
  }

  function endsTooSoon(row: Row): boolean {
    return (
      amountColumns.length > 0 &&
      amountColumns.every(column => column >= row.length)
    );
  }

  return row => {
    if (overflows(row)) return {reason: 'extraCells'};
    const value = row.at(-1) ?? '';
    if (isUnsplit(row)) return {reason: 'oneCell'};
    return endsTooSoon(row) && looksLikeAmount(value) && !looksLikePhone(value)
      ? {reason: 'missingCells', value}
      : null;
  };
}
