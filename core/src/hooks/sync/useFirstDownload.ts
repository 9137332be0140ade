import {useTranslation} from 'react-i18next';

import {useFormat} from '../useFormat';
import {useSyncState} from './useSyncState';

/** False until the first download has ended, while balances are incomplete. */
export function useIsDownloaded(): boolean {
  return useSyncState(state => state.firstDownload === null);
}

/** How the first download is going, or why it has stopped. */
export function useFirstDownload(): {hasStopped: boolean; message: string} {
  const {t} = useTranslation();
  const format = useFormat();
  const {status, problem, firstDownload} = useSyncState(state => state);
  if (status === 'offline')
    return {hasStopped: true, message: t('sync.firstDownload.offline')};
  if (problem) return {hasStopped: true, message: t(`errors.${problem}`)};
  const received = format.count(firstDownload ?? 0);
  return {
    hasStopped: false,
    message: t('sync.firstDownload.progress', {received}),
  };
}
