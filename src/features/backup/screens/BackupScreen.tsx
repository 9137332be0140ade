import type {LongTextFile} from '@ustapad/core/documents/files';
import {useBackup} from '@ustapad/core/features/backup/hooks/useBackup';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '@/providers/ServicesProvider';
import {useSnackbar} from '@/providers/SnackbarProvider';
import {
  Banner,
  Button,
  EmptyState,
  ProgressScreen,
  Screen,
} from '@components/ui';

export function BackupScreen(): ReactNode {
  const {t} = useTranslation();
  const {files} = useServices();
  const snackbar = useSnackbar();
  const {make, progress, failure} = useBackup();
  const title = t('data.backup');

  async function save(file: LongTextFile): Promise<void> {
    if ((await files.save(file)) === 'saved')
      snackbar.show(t('backup.make.saved'));
  }

  if (progress) return <ProgressScreen title={title} progress={progress} />;
  return (
    <Screen
      title={title}
      footer={
        <>
          {failure ? <Banner kind="error" message={failure} /> : null}
          <Button
            icon="share-variant-outline"
            label={t('backup.make.share')}
            onPress={() => make(files.share)}
          />
          <Button
            variant="text"
            icon="tray-arrow-down"
            label={t('backup.make.save')}
            onPress={() => make(save)}
          />
        </>
      }>
      <EmptyState
        icon="content-save-outline"
        title={t('data.wholeBook')}
        message={t('backup.make.about')}
      />
      <Banner icon="image-off-outline" message={t('backup.make.photos')} />
      <Banner icon="lock-outline" message={t('backup.make.keepSafe')} />
    </Screen>
  );
}
