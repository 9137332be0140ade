import type {OnProgress} from '../../../data/db/LocalDatabase';
import type {Id} from '../../../domain/records/fields';
import type {TaskState} from '../../../hooks/useLongTask';
import {useAccount, useClient} from '../../../hooks/useSession';
import {BackupRefusal} from '../file/BackupRefusal';
import type {BackupFile} from '../file/writeBackup';
import {makeBackup, makeWaitingBackup} from '../makeBackup';
import {useBackupWork} from './useBackupWork';

export interface BackupFlow extends TaskState {
  /** Makes the file and hands it to `deliver`, which shares or saves it. False on a failure. */
  make(deliver: (file: BackupFile) => unknown): Promise<boolean>;
}

export function useBackup(): BackupFlow {
  const account = useAccount();
  return useBackupFlow(onProgress => makeBackup(account, onProgress));
}

/** For Sign-in, where no account is open. */
export function useWaitingBackup(accountId: Id): BackupFlow {
  const {platform} = useClient();
  return useBackupFlow(onProgress =>
    makeWaitingBackup(platform, accountId, onProgress),
  );
}

function useBackupFlow(
  makeFile: (onProgress: OnProgress) => Promise<BackupFile>,
): BackupFlow {
  const {progress, failure, run} = useBackupWork();
  return {
    progress,
    failure,
    make: deliver =>
      run(async begin => {
        const file = await makeFile(begin('writing'));
        // The user gets their records whatever the size, but must not count on restoring them.
        await deliver(file);
        if (!file.isRestorable) throw new BackupRefusal({cause: 'tooLarge'});
      }),
  };
}
