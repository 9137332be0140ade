import type {Money} from '@ustapad/core/domain/records/fields';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {describePeriod} from '@ustapad/core/i18n/describePeriod';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useQueryParams} from '@/hooks/useQueryParams';
import {useSearchText} from '@/hooks/useSearchText';
import {Loading} from '@components/ui/EmptyState';
import type {Column} from './ColumnHead';
import {DataTable, type DataTableProps} from './DataTable';
import {ExportButton} from './ExportButton';
import {PrintedTable} from './PrintedTable';
import {NoMatch, TableFilters, type TableFiltersProps} from './TableFilters';
import {useAmountWidth} from './useAmountWidth';
import {chosenOption, type Table} from './useTable';

export interface Total {
  label: string;
  amount: Money;
}

export interface RecordTableProps<Row> extends Partial<
  Pick<TableFiltersProps, 'search' | 'dates'>
> {
  label: string;
  table: Table<Row>;
  columns: Column<Row>[];
  keyOf(row: Row): string;
  /** What the rows that are shown come to. */
  totals: Total[];
  /** Counts the rows, where they are not "entries". */
  countText?: string;
  /** More rows may yet come, so there are no totals and no export. */
  isIncomplete?: boolean;
  /** Filters that the page applies itself, and the names of those that are on. */
  ownFilters?: {controls: ReactNode; chosen: string[]};
  empty?: ReactNode;
  /** Shown in place of the usual advice when a search finds nothing. */
  noMatch?: ReactNode;
  /** Takes the place of the totals, such as while rows are selected. */
  footer?: ReactNode;
  renderRows?(props: DataTableProps<Row>): ReactNode;
}

/** A table with its search, filters, sorting, totals, export and printed form. */
export function RecordTable<Row>({
  label,
  table,
  columns,
  keyOf,
  totals,
  countText,
  isIncomplete,
  search,
  dates,
  ownFilters,
  empty,
  noMatch,
  footer,
  renderRows = props => <DataTable {...props} />,
}: RecordTableProps<Row>): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const amountWidth = useAmountWidth(table, columns);
  const narrowedBy = useNarrowing(table);
  const {rows, fields, filters = []} = table;

  const sums = isIncomplete
    ? [t('common.loading')]
    : [
        countText ?? t('web.table.rows', {count: rows.length}),
        ...totals.map(total => `${total.label}: ${format.money(total.amount)}`),
      ];
  const caption = [
    dates?.period ? describePeriod(dates.period, format) : [],
    ownFilters?.chosen ?? [],
    narrowedBy,
    sums,
  ].flat();
  const sortable = columns.map(column => ({
    ...column,
    sorting: column.sortBy ? table.sortingBy(column.sortBy) : undefined,
  }));
  const noRows =
    narrowedBy.length === 0
      ? empty
      : (noMatch ?? <NoMatch filters={filters} dates={dates} />);

  return (
    <>
      {search && (
        <TableFilters search={search} filters={filters} dates={dates}>
          {ownFilters?.controls}
        </TableFilters>
      )}
      {rows.length === 0 ? (
        isIncomplete ? (
          <Loading />
        ) : (
          noRows
        )
      ) : (
        <div style={amountWidth} className="print:hidden">
          {renderRows({
            label,
            columns: sortable,
            rows,
            keyOf,
            isScreenOnly: true,
          })}
          <div className="sticky bottom-0 z-10 flex items-center justify-between gap-2 border-t bg-shade-faint px-card py-2 md:px-page">
            {footer || (
              <>
                <p
                  aria-live="polite"
                  className="text-caption font-medium tabular-nums text-muted">
                  {sums.join(' · ')}
                </p>
                {!isIncomplete && (
                  <ExportButton
                    name={label}
                    period={dates?.period}
                    table={table}
                  />
                )}
              </>
            )}
          </div>
        </div>
      )}
      <PrintedTable fields={fields} rows={rows} caption={caption.join(' · ')} />
    </>
  );
}

/** The search and the filters that are on, in words. */
function useNarrowing<Row>({filters = []}: Table<Row>): string[] {
  const {t} = useTranslation();
  const [params] = useQueryParams();
  const [text] = useSearchText();
  const chosen = filters.flatMap(
    filter => chosenOption(filter, params)?.name ?? [],
  );
  return text ? [...chosen, t('web.table.searchedFor', {text})] : chosen;
}
