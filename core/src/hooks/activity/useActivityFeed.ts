import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useStore} from 'zustand';

import type {FeedFilter} from '../../domain/activity/activityFeed';
import type {Activity} from '../../domain/records/records';
import {useAccount} from '../useSession';

/**
 * The activity lines that match, newest first, read from storage as far as needed.
 * While not watched, it keeps the lines it has and ignores new ones.
 */
export function useActivityFeed(
  filter: FeedFilter,
  {limit, isWatched = true}: {limit?: number; isWatched?: boolean} = {},
): UseQueryResult<readonly Activity[]> {
  const {feed} = useAccount().db;
  const revision = useStore(feed.revision, latest =>
    isWatched ? latest : null,
  );
  return useQuery({
    queryKey: ['feed', revision, filter, limit],
    queryFn: () => feed.newestFirst(filter, limit),
    enabled: isWatched,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
  });
}
