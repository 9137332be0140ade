import {useIsFocused} from '@react-navigation/native';
import {useActivityFeed} from '@ustapad/core/hooks/activity/useActivityFeed';
import {usePeriod} from '@ustapad/core/hooks/usePeriod';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {EmptyState, ErrorState, LoadingState} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import {NO_FILTERS, type Filters} from './FeedFilters';
import {FeedList} from './FeedList';

const PAGE_SIZE = 200;

export function Feed(): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const {
    data: lines,
    error,
    refetch,
    isPlaceholderData,
  } = useActivityFeed(
    {kind: filters.kind, period: usePeriod(filters.period)},
    {limit, isWatched: useIsFocused()},
  );

  function filter(chosen: Filters): void {
    setFilters(chosen);
    setLimit(PAGE_SIZE);
  }

  function showMore(): void {
    if (lines && lines.length >= limit) setLimit(limit + PAGE_SIZE);
  }

  if (error)
    return (
      <View className="grow px-page">
        <ErrorState
          title={t('activity.unreadable')}
          message={t('common.crash.message')}
          onRetry={refetch}
        />
      </View>
    );
  if (!lines) return <LoadingState />;
  if (lines.length > 0 || filters !== NO_FILTERS)
    return (
      <FeedList
        lines={lines}
        filters={filters}
        onFilter={filter}
        onEndReached={showMore}
      />
    );
  if (isPlaceholderData) return <LoadingState />;
  return (
    <View className="grow px-page">
      <EmptyState
        icon="history"
        title={t('activity.empty.title')}
        message={t('activity.empty.message')}
        action={{
          label: t('activity.empty.action'),
          onPress: () => navigation.popTo('Tabs', {screen: 'Customers'}),
        }}
      />
    </View>
  );
}
