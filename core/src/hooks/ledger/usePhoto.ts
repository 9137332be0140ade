import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useStore} from 'zustand';

import {useBook} from '../useBook';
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

/** The business's logo as a `data:` address. Null if it has none, and until it is on this device. */
export function useLogo(): string | null {
  const {photos} = useAccount();
  const logoKey = useBook(book => book.settings.logoKey);
  const logo = useQuery({
    queryKey: ['logo', logoKey],
    queryFn: () => photos.fetchLogo().then(() => photos.logo()),
    enabled: logoKey !== null,
    staleTime: Infinity,
    refetchInterval: query => (query.state.data ? false : LOOK_AGAIN_MS),
  });
  return logo.data ?? null;
}

export function useIsPhotoPending(key: string): boolean {
  const {photoQueue} = useAccount().db;
  return useStore(
    photoQueue.state,
    ({waiting, refused}) => waiting.has(key) || refused.has(key),
  );
}
