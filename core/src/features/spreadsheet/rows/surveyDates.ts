import {firstDataRow} from '../layout/headerRow';
import {columnsByRole, filledCells, type Layout} from '../layout/layout';
import type {Row} from '../sheet';
import type {Walk} from './walk';
import {writtenDay, type DateOrder} from './writtenDay';

export interface AmbiguousDate {
  row: number;
  written: string;
}

interface DateSurvey {
  /** Null when no date shows it, or they disagree. */
  order: DateOrder | null;
  /** The first date that could then be read in two ways. */
  unsettledDate: AmbiguousDate | null;
}

/** Whether a list's dates begin with the day or the month. */
export async function surveyDates(
  rows: readonly Row[],
  layout: Layout,
  walk: Walk,
): Promise<DateSurvey> {
  const {dueDate, nextVisit} = columnsByRole(layout);
  const columns = [...dueDate, ...nextVisit];
  const start = firstDataRow(rows, layout.headerRow);
  const orders = new Set<DateOrder>();
  let firstAmbiguous: AmbiguousDate | null = null;

  await walk(rows, (row, index) => {
    if (index < start) return;
    for (const cell of filledCells(row, columns)) {
      const dayFirst = writtenDay(cell, 'dayFirst');
      const monthFirst = writtenDay(cell, 'monthFirst');
      if (dayFirst === monthFirst) continue;
      if (dayFirst && monthFirst)
        firstAmbiguous ??= {row: index + 1, written: String(cell)};
      else orders.add(dayFirst ? 'dayFirst' : 'monthFirst');
    }
  });
  const [order = null] = orders.size === 1 ? orders : [];
  return {order, unsettledDate: order ? null : firstAmbiguous};
}
