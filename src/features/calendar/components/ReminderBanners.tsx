import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAction} from '@/hooks/useAction';
import {useNotificationAccess} from '@/hooks/useNotificationAccess';
import {useServices} from '@/providers/ServicesProvider';
import {Banner} from '@components/ui';

export function NotificationsOffBanner(): ReactNode {
  const {t} = useTranslation();
  const {links} = useServices();
  const {run} = useAction();
  if (useNotificationAccess()?.permission !== 'denied') return null;

  return (
    <Banner
      kind="warning"
      icon="bell-off-outline"
      message={t('reminders.denied')}
      action={{
        label: t('common.openSettings'),
        onPress: () => run(links.openSettings),
      }}
    />
  );
}

export function ExactAlarmOffer(): ReactNode {
  const {t} = useTranslation();
  const {notifications} = useServices();
  const {run} = useAction();
  const access = useNotificationAccess();
  if (access?.permission !== 'granted' || access.canBeExact) return null;

  return (
    <View className="pt-gap">
      <Banner
        icon="alarm"
        message={t('reminders.mayBeLate')}
        action={{
          label: t('reminders.allowExact'),
          onPress: () => run(notifications.openExactAlarmSettings),
        }}
      />
    </View>
  );
}
