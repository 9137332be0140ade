import {useMemo} from 'react';

import type {Book} from '../../domain/ledger/book';
import type {Ledger} from '../../domain/ledger/ledger';
import {
  periodChange,
  type PeriodChange,
} from '../../domain/reports/periodChange';
import {
  agingReport,
  largestDebts,
  monthlyReports,
  periodReport,
  type AgingRow,
  type MonthReport,
  type PeriodReport,
} from '../../domain/reports/reports';
import type {Period} from '../../domain/values/periods';

export interface Reports {
  report: PeriodReport;
  /** Since the period before. Null when there is nothing to compare. */
  change: PeriodChange | null;
  /** These three are as of today, whatever the period. */
  months: MonthReport[];
  aging: AgingRow[];
  largestDebts: Ledger[];
}

/** Walks every record each time it is given a new book. */
export function useReports(book: Book, period: Period | null): Reports {
  const ofPeriod = useMemo(
    () => ({
      report: periodReport(book, period),
      change: period && periodChange(book, period),
    }),
    [book, period],
  );
  const asOfToday = useMemo(
    () => ({
      months: monthlyReports(book),
      aging: agingReport(book),
      largestDebts: largestDebts(book),
    }),
    [book],
  );
  return {...ofPeriod, ...asOfToday};
}
