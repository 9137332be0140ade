import {useSyncState, useUnsent} from '@ustapad/core/hooks/sync/useSyncState';
import {useSyncStatus} from '@ustapad/core/hooks/sync/useSyncStatus';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {useIsRead} from '@ustapad/core/hooks/useIsRead';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner, BottomSheet, LoadingState, Text} from '@components/ui';
import {SyncButton} from './SyncButton';
import {SYNC_LOOKS} from './syncLooks';
import {UnsentList} from './UnsentList';

/** Open for as long as it is mounted. */
export function SyncSheet({onClose}: {onClose: () => void}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const status = useSyncStatus();
  const lastSyncedAt = useSyncState(state => state.lastSyncedAt);
  const {waiting, refused, waitingPhotos, refusedPhotos} = useUnsent();
  const isQueueRead = useIsRead();
  const {icon, banner} = SYNC_LOOKS[status];

  return (
    <BottomSheet
      visible
      title={t('sync.title')}
      onClose={onClose}
      footer={<SyncButton />}>
      <Banner kind={banner} icon={icon} message={t(`sync.about.${status}`)} />
      <Text variant="secondary">
        {lastSyncedAt
          ? t('sync.lastSynced', {when: format.dateTime(lastSyncedAt)})
          : t('sync.neverSynced')}
      </Text>
      <UnsentList
        title={t('sync.refused')}
        records={refused}
        photos={{count: refusedPhotos.length, reason: refusedPhotos[0]}}
      />
      <UnsentList
        title={t('sync.waiting')}
        records={waiting.map(change => ({change}))}
        photos={{count: waitingPhotos}}
      />
      {!isQueueRead && <LoadingState />}
    </BottomSheet>
  );
}
