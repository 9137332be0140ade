import {v5 as uuidFrom} from 'uuid';

import type {Id} from '../../../domain/records/fields';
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
