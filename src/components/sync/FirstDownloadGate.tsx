import {
  useFirstDownload,
  useIsDownloaded,
} from '@ustapad/core/hooks/sync/useFirstDownload';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {EmptyState, Spinner} from '@components/ui';
import {SyncButton} from './SyncButton';

/** Holds its children back until the first download ends: half a book would show wrong balances. */
export function FirstDownloadGate({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const isDownloaded = useIsDownloaded();
  return isDownloaded ? children : <Downloading />;
}

function Downloading(): ReactNode {
  const {t} = useTranslation();
  const {hasStopped, message} = useFirstDownload();

  return (
    <View className="grow justify-center px-page pb-16">
      <View>
        <EmptyState
          icon={hasStopped ? 'cloud-off-outline' : 'cloud-download-outline'}
          title={t('sync.firstDownload.title')}
          message={message}
        />
      </View>
      <View className="min-h-control px-card">
        {hasStopped ? <SyncButton /> : <Spinner />}
      </View>
    </View>
  );
}
