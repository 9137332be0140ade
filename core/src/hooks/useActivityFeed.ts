import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useStore} from 'zustand';

import type {Activity} from '../domain/records';
import {useAccount} from './useSession';

/** Every activity line, newest first. The first use reads them from storage. */
export function useActivityFeed(): UseQueryResult<readonly Activity[]> {
  const {feed} = useAccount().book;
  const revision = useStore(feed.revision);
  return useQuery({
    queryKey: ['feed', revision],
    queryFn: () => feed.newestFirst(),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
  });
}
