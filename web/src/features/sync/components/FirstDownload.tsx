import {useSyncState} from '@ustapad/core/hooks/sync/useSyncState';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {CloudDownload, CloudOff} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@components/ui/EmptyState';

/** Stands in for every page, since half a book would show wrong balances. */
export function FirstDownload(): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {status, firstDownload} = useSyncState(state => state);
  const isOffline = status === 'offline';
  return (
    <div className="card">
      <EmptyState
        icon={isOffline ? CloudOff : CloudDownload}
        title={t('sync.firstDownload.title')}
        message={
          isOffline
            ? t('sync.firstDownload.offline')
            : t('sync.firstDownload.progress', {
                received: format.count(firstDownload ?? 0),
              })
        }
      />
    </div>
  );
}
