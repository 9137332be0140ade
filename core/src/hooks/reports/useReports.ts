import {useMemo} from 'react';

import type {Book} from '../../domain/ledger/book';
import type {Ledger} from '../../domain/ledger/ledger';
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
  /** These three are as of today, whatever the period. */
  months: MonthReport[];
  aging: AgingRow[];
  largestDebts: Ledger[];
}

/** Walks every record each time it is given a new book. */
export function useReports(book: Book, period: Period | null): Reports {
  const {from, to} = period ?? {};
  const report = useMemo(
    () => periodReport(book, from && to ? {from, to} : null),
    [book, from, to],
  );
  const asOfToday = useMemo(
    () => ({
      months: monthlyReports(book),
      aging: agingReport(book),
      largestDebts: largestDebts(book),
    }),
    [book],
  );
  return {report, ...asOfToday};
}
