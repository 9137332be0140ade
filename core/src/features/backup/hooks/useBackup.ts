import type {OnProgress} from '../../../data/db/LocalDatabase';
import type {LongTextFile} from '../../../documents/files';
import type {Id} from '../../../domain/records/fields';
import type {TaskState} from '../../../hooks/useLongTask';
import {useAccount, useClient} from '../../../hooks/useSession';
import {makeBackup, makeWaitingBackup} from '../makeBackup';
import {useBackupWork} from './useBackupWork';

export interface BackupFlow extends TaskState {
  /** Hands the file to `deliver`, which writes it out and shares or saves it. False on a failure. */
  make(deliver: (file: LongTextFile) => Promise<unknown>): Promise<boolean>;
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
  makeFile: (onProgress: OnProgress) => Promise<LongTextFile>,
): BackupFlow {
  const {progress, failure, run} = useBackupWork();
  return {
    progress,
    failure,
    make: deliver =>
      run(async begin => {
        await deliver(await makeFile(begin('writing')));
      }),
  };
}
