import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {CSSProperties} from 'react';

import type {Column} from './ColumnHead';
import type {Table} from './useTable';

const DIGIT_WIDTH = 9;
const CELL_PADDING = 16;

/** Sets `--amount-width` to the room that the largest amount needs. Columns of money grow to it. */
export function useAmountWidth<Row>(
  {fields, rows}: Table<Row>,
  columns: readonly Column<Row>[],
): CSSProperties {
  let largest = 0;
  for (const field of fields) {
    if (
      field.type !== 'money' ||
      !columns.some(({sortBy}) => sortBy === field.id)
    )
      continue;
    for (const row of rows)
      largest = Math.max(largest, Math.abs(field.value(row) ?? 0));
  }
  const width = useFormat().money(largest).length * DIGIT_WIDTH + CELL_PADDING;
  return {'--amount-width': `${width}px`} as CSSProperties;
}
