import {useFirstDownload} from '@ustapad/core/hooks/sync/useFirstDownload';
import {CloudDownload, CloudOff} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@components/ui/EmptyState';

/** Stands in for every page, since half a book would show wrong balances. */
export function FirstDownload(): ReactNode {
  const {t} = useTranslation();
  const {hasStopped, message} = useFirstDownload();
  return (
    <div className="card">
      <EmptyState
        icon={hasStopped ? CloudOff : CloudDownload}
        title={t('sync.firstDownload.title')}
        message={message}
      />
    </div>
  );
}
