import type {InstallmentRow} from '@ustapad/core/domain/installments/installments';
import {
  progressOfPlans,
  type PlanProgress,
} from '@ustapad/core/domain/installments/planProgress';
import {
  historyOf,
  sortNewestFirst,
  type HistoryLine,
} from '@ustapad/core/domain/ledger/history';
import {
  progressByJob,
  type JobProgress,
} from '@ustapad/core/domain/ledger/jobProgress';
import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import type {Day} from '@ustapad/core/domain/records/fields';
import type {
  InstallmentPlan,
  Job,
  Payment,
} from '@ustapad/core/domain/records/records';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useMemo} from 'react';

export const ENTRY_TABS = ['all', 'jobs', 'payments', 'installments'] as const;
export type EntryTab = (typeof ENTRY_TABS)[number];

/** A line of the statement, as the All tab shows it. */
export interface HistoryRow {
  type: 'history';
  record: Job | Payment;
  line: HistoryLine;
  /** A payment has none. */
  status: JobProgress['status'] | undefined;
}

export type EntryRow =
  | HistoryRow
  | {type: 'job'; record: Job; progress: JobProgress}
  | {type: 'payment'; record: Payment}
  | {type: 'plan'; record: InstallmentPlan; progress: PlanProgress}
  | {type: 'installment'; record: InstallmentRow};

/** Works out only the tab in sight. */
export function useEntryRows(tab: EntryTab, ledger: Ledger): EntryRow[] {
  const today = useBook(book => book.today);
  return useMemo((): EntryRow[] => {
    switch (tab) {
      case 'all':
        return historyRows(ledger, today);
      case 'jobs':
        return jobRows(ledger, today);
      case 'payments':
        return sortNewestFirst(ledger.payments).map(record => ({
          type: 'payment',
          record,
        }));
      case 'installments':
        return progressOfPlans(ledger, today).flatMap(planRows);
    }
  }, [ledger, tab, today]);
}

function historyRows(ledger: Ledger, today: Day): HistoryRow[] {
  const byJob = progressByJob(ledger, today);
  const {lines} = historyOf(ledger);
  return lines.reverse().map(line => ({
    type: 'history',
    record: line.record,
    line,
    status: byJob.get(line.record.id)?.status,
  }));
}

function jobRows(ledger: Ledger, today: Day): EntryRow[] {
  const byJob = progressByJob(ledger, today);
  return sortNewestFirst(ledger.jobs).flatMap(record => {
    const progress = byJob.get(record.id);
    return progress ? {type: 'job', record, progress} : [];
  });
}

function planRows(progress: PlanProgress): EntryRow[] {
  const installments = progress.status === 'cancelled' ? [] : progress.rows;
  return [
    {type: 'plan', record: progress.plan, progress},
    ...installments.map((record): EntryRow => ({type: 'installment', record})),
  ];
}
