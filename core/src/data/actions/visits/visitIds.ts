import {v5 as uuidFrom} from 'uuid';

import type {Book} from '../../../domain/ledger/book';
import type {Id} from '../../../domain/records/fields';
import {isLive} from '../../../domain/records/records';
import type {Visit} from '../../../domain/visits/openVisits';

const NAMESPACE = '3e0b6f1c-52a7-4c89-9d34-b7a1c8e5f260';

/** Every device derives the same id, so two that tick one visit offline bill it once. */
export function idForVisit(
  {
    customerId,
    regularJobId,
    visitNo,
  }: Pick<Visit, 'customerId' | 'regularJobId' | 'visitNo'>,
  collection: 'closedVisits' | 'jobs' | 'payments',
): Id {
  return uuidFrom(
    `${regularJobId ?? customerId}/${visitNo}/${collection}`,
    NAMESPACE,
  );
}

/**
 * Undoing a one-off visit frees its number and leaves its job. A visit at another
 * time that takes the number gets another id, or it would write over that job.
 */
export function jobIdForVisit(
  visit: Visit,
  {records}: Pick<Book, 'records'>,
): Id {
  const undone = records.closedVisits.get(idForVisit(visit, 'closedVisits'));
  if (!undone || visit.regularJobId !== null) return idForVisit(visit, 'jobs');
  const job = records.jobs.get(undone.jobId);
  const isSameVisit = undone.day === visit.day && undone.time === visit.time;
  const isFree = !job || (isSameVisit && isLive(job));
  return isFree ? undone.jobId : uuidFrom(undone.jobId, NAMESPACE);
}
