import type {Device} from '@ustapad/core/contract/auth';
import {
  useOtherDevices,
  useSignOutDevice,
} from '@ustapad/core/hooks/account/useAccountQueries';
import {useDeviceName} from '@ustapad/core/hooks/account/useDeviceName';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {MonitorSmartphone} from 'lucide-react';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {showToast} from '@/store/toast.store';
import {Button} from '@components/ui/Button';
import {IconBadge} from '@components/ui/IconBadge';
import {ListRow} from '@components/ui/ListRow';
import {Loaded} from '@components/ui/Loaded';
import {SectionCard} from '@components/ui/SectionCard';
import {DeviceNameDialog} from './DeviceNameDialog';

export function DevicesCard(): ReactNode {
  const {t} = useTranslation();
  const query = useOtherDevices();
  return (
    <SectionCard
      title={t('account.devices.title')}
      about={t('account.devices.about')}>
      <ThisDevice />
      <Loaded query={query}>
        {devices => (
          <ul className="mt-2.5 empty:hidden">
            {devices.map(device => (
              <DeviceRow key={device.id} {...device} />
            ))}
          </ul>
        )}
      </Loaded>
    </SectionCard>
  );
}

/** It can be renamed offline, so it does not wait for the server's list. */
function ThisDevice(): ReactNode {
  const {t} = useTranslation();
  const name = useDeviceName();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <ul>
        <ListRow
          lead={<IconBadge icon={MonitorSmartphone} tone="brand" />}
          title={name}
          detail={t('account.devices.current')}>
          <Button isSmall onClick={() => setIsRenaming(true)}>
            {t('account.devices.rename')}
          </Button>
        </ListRow>
      </ul>
      {isRenaming && <DeviceNameDialog onClose={() => setIsRenaming(false)} />}
    </>
  );
}

function DeviceRow({id, name, lastSeenAt}: Device): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const run = useAction();
  const signingOut = useSignOutDevice();

  async function signOut(): Promise<void> {
    await signingOut.mutateAsync(id);
    showToast({message: t('account.devices.signedOut'), about: name});
  }

  return (
    <ListRow
      lead={<IconBadge icon={MonitorSmartphone} tone="muted" />}
      title={name || t('account.devices.unnamed')}
      detail={t('account.devices.lastSeen', {
        when: format.dateTime(lastSeenAt),
      })}>
      <Button
        isSmall
        isBusy={signingOut.isPending}
        onClick={() => run(signOut)}>
        {t('account.devices.signOut')}
      </Button>
    </ListRow>
  );
}
