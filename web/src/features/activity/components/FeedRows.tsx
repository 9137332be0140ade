import {ACTIVITY_KINDS} from '@ustapad/core/domain/activity/activityFeed';
import type {FeedRow} from '@ustapad/core/domain/activity/feedRows';
import type {Activity} from '@ustapad/core/domain/records/records';
import {useFeedRows} from '@ustapad/core/hooks/activity/useFeedRows';
import type {ReactNode} from 'react';

import {oneOf, useQueryParams} from '@/hooks/useQueryParams';
import {DataTable, type DataTableProps} from '@components/table/DataTable';
import {DayHeading} from './DayHeading';
import {Reminders} from './Reminders';

interface FeedRowsProps extends DataTableProps<Activity> {
  /** Puts the lines under their days, and folds reminders. They must then be newest first. */
  isByDay: boolean;
}

export function FeedRows({
  rows: lines,
  columns,
  isByDay,
  ...table
}: FeedRowsProps): ReactNode {
  const [params] = useQueryParams();
  const kind = oneOf(ACTIVITY_KINDS, params.get('type'));
  const byDay = useFeedRows(isByDay ? lines : [], kind);
  const rows = isByDay
    ? byDay.rows
    : lines.map((line): FeedRow => ({type: 'line', key: line.id, line}));

  function wideCell(row: FeedRow): ReactNode {
    if (row.type === 'day') return <DayHeading day={row.day} />;
    if (row.type === 'reminders')
      return <Reminders run={row} onToggle={() => byDay.toggleRun(row)} />;
    return null;
  }

  return (
    <DataTable
      {...table}
      columns={columns.map(column => ({
        ...column,
        cell: (row: FeedRow) => row.type === 'line' && column.cell(row.line),
      }))}
      rows={rows}
      keyOf={({key}) => key}
      wideCell={wideCell}
    />
  );
}
