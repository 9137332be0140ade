import {
  filterFeed,
  groupByDay,
} from '@ustapad/core/domain/activity/activityFeed';
import type {Day} from '@ustapad/core/domain/records/fields';
import type {Activity} from '@ustapad/core/domain/records/records';
import {useBook} from '@ustapad/core/hooks/useBook';
import {usePeriod} from '@ustapad/core/hooks/usePeriod';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState, List} from '@components/ui';
import {ActivityRow} from './ActivityRow';
import {DayTitle} from './DayTitle';
import {FeedFilters, NO_FILTERS, type Filters} from './FeedFilters';

/** The list keeps a layout for every row it is given, so it gets them a page at a time. */
const PAGE_SIZE = 200;

type Row = Day | Activity;

function isLine(row: Row | undefined): row is Activity {
  return typeof row === 'object';
}

export function FeedList({feed}: {feed: readonly Activity[]}): ReactNode {
  const {t} = useTranslation();
  const today = useBook(book => book.today);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [pages, setPages] = useState(1);
  const period = usePeriod(filters.period);

  const matches = useMemo(
    () =>
      filterFeed(
        feed,
        {
          kind: filters.kind,
          period,
        },
        pages * PAGE_SIZE,
      ),
    [feed, filters, pages, period],
  );
  const rows = useMemo(
    () => groupByDay(matches).flatMap(({day, lines}): Row[] => [day, ...lines]),
    [matches],
  );

  function filter(chosen: Filters): void {
    setFilters(chosen);
    setPages(1);
  }

  function showMore(): void {
    if (matches.length === pages * PAGE_SIZE) setPages(pages + 1);
  }

  return (
    <List
      data={rows}
      resetKey={filters}
      separator="none"
      onEndReached={showMore}
      onEndReachedThreshold={2}
      keyExtractor={row => (isLine(row) ? row.id : row)}
      getItemType={row => (isLine(row) ? 'line' : 'day')}
      renderItem={({item, index}) =>
        isLine(item) ? (
          <ActivityRow
            line={item}
            isFirst={!isLine(rows[index - 1])}
            isLast={!isLine(rows[index + 1])}
          />
        ) : (
          <DayTitle day={item} today={today} />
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
