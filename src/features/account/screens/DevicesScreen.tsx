import {useOtherDevices} from '@ustapad/core/hooks/account/useAccountQueries';
import {useErrorText} from '@ustapad/core/hooks/useErrorText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ErrorState, LoadingState, Screen, Text} from '@components/ui';
import {DeviceCard} from '../components/DeviceCard';
import {ThisDeviceCard} from '../components/ThisDeviceCard';

/** This device can be renamed offline. Only the others wait for the server. */
export function DevicesScreen(): ReactNode {
  const {t} = useTranslation();
  const errorText = useErrorText();
  const {
    data: others = [],
    error,
    isPending,
    isLoadingError,
    refetch,
  } = useOtherDevices();

  return (
    <Screen title={t('account.devices.title')}>
      <ThisDeviceCard />
      {others.length > 0 && (
        <Text variant="secondary">{t('account.devices.about')}</Text>
      )}
      {others.map(device => (
        <DeviceCard key={device.id} device={device} />
      ))}
      {isPending && <LoadingState />}
      {isLoadingError && (
        <ErrorState message={errorText(error)} onRetry={refetch} />
      )}
    </Screen>
  );
}
