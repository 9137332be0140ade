import type {FeedFilter} from '@ustapad/core/domain/activity/activityFeed';
import type {FeedRow} from '@ustapad/core/domain/activity/feedRows';
import type {Activity} from '@ustapad/core/domain/records/records';
import {useFeedRows} from '@ustapad/core/hooks/activity/useFeedRows';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {DataTable} from '@components/table/DataTable';
import {useActivityColumns} from '../hooks/useActivityColumns';
import {DayHeading} from './DayHeading';
import {Reminders} from './Reminders';

interface FeedTableProps {
  feed: readonly Activity[];
  filter: FeedFilter;
  empty: ReactNode;
}

export function FeedTable({feed, filter, empty}: FeedTableProps): ReactNode {
  const {t} = useTranslation();
  const {rows, toggleRun} = useFeedRows(feed, filter);
  const columns = useActivityColumns().map(column => ({
    ...column,
    cell: (row: FeedRow) => row.type === 'line' && column.cell(row.line),
  }));

  function wideCell(row: FeedRow): ReactNode {
    if (row.type === 'day') return <DayHeading day={row.day} />;
    if (row.type === 'reminders')
      return <Reminders run={row} onToggle={() => toggleRun(row)} />;
    return null;
  }

  return (
    <DataTable
      label={t('common.tabs.activity')}
      columns={columns}
      rows={rows}
      keyOf={({key}) => key}
      wideCell={wideCell}
      empty={empty}
    />
  );
}
