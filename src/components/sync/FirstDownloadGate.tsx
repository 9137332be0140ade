import {useSyncState} from '@ustapad/core/hooks/sync/useSyncState';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {EmptyState} from '@components/ui';
import {toneColors} from '@theme/tones';
import {SyncButton} from './SyncButton';

/** Holds its children back until the whole book is here: half of it would show wrong balances. */
export function FirstDownloadGate({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const received = useSyncState(state => state.firstDownload);
  return received === null ? children : <Downloading received={received} />;
}

function Downloading({received}: {received: number}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const isOffline = useSyncState(state => state.status === 'offline');
  const progress = t('sync.firstDownload.progress', {
    received: format.count(received),
  });

  return (
    <View className="grow justify-center px-page pb-16">
      <View>
        <EmptyState
          icon={isOffline ? 'cloud-off-outline' : 'cloud-download-outline'}
          title={t('sync.firstDownload.title')}
          message={isOffline ? t('sync.firstDownload.offline') : progress}
        />
      </View>
      <View className="min-h-control px-card">
        {isOffline ? (
          <SyncButton />
        ) : (
          <ActivityIndicator color={toneColors.brand} />
        )}
      </View>
    </View>
  );
}
