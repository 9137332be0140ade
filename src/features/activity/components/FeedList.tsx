import type {FeedRow} from '@ustapad/core/domain/activity/feedRows';
import type {Activity} from '@ustapad/core/domain/records/records';
import {useFeedRows} from '@ustapad/core/hooks/activity/useFeedRows';
import {usePeriod} from '@ustapad/core/hooks/usePeriod';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState, List} from '@components/ui';
import {ActivityRow} from './ActivityRow';
import {DayTitle} from './DayTitle';
import {FeedFilters, NO_FILTERS, type Filters} from './FeedFilters';
import {RemindersRow} from './RemindersRow';
import {RowFrame} from './RowFrame';

/** The list keeps a layout for every row it is given, so it gets them a page at a time. */
const PAGE_SIZE = 200;

function isInCard(row: FeedRow | undefined): boolean {
  return row !== undefined && row.type !== 'day';
}

export function FeedList({feed}: {feed: readonly Activity[]}): ReactNode {
  const {t} = useTranslation();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [pages, setPages] = useState(1);
  const period = usePeriod(filters.period);
  const limit = pages * PAGE_SIZE;
  const {rows, toggleRun} = useFeedRows(
    feed,
    {kind: filters.kind, period},
    limit,
  );

  function filter(chosen: Filters): void {
    setFilters(chosen);
    setPages(1);
  }

  function showMore(): void {
    if (rows.length > limit) setPages(pages + 1);
  }

  return (
    <List
      data={rows}
      resetKey={filters}
      separator="none"
      onEndReached={showMore}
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
      ListHeaderComponent={<FeedFilters filters={filters} onChange={filter} />}
      empty={
        <EmptyState
          icon="filter-off-outline"
          title={t('activity.noMatch.title')}
          message={t('activity.noMatch.message')}
          secondaryAction={{
            label: t('common.clearFilters'),
            onPress: () => filter(NO_FILTERS),
          }}
        />
      }
    />
  );
}
