import {useMemo, useState} from 'react';

import {filterFeed, type FeedFilter} from '../../domain/activity/activityFeed';
import {
  feedRows,
  type FeedRow,
  type ReminderRun,
} from '../../domain/activity/feedRows';
import type {Activity} from '../../domain/records/records';

interface FeedRows {
  rows: FeedRow[];
  toggleRun(run: ReminderRun): void;
}

export function useFeedRows(
  feed: readonly Activity[],
  {kind, period}: FeedFilter,
  limit?: number,
): FeedRows {
  const [openRuns, setOpenRuns] = useState<string[]>([]);
  const rows = useMemo(
    () =>
      feedRows(
        filterFeed(feed, {kind, period}, limit),
        // Whoever asks for reminders wants to see each one.
        kind === 'reminders' ? null : new Set(openRuns),
      ),
    [feed, kind, period, limit, openRuns],
  );
  return {
    rows,
    toggleRun: ({key, isOpen}) =>
      setOpenRuns(
        isOpen ? openRuns.filter(open => open !== key) : [...openRuns, key],
      ),
  };
}
