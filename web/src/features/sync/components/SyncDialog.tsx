import {useMutation} from '@tanstack/react-query';
import {useSyncState} from '@ustapad/core/hooks/sync/useSyncState';
import {useErrorText} from '@ustapad/core/hooks/useErrorText';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {useIsRead} from '@ustapad/core/hooks/useIsRead';
import {useAccount} from '@ustapad/core/hooks/useSession';
import {RefreshCw} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Dialog, DialogBody, DialogFooter} from '@components/dialogs/Dialog';
import {Button} from '@components/ui/Button';
import {Loading} from '@components/ui/EmptyState';
import {Notice} from '@components/ui/Notice';
import {UnsentLists} from './UnsentLists';

const NOTICE_KINDS = {
  offline: 'warning',
  syncing: 'info',
  synced: 'success',
  refused: 'error',
  storageFull: 'error',
  serverFault: 'warning',
  appFault: 'error',
} as const;

export function SyncDialog({onClose}: {onClose(): void}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const {sync} = useAccount();
  const {status, lastSyncedAt} = useSyncState(state => state);
  const isQueueRead = useIsRead();
  const syncing = useMutation({
    mutationFn: () => sync.retry().then(() => sync.syncNow()),
  });
  const lastSynced = lastSyncedAt
    ? t('sync.lastSynced', {when: format.dateTime(lastSyncedAt)})
    : t('sync.neverSynced');

  return (
    <Dialog
      width="narrow"
      title={t('sync.title')}
      subtitle={lastSynced}
      onClose={onClose}>
      <DialogBody>
        <Notice kind={NOTICE_KINDS[status]}>{t(`sync.about.${status}`)}</Notice>
        {isQueueRead ? <UnsentLists /> : <Loading />}
        <Notice kind="error">
          {syncing.isError && status !== 'synced' && errorText(syncing.error)}
        </Notice>
      </DialogBody>
      <DialogFooter>
        <Button
          data-first
          icon={RefreshCw}
          isBusy={syncing.isPending}
          onClick={() => syncing.mutate()}>
          {t('sync.now')}
        </Button>
      </DialogFooter>
    </Dialog>
  );
}
