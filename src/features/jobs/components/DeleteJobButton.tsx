import {deleteRecord, restoreRecord} from '@ustapad/core/data/actions/deletion';
import type {JobForm} from '@ustapad/core/forms/useJobForm';
import {useAccount} from '@ustapad/core/hooks/useSession';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {IconButton} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

export function DeleteJobButton({job}: {job: JobForm}): ReactNode {
  const {t} = useTranslation();
  const {book} = useAccount();
  const navigation = useAppNavigation();
  const {run} = useAction();

  async function remove(): Promise<void> {
    const isDeleted = await run(() => deleteRecord(book, 'jobs', job.jobId), {
      done: t(`jobs.deleted.${job.kind}`),
      undo: () => restoreRecord(book, 'jobs', job.jobId),
    });
    if (!isDeleted || !navigation.isFocused()) return;
    job.form.reset();
    navigation.goBack();
  }

  return (
    <IconButton
      icon="trash-can-outline"
      tone="overdue"
      label={t('common.delete')}
      onPress={remove}
    />
  );
}
