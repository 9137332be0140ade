import {collatorFor} from '../customers/search';
import type {Language} from '../records/records';
import {compareText} from '../values/order';
import type {TableField} from './tableField';

export type SortDirection = 'ascending' | 'descending';

type SortKey = string | number;

function sortKeyOf<Row>(field: TableField<Row>, row: Row): SortKey | null {
  return field.type === 'day' && field.sortKey
    ? field.sortKey(row)
    : field.value(row);
}

/** Whichever way it runs, ties keep their order and rows with no value come last. */
export function sortRows<Row>(
  rows: readonly Row[],
  field: TableField<Row>,
  direction: SortDirection,
  language: Language,
): Row[] {
  // Names and days repeat a great deal, so each is compared once and not for every row.
  const rowsByKey = new Map<SortKey, Row[]>();
  const blanks: Row[] = [];
  for (const row of rows) {
    const key = sortKeyOf(field, row);
    if (key === null || key === '') blanks.push(row);
    else if (rowsByKey.has(key)) rowsByKey.get(key)?.push(row);
    else rowsByKey.set(key, [row]);
  }

  const compareStrings =
    field.type === 'text' ? collatorFor(language).compare : compareText;
  const keys = [...rowsByKey.keys()].sort((a, b) =>
    typeof a === 'number' ? a - Number(b) : compareStrings(a, String(b)),
  );
  if (direction === 'descending') keys.reverse();
  return keys.flatMap(key => rowsByKey.get(key) ?? []).concat(blanks);
}
