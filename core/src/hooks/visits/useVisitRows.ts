import {useTranslation} from 'react-i18next';

import type {Ledger} from '../../domain/ledger/ledger';
import type {Id} from '../../domain/records/fields';
import {firstEnteredFirst} from '../../domain/values/order';
import {describeRegularJob, describeWhen} from '../../i18n/visitText';
import {useBook} from '../useBook';
import {useFormat} from '../useFormat';

interface VisitRow {
  /** Null for the one-off visit. */
  regularJobId: Id | null;
  title: string;
  detail: string;
}

/** What a customer's page lists: their one-off visit, then their regular jobs. */
export function useVisitRows(ledger: Ledger): VisitRow[] {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useBook(book => book.today);
  return [
    ...ledger.visits
      .filter(visit => visit.regularJobId === null)
      .map(visit => ({
        regularJobId: null,
        title: visit.work || t('visits.oneOff'),
        detail: describeWhen(visit, today, t, format),
      })),
    ...[...ledger.regularJobs].sort(firstEnteredFirst).map(job => ({
      regularJobId: job.id,
      title: job.description,
      detail: describeRegularJob(job, ledger, today, t, format),
    })),
  ];
}
