import {useMemo} from 'react';

import type {Ledger} from '../domain/ledger';
import type {Period} from '../domain/periods';
import {
  agingReport,
  largestDebts,
  monthlyReports,
  periodReport,
  type AgingRow,
  type MonthReport,
  type PeriodReport,
} from '../domain/reports';
import {useBook} from './useBook';

export interface Reports {
  report: PeriodReport;
  /** These three are as of today, whatever the period. */
  months: MonthReport[];
  aging: AgingRow[];
  largestDebts: Ledger[];
}

/** Walks the whole book on each change, so use it only in what is open just now. */
export function useReports(period: Period | null): Reports {
  const book = useBook(state => state);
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
