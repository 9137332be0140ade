import {
  createRowSearch,
  type SearchedValues,
} from '@ustapad/core/domain/tables/searchRows';
import {useMemo} from 'react';

import {useQueryParams} from '@/hooks/useQueryParams';
import {useSearchText} from '@/hooks/useSearchText';
import {
  useSortedRows,
  type SortableField,
  type SortedRows,
} from './useSortedRows';

export interface RowFilter<Row> {
  /** Its name in the address. */
  param: string;
  label: string;
  allLabel: string;
  options: readonly {id: string; name: string}[];
  matches(row: Row, optionId: string): boolean;
}

/** What a table knows of its rows. Keep it in a `useMemo`, or each keystroke sorts afresh. */
export interface TableSpec<Row> {
  fields: readonly SortableField<Row>[];
  filters: readonly RowFilter<Row>[];
  searchIn: SearchedValues<Row>;
}

export interface Table<Row> extends SortedRows<Row> {
  filters?: readonly RowFilter<Row>[];
}

export function chosenOption(
  {param, options}: RowFilter<never>,
  params: URLSearchParams,
): {id: string; name: string} | undefined {
  return options.find(({id}) => id === params.get(param));
}

/** Sorts, filters and searches as the address says. */
export function useTable<Row extends object>(
  given: readonly Row[],
  {fields, filters, searchIn}: TableSpec<Row>,
): Table<Row> {
  const [params] = useQueryParams();
  const [query] = useSearchText();
  const sorted = useSortedRows(given, fields);
  const search = useMemo(() => createRowSearch(searchIn), [searchIn]);

  const rows = useMemo(() => {
    let found = search(sorted.rows, query);
    for (const filter of filters) {
      const option = chosenOption(filter, params);
      if (option) found = found.filter(row => filter.matches(row, option.id));
    }
    return found;
  }, [filters, params, query, search, sorted.rows]);
  return {...sorted, rows, filters};
}
