import type {Device} from '@ustapad/core/contract/auth';
import {
  useDevices,
  useSignOutDevice,
} from '@ustapad/core/hooks/account/useAccountQueries';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {MonitorSmartphone} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {showToast} from '@/store/toast.store';
import {Button} from '@components/ui/Button';
import {IconBadge} from '@components/ui/IconBadge';
import {ListRow} from '@components/ui/ListRow';
import {Loaded} from '@components/ui/Loaded';
import {Pill} from '@components/ui/Pill';
import {SectionCard} from '@components/ui/SectionCard';

export function DevicesCard(): ReactNode {
  const {t} = useTranslation();
  const query = useDevices();
  return (
    <SectionCard
      title={t('account.devices.title')}
      about={t('account.devices.about')}>
      <Loaded query={query}>
        {devices => (
          <ul>
            {devices.map(device => (
              <DeviceRow key={device.id} {...device} />
            ))}
          </ul>
        )}
      </Loaded>
    </SectionCard>
  );
}

function DeviceRow({id, name, lastSeenAt, isCurrent}: Device): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const run = useAction();
  const signingOut = useSignOutDevice();

  async function signOut(): Promise<void> {
    await signingOut.mutateAsync(id);
    showToast({message: t('account.devices.signedOut')});
  }

  return (
    <ListRow
      lead={<IconBadge icon={MonitorSmartphone} tone="muted" />}
      title={name || t('account.devices.unnamed')}
      detail={t('account.devices.lastSeen', {
        when: format.dateTime(lastSeenAt),
      })}>
      {isCurrent ? (
        <Pill tone="brand">{t('account.devices.current')}</Pill>
      ) : (
        <Button
          isSmall
          isBusy={signingOut.isPending}
          onClick={() => run(signOut)}>
          {t('account.devices.signOut')}
        </Button>
      )}
    </ListRow>
  );
}
