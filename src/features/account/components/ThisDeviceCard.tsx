import {useDeviceName} from '@ustapad/core/hooks/account/useDeviceName';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ActionCard} from '@components/ui';
import {DeviceNameSheet} from './DeviceNameSheet';

export function ThisDeviceCard(): ReactNode {
  const {t} = useTranslation();
  const name = useDeviceName();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <ActionCard
        icon="cellphone"
        title={name}
        note={t('account.devices.current')}
        action={{
          label: t('account.devices.rename'),
          onPress: () => setIsRenaming(true),
        }}
      />
      {isRenaming && <DeviceNameSheet onClose={() => setIsRenaming(false)} />}
    </>
  );
}
