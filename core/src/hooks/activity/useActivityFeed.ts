import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useStore} from 'zustand';

import type {Activity} from '../../domain/records/records';
import {useAccount} from '../useSession';

/**
 * Every activity line, newest first. The first use reads them from storage.
 * While not watched, it keeps the lines it has and ignores new ones.
 */
export function useActivityFeed(
  isWatched = true,
): UseQueryResult<readonly Activity[]> {
  const {feed} = useAccount().db;
  const revision = useStore(feed.revision, latest =>
    isWatched ? latest : null,
  );
  return useQuery({
    queryKey: ['feed', revision],
    queryFn: () => feed.newestFirst(),
    enabled: isWatched,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
  });
}
