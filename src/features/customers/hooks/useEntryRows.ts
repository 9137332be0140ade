import type {Day} from '@ustapad/core/domain/fields';
import {sortNewestFirst} from '@ustapad/core/domain/history';
import type {InstallmentRow} from '@ustapad/core/domain/installments';
import {jobStandings, type JobStanding} from '@ustapad/core/domain/jobStanding';
import type {Ledger} from '@ustapad/core/domain/ledger';
import type {Job, Payment} from '@ustapad/core/domain/records';
import {useBook} from '@ustapad/core/hooks/useBook';
import type {PlanView} from '@ustapad/core/hooks/usePlan';
import {useMemo} from 'react';

export const ENTRY_TABS = ['jobs', 'payments', 'installments'] as const;
export type EntryTab = (typeof ENTRY_TABS)[number];

export type EntryRow =
  | {type: 'job'; record: Job; standing: JobStanding}
  | {type: 'payment'; record: Payment}
  | {type: 'installment'; record: InstallmentRow};

/** Works out only the tab in sight. */
export function useEntryRows(
  tab: EntryTab,
  ledger: Ledger,
  plan: PlanView | null,
): EntryRow[] {
  const today = useBook(book => book.today);
  return useMemo((): EntryRow[] => {
    switch (tab) {
      case 'jobs':
        return jobRows(ledger, today);
      case 'payments':
        return sortNewestFirst(ledger.payments).map(record => ({
          type: 'payment',
          record,
        }));
      case 'installments':
        return (plan?.rows ?? []).map(record => ({
          type: 'installment',
          record,
        }));
    }
  }, [ledger, plan, tab, today]);
}

function jobRows(ledger: Ledger, today: Day): EntryRow[] {
  const standings = jobStandings(ledger, today);
  return sortNewestFirst(ledger.jobs).flatMap(record => {
    const standing = standings.get(record.id);
    return standing ? {type: 'job', record, standing} : [];
  });
}
