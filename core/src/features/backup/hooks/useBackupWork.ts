import {useTranslation} from 'react-i18next';

import {useErrorText} from '../../../hooks/useErrorText';
import {useLongTask, type LongTask} from '../../../hooks/useLongTask';
import {BackupRefusal, describeProblem} from '../file/BackupRefusal';
import {PreviewOutdated} from '../restore/restore';

type Stage = 'writing' | 'checking' | 'comparing' | 'restoring';

/** `useLongTask`, with the stage names and error messages of a backup or a restore. */
export function useBackupWork(): LongTask<Stage> {
  const {t} = useTranslation();
  const errorText = useErrorText();

  function failureText(error: unknown): string {
    if (error instanceof BackupRefusal)
      return describeProblem(error.problem, t);
    if (error instanceof PreviewOutdated) return t('backup.restore.outdated');
    return errorText(error);
  }

  return useLongTask<Stage>(stage => t(`backup.stages.${stage}`), failureText);
}
