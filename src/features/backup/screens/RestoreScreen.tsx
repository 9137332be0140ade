import {useRestore} from '@ustapad/core/features/backup/hooks/useRestore';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState, ProgressScreen, Screen} from '@components/ui';
import type {AppScreenProps} from '@navigation/routes';
import {BackupChooser} from '../components/BackupChooser';
import {RestoreReview} from '../components/RestoreReview';

export function RestoreScreen({
  navigation,
}: AppScreenProps<'Restore'>): ReactNode {
  const {t} = useTranslation();
  const flow = useRestore();
  const {progress, preview, step} = flow;
  const title = t('backup.restore.title');

  if (progress) return <ProgressScreen title={title} progress={progress} />;
  if (preview) return <RestoreReview flow={flow} preview={preview} />;
  if (step === 'choose') return <BackupChooser flow={flow} />;
  return (
    <Screen title={title}>
      <EmptyState
        icon="check-circle-outline"
        tone="paid"
        title={t('backup.restore.done')}
        message={t('backup.restore.doneHint')}
        action={{
          label: t('spreadsheet.result.viewCustomers'),
          onPress: () => navigation.popTo('Tabs', {screen: 'Customers'}),
        }}
      />
    </Screen>
  );
}
