import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {AccountReply, Device} from '../../contract/auth';
import type {Id} from '../../domain/records/fields';
import {useSyncState} from '../sync/useSyncState';
import {useAccount, useClient} from '../useSession';

export const ACCOUNT_QUERY = {queryKey: ['account']};

export function useAccountDetails({
  enabled = true,
} = {}): UseQueryResult<AccountReply> {
  const client = useClient();
  const {api} = useAccount();

  async function fetchDetails(): Promise<AccountReply> {
    const details = await api.details();
    // If this fails, the next reply tries again.
    client.rememberEmail(details).catch(() => undefined);
    return details;
  }
  return useQuery({...ACCOUNT_QUERY, queryFn: fetchDetails, enabled});
}

/** Any device may have changed it, so the server's answer comes first. */
export function useAccountEmail(): string {
  const {email} = useAccount();
  return useAccountDetails().data?.email ?? email;
}

/** Null once it is confirmed, and while offline, when nothing could be done about it. */
export function useUnconfirmedEmail(): string | null {
  const isOnline = useSyncState(state => state.status !== 'offline');
  const {data} = useAccountDetails({enabled: isOnline});
  return isOnline && data?.isEmailConfirmed === false ? data.email : null;
}

export function useOtherDevices(): UseQueryResult<Device[]> {
  const {api} = useAccount();
  return useQuery({
    queryKey: ['devices'],
    queryFn: async () =>
      (await api.devices()).devices.filter(({isCurrent}) => !isCurrent),
  });
}

export function useSignOutDevice(): UseMutationResult<void, Error, Id> {
  const {api} = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: id => api.signOutDevice(id),
    onSettled: () => queryClient.invalidateQueries({queryKey: ['devices']}),
  });
}
