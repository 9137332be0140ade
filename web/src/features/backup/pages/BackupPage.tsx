import {useBackup} from '@ustapad/core/features/backup/hooks/useBackup';
import {Download} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/ui/Button';
import {Notice} from '@components/ui/Notice';
import {SectionCard} from '@components/ui/SectionCard';
import {TaskStatus} from '@components/ui/TaskStatus';
import {downloadLongFile} from '@services/files';
import {RestoreCard} from '../components/RestoreCard';

export function BackupPage(): ReactNode {
  const {t} = useTranslation();
  const backup = useBackup();
  const download = (
    <Button
      variant="primary"
      icon={Download}
      isBusy={backup.progress !== null}
      onClick={() => void backup.make(downloadLongFile)}>
      {t('backup.make.download')}
    </Button>
  );
  return (
    <>
      <SectionCard
        title={t('backup.make.title')}
        about={t('backup.make.about')}
        action={download}>
        <Notice kind="info">
          {t('backup.make.photos')} {t('backup.make.keepSafe')}
        </Notice>
        <TaskStatus task={backup} />
      </SectionCard>
      <RestoreCard />
    </>
  );
}
