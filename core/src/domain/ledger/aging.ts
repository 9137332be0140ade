import type {Day, Id, Money} from '../records/fields';
import {addDays} from '../values/days';
import type {Ledger} from './ledger';

/** Counted from the due date. */
const LATE = ['days1to30', 'days31to60', 'days61to90', 'over90'] as const;
/** Counted from the job's own date, since it has no due date. */
const UNDATED = [
  'undatedTo30',
  'undated31to60',
  'undated61to90',
  'undatedOver90',
] as const;

export const AGING_BUCKETS = ['notDue', ...LATE, ...UNDATED] as const;
export type AgingBucket = (typeof AGING_BUCKETS)[number];

export function isLateBucket(bucket: AgingBucket): boolean {
  return LATE.some(late => late === bucket);
}

/** Gives what a customer owes in each bucket, leaving out the empty ones. */
export function agingAsOf(
  today: Day,
): (ledger: Ledger) => Map<AgingBucket, Money> {
  const ago30 = addDays(today, -30);
  const ago60 = addDays(today, -60);
  const ago90 = addDays(today, -90);

  function byAge(
    day: Day,
    [to30, to60, to90, over90]: typeof LATE | typeof UNDATED,
  ): AgingBucket {
    if (day >= ago30) return to30;
    if (day >= ago60) return to60;
    return day >= ago90 ? to90 : over90;
  }

  return ({dues, jobs}) => {
    const owed = new Map<AgingBucket, Money>();
    function add(bucket: AgingBucket, amount: Money): void {
      owed.set(bucket, (owed.get(bucket) ?? 0) + amount);
    }

    const undated = new Map<Id, Money>();
    for (const {id, dueDate, amount} of dues) {
      if (dueDate === null) undated.set(id, amount);
      else add(dueDate < today ? byAge(dueDate, LATE) : 'notDue', amount);
    }
    if (undated.size === 0) return owed;
    for (const {id, date} of jobs) {
      const amount = undated.get(id);
      if (amount) add(byAge(date, UNDATED), amount);
    }
    return owed;
  };
}
