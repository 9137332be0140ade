import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useStore} from 'zustand';

import {useAccount} from '../useSession';

/** The other phone may not have uploaded it yet, or this one may be offline. */
const LOOK_AGAIN_MS = 5000;

/** The photo's address on this device. Another phone's photo is downloaded once. */
export function usePhotoUri(key: string): UseQueryResult<string | null> {
  const {photos} = useAccount();
  return useQuery({
    queryKey: ['photo', key],
    queryFn: () => photos.uri(key),
    staleTime: Infinity,
    refetchInterval: query => (query.state.data ? false : LOOK_AGAIN_MS),
  });
}

export function useIsPhotoPending(key: string): boolean {
  const {photoQueue} = useAccount().db;
  return useStore(
    photoQueue.state,
    ({waiting, refused}) => waiting.has(key) || refused.has(key),
  );
}
