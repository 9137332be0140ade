import type {Day, Instant} from '../records/fields';
import type {Activity, ActivityType} from '../records/records';
import {dayOf, instantAt} from '../values/days';
import {countLeading} from '../values/order';
import {boundsOf, type Period} from '../values/periods';

export const ACTIVITY_KINDS = [
  'jobs',
  'payments',
  'customers',
  'plans',
  'reminders',
] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

export const KIND_OF_ACTIVITY: Record<ActivityType, ActivityKind> = {
  customer_added: 'customers',
  customer_edited: 'customers',
  customer_deleted: 'customers',
  customer_restored: 'customers',
  job_added: 'jobs',
  job_edited: 'jobs',
  job_deleted: 'jobs',
  job_restored: 'jobs',
  payment_added: 'payments',
  payment_edited: 'payments',
  payment_deleted: 'payments',
  payment_restored: 'payments',
  plan_created: 'plans',
  plan_cancelled: 'plans',
  reminder_opened: 'reminders',
};

/** A field that is null filters nothing out. */
export interface FeedFilter {
  kind: ActivityKind | null;
  period: Period | null;
}

export interface FeedDay {
  day: Day;
  lines: Activity[];
}

/** How many lines are from that moment or later. */
function countSince(feed: readonly Activity[], moment: Instant): number {
  return countLeading(feed, line => line.at >= moment);
}

function linesIn(feed: readonly Activity[], period: Period): Activity[] {
  const {start, end} = boundsOf(period);
  return feed.slice(countSince(feed, end), countSince(feed, start));
}

/** Among other kinds, reminders do not count, since they fold into few rows. */
export function countsTowardsLimit(
  line: Activity,
  {kind}: FeedFilter,
): boolean {
  return kind !== null || line.type !== 'reminder_opened';
}

/**
 * Stops at `limit` lines, so that a first page does not wait for the last.
 * The feed must be sorted newest first, here and for `groupByDay`.
 */
export function filterFeed(
  feed: readonly Activity[],
  filter: FeedFilter,
  limit = Infinity,
): Activity[] {
  const {kind, period} = filter;
  const lines = period ? linesIn(feed, period) : feed;
  const matches: Activity[] = [];
  let count = 0;
  for (const line of lines) {
    if (kind && KIND_OF_ACTIVITY[line.type] !== kind) continue;
    matches.push(line);
    if (countsTowardsLimit(line, filter)) count += 1;
    if (count >= limit) break;
  }
  return matches;
}

/** Groups by local day, with one date conversion for each day and not each line. */
export function groupByDay(feed: readonly Activity[]): FeedDay[] {
  const days: FeedDay[] = [];
  let start = 0;
  for (let line = feed[0]; line; line = feed[start]) {
    const day = dayOf(line.at);
    const end = Math.max(start + 1, countSince(feed, instantAt(day, '00:00')));
    days.push({day, lines: feed.slice(start, end)});
    start = end;
  }
  return days;
}
