import {LIMITS} from '@ustapad/core/domain/records/limits';
import type {RestoreFlow} from '@ustapad/core/features/backup/hooks/useRestore';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useFilePicker} from '@/hooks/useFilePicker';
import {Banner, Button, EmptyState, Screen} from '@components/ui';

export function BackupChooser({flow}: {flow: RestoreFlow}): ReactNode {
  const {t} = useTranslation();
  const {pick, isPicking} = useFilePicker(LIMITS.backupBytes, flow.open);
  return (
    <Screen
      title={t('backup.restore.title')}
      footer={
        <>
          {flow.failure ? <Banner kind="error" message={flow.failure} /> : null}
          <Button
            icon="folder-open-outline"
            label={t('backup.restore.choose')}
            busy={isPicking}
            onPress={pick}
          />
        </>
      }>
      <EmptyState
        icon="backup-restore"
        title={t('data.restoreIntro')}
        message={t('backup.restore.about')}
      />
      <Banner icon="image-outline" message={t('backup.restore.photos')} />
    </Screen>
  );
}
