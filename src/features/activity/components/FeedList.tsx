import type {FeedRow} from '@ustapad/core/domain/activity/feedRows';
import type {Activity} from '@ustapad/core/domain/records/records';
import {useFeedRows} from '@ustapad/core/hooks/activity/useFeedRows';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState, List} from '@components/ui';
import {ActivityRow} from './ActivityRow';
import {DayTitle} from './DayTitle';
import {FeedFilters, NO_FILTERS, type Filters} from './FeedFilters';
import {RemindersRow} from './RemindersRow';
import {RowFrame} from './RowFrame';

interface FeedListProps {
  lines: readonly Activity[];
  filters: Filters;
  onFilter(filters: Filters): void;
  onEndReached(): void;
}

function isInCard(row: FeedRow | undefined): boolean {
  return row !== undefined && row.type !== 'day';
}

export function FeedList({
  lines,
  filters,
  onFilter,
  onEndReached,
}: FeedListProps): ReactNode {
  const {t} = useTranslation();
  const {rows, toggleRun} = useFeedRows(lines, filters.kind);

  return (
    <List
      data={rows}
      resetKey={filters}
      separator="none"
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={({item, index}) =>
        item.type === 'day' ? (
          <DayTitle day={item.day} />
        ) : (
          <RowFrame
            isFirst={!isInCard(rows[index - 1])}
            isLast={!isInCard(rows[index + 1])}>
            {item.type === 'line' ? (
              <ActivityRow line={item.line} />
            ) : (
              <RemindersRow run={item} onPress={() => toggleRun(item)} />
            )}
          </RowFrame>
        )
      }
      ListHeaderComponent={
        <FeedFilters filters={filters} onChange={onFilter} />
      }
      empty={
        <EmptyState
          icon="filter-off-outline"
          title={t('activity.noMatch.title')}
          message={t('activity.noMatch.message')}
          secondaryAction={{
            label: t('common.clearFilters'),
            onPress: () => onFilter(NO_FILTERS),
          }}
        />
      }
    />
  );
}
