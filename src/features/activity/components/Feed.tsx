import {useIsFocused} from '@react-navigation/native';
import {useActivityFeed} from '@ustapad/core/hooks/activity/useActivityFeed';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {EmptyState, ErrorState, LoadingState} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import {FeedList} from './FeedList';

export function Feed(): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {data: lines, error, refetch} = useActivityFeed(useIsFocused());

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
  if (lines.length > 0) return <FeedList feed={lines} />;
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
