import type {Device} from '@ustapad/core/contract/auth';
import {dayOf} from '@ustapad/core/domain/values/days';
import {useSignOutDevice} from '@ustapad/core/hooks/account/useAccountQueries';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {ActionCard} from '@components/ui';

export function DeviceCard({device}: {device: Device}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {run, isRunning} = useAction();
  const {mutateAsync: signOut} = useSignOutDevice();
  const name = device.name || t('account.devices.unnamed');

  return (
    <ActionCard
      icon="devices"
      title={name}
      subtitle={t('account.devices.lastSeen', {
        when: format.dateTime(device.lastSeenAt),
      })}
      note={t('data.account.signedInOn', {
        day: format.day(dayOf(device.signedInAt)),
      })}
      actionTone="overdue"
      busy={isRunning}
      action={{
        label: t('account.devices.signOut'),
        onPress: () =>
          run(() => signOut(device.id), {
            done: {message: t('account.devices.signedOut'), about: name},
          }),
      }}
    />
  );
}
