import {useTranslation} from 'react-i18next';

import {useErrorText} from '../../../hooks/useErrorText';
import {useLongTask, type LongTask} from '../../../hooks/useLongTask';
import {BackupRefusal, describeProblem} from '../file/BackupRefusal';

type Stage = 'writing' | 'checking' | 'comparing' | 'restoring';

/** `useLongTask`, with the stage names and error messages of a backup or a restore. */
export function useBackupWork(): LongTask<Stage> {
  const {t} = useTranslation();
  const errorText = useErrorText();
  return useLongTask<Stage>(
    stage => t(`backup.stages.${stage}`),
    error =>
      error instanceof BackupRefusal
        ? describeProblem(error.problem, t)
        : errorText(error),
  );
}
