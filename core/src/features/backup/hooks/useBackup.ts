import type {TaskState} from '../../../hooks/useLongTask';
import {useAccount} from '../../../hooks/useSession';
import {BackupRefusal} from '../file/BackupRefusal';
import type {BackupFile} from '../file/writeBackup';
import {makeBackup} from '../makeBackup';
import {useBackupWork} from './useBackupWork';

export interface BackupFlow extends TaskState {
  /** Makes the file and hands it to `deliver`, which shares or saves it. False on a failure. */
  make(deliver: (file: BackupFile) => unknown): Promise<boolean>;
}

export function useBackup(): BackupFlow {
  const account = useAccount();
  const {progress, failure, run} = useBackupWork();
  return {
    progress,
    failure,
    make: deliver =>
      run(async begin => {
        const file = await makeBackup(account, begin('writing'));
        // The user gets their records whatever the size, but must not count on restoring them.
        await deliver(file);
        if (!file.isRestorable) throw new BackupRefusal({cause: 'tooLarge'});
      }),
  };
}
