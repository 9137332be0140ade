import {useRestore} from '@ustapad/core/features/backup/hooks/useRestore';
import {FileUp} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {FileDrop} from '@components/form/FileDrop';
import {Button} from '@components/ui/Button';
import {Notice} from '@components/ui/Notice';
import {SectionCard} from '@components/ui/SectionCard';
import {TaskStatus} from '@components/ui/TaskStatus';
import {incomingFile} from '@services/files';
import {RestoreReview} from './RestoreReview';

export function RestoreCard(): ReactNode {
  const {t} = useTranslation();
  const flow = useRestore();

  return (
    <SectionCard
      title={t('backup.restore.title')}
      about={flow.preview?.title ?? t('backup.restore.about')}>
      {flow.step === 'done' && (
        <Notice kind="success">
          {t('backup.restore.done')}. {t('backup.restore.doneHint')}
        </Notice>
      )}
      {flow.preview ? (
        <RestoreReview flow={flow} preview={flow.preview} />
      ) : (
        <FileDrop
          icon={FileUp}
          label={t('backup.restore.choose')}
          accept=".json,application/json"
          onFiles={([file]) => void flow.open(incomingFile(file))}
        />
      )}
      <TaskStatus task={flow} />
      {flow.preview && (
        <div className="flex flex-wrap justify-end gap-2">
          <Button disabled={flow.progress !== null} onClick={flow.reset}>
            {t('backup.restore.chooseAnother')}
          </Button>
          <Button
            variant={flow.mode === 'replace' ? 'danger' : 'primary'}
            disabled={!flow.canRestore}
            onClick={() => void flow.restore()}>
            {t('backup.restore.submit')}
          </Button>
        </div>
      )}
    </SectionCard>
  );
}
