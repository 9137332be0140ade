import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {AccountReply, Device} from '../../contract/auth';
import type {Id} from '../../domain/records/fields';
import {useAccount} from '../useSession';

export function useAccountDetails(): UseQueryResult<AccountReply> {
  const {api} = useAccount();
  return useQuery({queryKey: ['account'], queryFn: () => api.details()});
}

export function useDevices(): UseQueryResult<Device[]> {
  const {api} = useAccount();
  return useQuery({
    queryKey: ['devices'],
    queryFn: async () => (await api.devices()).devices,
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
