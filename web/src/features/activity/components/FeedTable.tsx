import {addedTotals} from '@ustapad/core/domain/activity/addedTotals';
import type {Activity} from '@ustapad/core/domain/records/records';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {PeriodInAddress} from '@/hooks/usePeriodParams';
import {useSearchText} from '@/hooks/useSearchText';
import {RecordTable} from '@components/table/RecordTable';
import {useActivityColumns} from '../hooks/useActivityColumns';
import {useActivityTable} from '../hooks/useActivityTable';
import {FeedRows} from './FeedRows';

interface FeedTableProps {
  /** Those of the chosen period, newest first. */
  lines: readonly Activity[];
  dates: PeriodInAddress;
  empty: ReactNode;
}

export function FeedTable({lines, dates, empty}: FeedTableProps): ReactNode {
  const {t} = useTranslation();
  const book = useBook(state => state);
  const [search] = useSearchText();
  const table = useActivityTable(lines);
  const isByDay = table.isInGivenOrder && search === '';
  const columns = useActivityColumns(isByDay);
  const {billed, received} = useMemo(
    () => addedTotals(table.rows, book),
    [book, table.rows],
  );

  return (
    <RecordTable
      label={t('common.tabs.activity')}
      table={table}
      columns={columns}
      keyOf={({id}) => id}
      search={{label: t('web.activity.search')}}
      dates={dates}
      totals={[
        {label: t('web.activity.jobsAdded'), amount: billed},
        {label: t('web.activity.paymentsAdded'), amount: received},
      ]}
      empty={empty}
      renderRows={props => <FeedRows {...props} isByDay={isByDay} />}
    />
  );
}
