import {useQueryClient} from '@tanstack/react-query';
import {useSession} from '@ustapad/core/hooks/useSession';
import {useEffect} from 'react';

import {NOTIFICATION_ACCESS_KEY} from '@/hooks/useNotificationAccess';
import {useServices} from '@/providers/ServicesProvider';
import {ReminderScheduler} from '../ReminderScheduler';

/** Reminders follow the session: scheduled while signed in, and cancelled when signed out. */
export function useReminders(): void {
  const session = useSession();
  const services = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    if (session.status !== 'signedIn') return undefined;
    const showAnswer = (): void =>
      void queryClient.invalidateQueries({queryKey: NOTIFICATION_ACCESS_KEY});
    return new ReminderScheduler(session.account, services, showAnswer).start();
  }, [queryClient, services, session]);

  useEffect(() => {
    if (session.status !== 'signedOut') return;
    // If this fails, the next start tries again.
    services.notifications.cancelAll().catch(() => undefined);
  }, [services, session]);
}
