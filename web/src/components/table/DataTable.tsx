import {clsx} from 'clsx';
import type {MouseEvent, ReactNode} from 'react';

import {CELL, ColumnHead, type Column} from './ColumnHead';
import {ROW_OPENER} from './rowFocus';
import {useIsPrinting} from '@/hooks/useIsPrinting';
import {ROW_HEIGHT, useRowsInView} from '@/hooks/useRowsInView';

const BODY_CELL = `${CELL} whitespace-nowrap group-last:border-b-0`;

export interface DataTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: readonly Row[];
  keyOf(row: Row): string;
  /** What a row shows across the whole table, in place of its cells. */
  wideCell?(row: Row): ReactNode;
  /** Shown in the table's place when there are no rows. */
  empty?: ReactNode;
  /** Something else is printed in its place. */
  isScreenOnly?: boolean;
}

export function DataTable<Row>(props: DataTableProps<Row>): ReactNode {
  return props.rows.length === 0 ? props.empty : <Table {...props} />;
}

/** Draws only the rows in view, so it takes any number of them. Paper gets them all. */
function Table<Row>({
  label,
  columns,
  rows,
  keyOf,
  wideCell,
  isScreenOnly,
}: DataTableProps<Row>): ReactNode {
  const {bodyRef, ...inView} = useRowsInView(rows.length);
  const isPrinted = useIsPrinting() && !isScreenOnly;
  const {start, end} = isPrinted ? {start: 0, end: rows.length} : inView;
  return (
    <table
      aria-label={label}
      aria-rowcount={rows.length + 1}
      className="w-full table-fixed border-separate border-spacing-0">
      <thead>
        <tr aria-rowindex={1}>
          {columns.map(column => (
            <ColumnHead key={column.title} {...column} />
          ))}
        </tr>
      </thead>
      <tbody ref={bodyRef} className="[overflow-anchor:none]">
        <Gap rows={start} />
        {rows.slice(start, end).map((row, offset) => (
          <tr
            key={keyOf(row)}
            aria-rowindex={start + offset + 2}
            onClick={openRow}
            style={{height: ROW_HEIGHT}}
            className="group has-[[data-opens-row]]:cursor-pointer has-[[data-selects-row]:checked]:bg-brand-tint has-[:focus-visible]:bg-brand-tint hover:bg-shade-faint">
            <Cells row={row} columns={columns} wideCell={wideCell} />
          </tr>
        ))}
        <Gap rows={rows.length - end} />
      </tbody>
    </table>
  );
}

function Cells<Row>({
  row,
  columns,
  wideCell,
}: Pick<DataTableProps<Row>, 'columns' | 'wideCell'> & {row: Row}): ReactNode {
  const wide = wideCell?.(row);
  if (wide)
    return (
      <td colSpan={columns.length} className={BODY_CELL}>
        {wide}
      </td>
    );
  return columns.map(({title, className, cell}) => (
    <td key={title} className={clsx(BODY_CELL, className)}>
      {cell(row)}
    </td>
  ));
}

function Gap({rows}: {rows: number}): ReactNode {
  return rows > 0 && <tr aria-hidden style={{height: rows * ROW_HEIGHT}} />;
}

function openRow({target, currentTarget: row}: MouseEvent<HTMLElement>): void {
  const isOnControl =
    (target as Element).closest('a, button, input, label') !== null;
  const isSelectingText = window.getSelection()?.type === 'Range';
  if (!isOnControl && !isSelectingText)
    row.querySelector<HTMLElement>(ROW_OPENER)?.click();
}
