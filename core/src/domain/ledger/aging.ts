import type {Day} from '../records/fields';
import {addDays} from '../values/days';
import type {Due} from './debts';

export const AGING_BUCKETS = [
  'notDue',
  'days1to30',
  'days31to60',
  'days61to90',
  'over90',
] as const;
export type AgingBucket = (typeof AGING_BUCKETS)[number];

/** A debt with no due date is not yet due. */
export function agingAsOf(today: Day): (due: Due) => AgingBucket {
  const ago30 = addDays(today, -30);
  const ago60 = addDays(today, -60);
  const ago90 = addDays(today, -90);
  return ({dueDate}) => {
    if (dueDate === null || dueDate >= today) return 'notDue';
    if (dueDate >= ago30) return 'days1to30';
    if (dueDate >= ago60) return 'days31to60';
    return dueDate >= ago90 ? 'days61to90' : 'over90';
  };
}
