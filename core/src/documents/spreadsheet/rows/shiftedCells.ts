import {looksLikeAmount, looksLikePhone} from '../layout/contents';
import {moneyColumns, type Layout} from '../layout/layout';
import {isFilled, type Row} from '../sheet';
import type {Problem} from './outcome';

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
    return (
      row.length > width && (!arePadded || row.slice(width).some(isFilled))
    );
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
    return endsTooSoon(row) && looksLikeAmount(value) && !looksLikePhone(value)
      ? {reason: 'missingCells', value}
      : null;
  };
}
