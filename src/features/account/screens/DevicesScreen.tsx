import type {Device} from '@ustapad/core/contract/auth';
import {useDevices} from '@ustapad/core/hooks/account/useAccountQueries';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {List, Screen, Text} from '@components/ui';
import {DeviceCard} from '../components/DeviceCard';
import {ServerReply} from '../components/ServerReply';

export function DevicesScreen(): ReactNode {
  const {t} = useTranslation();
  const query = useDevices();
  const title = t('account.devices.title');

  return (
    <ServerReply title={title} query={query}>
      {devices => (
        <Screen title={title} scroll={false}>
          <List
            data={thisDeviceFirst(devices)}
            keyExtractor={device => device.id}
            header={
              <Text variant="secondary">{t('account.devices.about')}</Text>
            }
            renderItem={({item}) => <DeviceCard key={item.id} device={item} />}
          />
        </Screen>
      )}
    </ServerReply>
  );
}

function thisDeviceFirst(devices: Device[]): Device[] {
  return [...devices].sort((a, b) => Number(b.isCurrent) - Number(a.isCurrent));
}
