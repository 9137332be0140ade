import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useServices} from '@/providers/ServicesProvider';
import type {NotificationPermission} from '@services/notifications';

export const NOTIFICATION_ACCESS_KEY = ['notificationAccess'];

interface NotificationAccess {
  permission: NotificationPermission;
  canBeExact: boolean;
}

/** Read again each time the user comes back, perhaps from the system's settings. */
export function useNotificationAccess(): NotificationAccess | undefined {
  const {notifications, platform} = useServices();
  const {data, refetch} = useQuery({
    queryKey: NOTIFICATION_ACCESS_KEY,
    queryFn: async () => ({
      permission: await notifications.permission(),
      canBeExact: await notifications.canBeExact(),
    }),
  });

  useEffect(
    () =>
      platform.watchForeground(isInFront => {
        if (isInFront) void refetch();
      }),
    [platform, refetch],
  );
  return data;
}
