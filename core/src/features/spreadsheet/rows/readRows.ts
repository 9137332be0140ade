import {isOwnExport} from '../exportCustomers';
import {firstDataRow, headerOf} from '../layout/headerRow';
import {columnsByRole, type Layout} from '../layout/layout';
import {isFilled, type Row} from '../sheet';
import type {Notation} from './notation';
import {
  headerMatcher,
  isRemark,
  isTotalRow,
  isTotalWord,
  startsAnotherTable,
} from './otherRows';
import {
  isProblem,
  type HoldReason,
  type LeaveReason,
  type ListedCustomer,
  type SkippedRow,
} from './outcome';
import {readBalance} from './readBalance';
import {problemWith, readDetails} from './readDetails';
import {readSchedule, unusedColumns} from './readSchedule';
import {shiftFinder} from './shiftedCells';
import type {Walk} from './walk';

/** Apart from the header, each filled row is in exactly one of these. */
export interface SortedRows {
  customers: ListedCustomer[];
  heldBack: SkippedRow<HoldReason>[];
  leftOut: SkippedRow<LeaveReason>[];
}

export async function readRows(
  rows: readonly Row[],
  layout: Layout,
  notation: Notation,
  country: string,
  walk: Walk,
): Promise<SortedRows> {
  const sorted: SortedRows = {customers: [], heldBack: [], leftOut: []};
  const {customers, heldBack, leftOut} = sorted;
  const columns = columnsByRole(layout);
  const header = headerOf(rows, layout.headerRow);
  const start = firstDataRow(rows, layout.headerRow);
  const shiftIn = shiftFinder(rows.slice(start), layout);
  const repeatsHeader = headerMatcher(header);
  const fromUs = isOwnExport(header);
  let sum = 0;
  let sumAtLastTotal = 0;
  let otherTableRow: number | null = null;

  function readCustomer(cells: Row, row: number): void {
    const balance = readBalance(cells, header, columns, notation);
    const schedule = readSchedule(cells, header, columns, notation);
    const isOwed = !isProblem(balance) && balance > 0;
    const details = readDetails(
      cells,
      header,
      columns,
      country,
      unusedColumns(cells, columns, schedule, isOwed),
    );
    const equalsTheSum =
      customers.length > 1 &&
      balance !== 0 &&
      (balance === sum || balance === sum - sumAtLastTotal);
    const problem = shiftIn(cells) ?? problemWith(details);

    // Our export has no totals, unless someone has plainly added one.
    const mayBeTotal = !fromUs || equalsTheSum || isTotalWord(details.name);

    if (mayBeTotal && isTotalRow(cells, details, equalsTheSum)) {
      leftOut.push({row, reason: 'total'});
      sumAtLastTotal = sum;
    } else if (isRemark(cells)) leftOut.push({row, reason: 'remark'});
    else if (problem) heldBack.push({row, ...problem});
    else if (isProblem(balance)) heldBack.push({row, ...balance});
    else {
      customers.push({row, ...details, ...schedule, balance});
      sum += balance;
    }
  }

  await walk(rows, (cells, index) => {
    const row = index + 1;
    if (!cells.some(isFilled)) return;
    if (index < start) {
      if (index < (layout.headerRow ?? 0)) leftOut.push({row, reason: 'title'});
    } else if (repeatsHeader(cells)) {
      otherTableRow = null;
      leftOut.push({row, reason: 'header'});
    } else if (header.length > 0 && startsAnotherTable(cells)) {
      otherTableRow = row;
      leftOut.push({row, reason: 'header'});
    } else if (otherTableRow)
      heldBack.push({row, reason: 'otherTable', value: otherTableRow});
    else readCustomer(cells, row);
  });
  return sorted;
}
