import {useMemo, useState} from 'react';

import type {ActivityKind} from '../../domain/activity/activityFeed';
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
  lines: readonly Activity[],
  kind: ActivityKind | null,
): FeedRows {
  const [openRuns, setOpenRuns] = useState<string[]>([]);
  const rows = useMemo(
    () =>
      feedRows(
        lines,
        // Whoever asks for reminders wants to see each one.
        kind === 'reminders' ? null : new Set(openRuns),
      ),
    [lines, kind, openRuns],
  );
  return {
    rows,
    toggleRun: ({key, isOpen}) =>
      setOpenRuns(
        isOpen ? openRuns.filter(open => open !== key) : [...openRuns, key],
      ),
  };
}
