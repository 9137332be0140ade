import {useState} from 'react';

import {closeVisit} from '../../data/actions/visits/closeVisit';
import {idForVisit, jobIdForVisit} from '../../data/actions/visits/visitIds';
import type {Book} from '../../domain/ledger/book';
import type {Id} from '../../domain/records/fields';
import {isLive} from '../../domain/records/records';
import {dueDateByTerm} from '../../domain/settings/paymentTerm';
import type {ListedVisit} from '../../domain/visits/dayList';
import {useAccount} from '../../hooks/useSession';
import type {JobValues} from './jobValues';

interface Start {
  jobId?: Id;
  paymentId?: Id;
  values?: Pick<JobValues, 'description' | 'date' | 'dueDate'>;
}

interface VisitBilling extends Start {
  close(jobId: Id): Promise<void>;
}

/** The ids come from the visit, so two offline phones bill it once. A deleted record's id cannot be used again. */
function startFrom(
  {visit, listedOn}: ListedVisit,
  {records, settings, today}: Book,
): Start {
  const jobId = jobIdForVisit(visit, {records});
  const paymentId = idForVisit(visit, 'payments');
  const job = records.jobs.get(jobId);
  const date = listedOn < today ? listedOn : today;
  return {
    jobId: job && !isLive(job) ? undefined : jobId,
    paymentId: records.payments.has(paymentId) ? undefined : paymentId,
    values: {
      description: visit.work,
      date,
      dueDate: dueDateByTerm(date, settings.paymentTermDays) ?? '',
    },
  };
}

/** What the job form does differently when Done on a one-off visit has opened it. */
export function useVisitBilling(listed: ListedVisit | undefined): VisitBilling {
  const {db} = useAccount();
  const [start] = useState(
    () => listed && startFrom(listed, db.state.getState()),
  );
  return {
    ...start,
    close: async jobId => {
      if (listed) await closeVisit(db, listed.visit, listed.listedOn, jobId);
    },
  };
}
