import {useMutation} from '@tanstack/react-query';
import {useDiagnostics} from '@ustapad/core/hooks/diagnostics/useDiagnostics';
import {useClient} from '@ustapad/core/hooks/useSession';
import {HardDrive} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {BarePage} from '@/layout/BarePage';
import {ErrorLogButton} from '@components/diagnostics/ErrorLogButton';
import {Button} from '@components/ui/Button';
import {EmptyState} from '@components/ui/EmptyState';
import {Notice} from '@components/ui/Notice';
import {downloadFile} from '@services/files';

export function UnreadablePage(): ReactNode {
  const {t} = useTranslation();
  const client = useClient();
  const {makeStoredBookFile} = useDiagnostics();
  const saving = useMutation({
    mutationFn: () => makeStoredBookFile().then(downloadFile),
  });
  return (
    <BarePage>
      <EmptyState
        icon={HardDrive}
        title={t('auth.unreadable.title')}
        message={t('auth.unreadable.message')}>
        <Button variant="primary" onClick={() => void client.start()}>
          {t('common.retry')}
        </Button>
        <Button isBusy={saving.isPending} onClick={() => saving.mutate()}>
          {t('diagnostics.saveBook')}
        </Button>
        <ErrorLogButton />
      </EmptyState>
      <Notice kind="error">
        {saving.isError && t('diagnostics.saveBookFailed')}
      </Notice>
    </BarePage>
  );
}
