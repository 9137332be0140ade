import {dayOf, instantAt} from './days';
import type {Day} from './fields';
import {compareText} from './order';
import {boundsOf, type Period} from './periods';
import {type Activity, type ActivityType, isLive} from './records';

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

/** Null lets everything through. */
export interface FeedFilter {
  kind: ActivityKind | null;
  period: Period | null;
}

export interface FeedDay {
  day: Day;
  lines: Activity[];
}

/** Live lines, newest first: the order that `groupByDay` needs. */
export function sortFeed(activities: readonly Activity[]): Activity[] {
  return activities
    .filter(isLive)
    .sort((a, b) => compareText(b.at, a.at) || compareText(b.id, a.id));
}

export function filterFeed(
  feed: readonly Activity[],
  {kind, period}: FeedFilter,
): Activity[] {
  const bounds = period && boundsOf(period);
  return feed.filter(
    ({type, at}) =>
      (!kind || KIND_OF_ACTIVITY[type] === kind) &&
      (!bounds || (at >= bounds.start && at < bounds.end)),
  );
}

/** Groups by local day, with one date conversion for each day and not each line. */
export function groupByDay(feed: readonly Activity[]): FeedDay[] {
  const days: FeedDay[] = [];
  let lines: Activity[] = [];
  let midnight: string | null = null;
  for (const line of feed) {
    if (midnight === null || line.at < midnight) {
      const day = dayOf(line.at);
      midnight = instantAt(day, '00:00');
      lines = [];
      days.push({day, lines});
    }
    lines.push(line);
  }
  return days;
}
