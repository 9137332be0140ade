import {useSyncState} from '@ustapad/core/hooks/sync/useSyncState';
import {useAccount} from '@ustapad/core/hooks/useSession';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {Button} from '@components/ui';

export function SyncButton(): ReactNode {
  const {t} = useTranslation();
  const {sync} = useAccount();
  const {run, isRunning} = useAction();
  const hasFailed = useSyncState(
    ({problem, status}) => problem !== null || status === 'refused',
  );

  async function syncEverything(): Promise<void> {
    await sync.retry();
    await sync.syncNow();
  }

  return (
    <Button
      variant="secondary"
      icon="sync"
      label={t(hasFailed ? 'common.retry' : 'sync.now')}
      busy={isRunning}
      onPress={() => run(syncEverything)}
    />
  );
}
