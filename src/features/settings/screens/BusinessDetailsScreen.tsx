import {useIsDownloaded} from '@ustapad/core/hooks/sync/useFirstDownload';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {LoadingState, Screen} from '@components/ui';
import {BusinessForm} from '../components/BusinessForm';

export function BusinessDetailsScreen(): ReactNode {
  const {t} = useTranslation();
  const isDownloaded = useIsDownloaded();

  // Opened any earlier, the form would save this phone's defaults over the real details.
  if (isDownloaded) return <BusinessForm />;
  return (
    <Screen title={t('settings.business.title')}>
      <LoadingState message={t('sync.firstDownload.title')} />
    </Screen>
  );
}
