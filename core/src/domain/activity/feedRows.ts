import type {Book} from '../ledger/book';
import type {Day} from '../records/fields';
import type {Activity} from '../records/records';
import {groupByDay} from './activityFeed';

export interface ReminderRun {
  type: 'reminders';
  key: string;
  lines: Activity[];
  /** An open run is followed by a row for each of its lines. */
  isOpen: boolean;
}

export type FeedRow =
  | {type: 'day'; key: string; day: Day}
  | {type: 'line'; key: string; line: Activity}
  | ReminderRun;

function lineRow(line: Activity): FeedRow {
  return {type: 'line', key: line.id, line};
}

function isReminder(line: Activity | undefined): boolean {
  return line?.type === 'reminder_opened';
}

function foldReminders(
  lines: readonly Activity[],
  openRuns: ReadonlySet<string>,
): FeedRow[] {
  const rows: FeedRow[] = [];
  let start = 0;
  for (let line = lines[0]; line; line = lines[start]) {
    let end = start + 1;
    while (isReminder(line) && isReminder(lines[end])) end += 1;

    if (end === start + 1) rows.push(lineRow(line));
    else {
      const run = lines.slice(start, end);
      const key = `reminders/${line.id}`;
      const isOpen = openRuns.has(key);
      rows.push({type: 'reminders', key, lines: run, isOpen});
      if (isOpen) rows.push(...run.map(lineRow));
    }
    start = end;
  }
  return rows;
}

/** Each day, then its lines. With `openRuns`, reminders in a row fold into one, except under those keys. */
export function feedRows(
  feed: readonly Activity[],
  openRuns: ReadonlySet<string> | null,
): FeedRow[] {
  return groupByDay(feed).flatMap(({day, lines}): FeedRow[] => [
    {type: 'day', key: day, day},
    ...(openRuns ? foldReminders(lines, openRuns) : lines.map(lineRow)),
  ]);
}

/** True for the line of a deletion that still stands. A merged customer has nothing left to come back with. */
export function canBringBack(
  {type, customerId, at, changes}: Activity,
  {records}: Pick<Book, 'records'>,
): boolean {
  return (
    type === 'customer_deleted' &&
    records.customers.get(customerId)?.deletedAt === at &&
    !changes.some(({field}) => field === 'mergedInto')
  );
}
