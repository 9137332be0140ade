import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {OnProgress} from '../../../data/db/LocalDatabase';
import {letScreenRedraw} from '../../../data/scheduling';
import type {IncomingFile} from '../../../documents/files';
import {foldText} from '../../../domain/customers/search';
import {useFormat} from '../../../hooks/useFormat';
import type {TaskState} from '../../../hooks/useLongTask';
import {useAccount} from '../../../hooks/useSession';
import {BackupRefusal} from '../file/BackupRefusal';
import type {Backup} from '../file/format';
import {readBackup} from '../file/readBackup';
import {describeRestore, type RestorePreview} from '../restore/describeRestore';
import {
  PreviewOutdated,
  previewRestore,
  restoreBackup,
  type Comparison,
} from '../restore/restore';
import type {RestoreMode} from '../restore/wantedRecords';
import {useBackupWork} from './useBackupWork';

type Step = 'choose' | 'preview' | 'done';

interface Opened extends Comparison {
  backup: Backup;
}

export interface RestoreFlow extends TaskState {
  step: Step;
  /** Checks a file, and leads to the preview. It must stay readable until the restore is done. */
  open(file: IncomingFile | 'tooLarge'): Promise<boolean>;
  /** For the chosen mode. Null outside the preview. */
  preview: RestorePreview | null;
  mode: RestoreMode;
  setMode(mode: RestoreMode): void;
  /** What must be typed before a replace. */
  confirmationWord: string;
  confirmation: string;
  setConfirmation(typed: string): void;
  canRestore: boolean;
  /**
   * True once restored. After a failure the preview stays, for another try. If
   * the book has changed under a replace, a new preview must be confirmed.
   */
  restore(): Promise<boolean>;
  /** Back to choosing a file. */
  reset(): void;
}

export function useRestore(): RestoreFlow {
  const {t} = useTranslation();
  const format = useFormat();
  const account = useAccount();
  const {progress, failure, run, clearFailure} = useBackupWork();
  const [step, setStep] = useState<Step>('choose');
  const [opened, setOpened] = useState<Opened | null>(null);
  const [mode, setMode] = useState<RestoreMode>('merge');
  const [confirmation, setConfirmation] = useState('');

  const preview = useMemo(
    () =>
      opened && describeRestore(opened.backup, opened.tallies[mode], t, format),
    [opened, mode, t, format],
  );
  const confirmationWord = t('backup.restore.confirmationWord');
  const isConfirmed =
    foldText(confirmation.trim()) === foldText(confirmationWord);
  const canRestore =
    opened !== null && progress === null && (mode === 'merge' || isConfirmed);

  function reset(): void {
    clearFailure();
    setStep('choose');
    setOpened(null);
    setMode('merge');
    setConfirmation('');
  }

  async function compare(
    backup: Backup,
    onProgress: OnProgress,
  ): Promise<void> {
    setOpened({backup, ...(await previewRestore(account, backup, onProgress))});
  }

  function open(file: IncomingFile | 'tooLarge'): Promise<boolean> {
    return run(async begin => {
      reset();
      if (file === 'tooLarge') throw new BackupRefusal({cause: 'tooLarge'});
      const onProgress = begin('checking');
      // Parsing holds up the screen, so let it show the progress first.
      await letScreenRedraw();
      const backup = await readBackup(file, onProgress);
      await compare(backup, begin('comparing'));
      setStep('preview');
    });
  }

  async function restore(): Promise<boolean> {
    if (!canRestore) return false;
    return run(async begin => {
      const {backup} = opened;
      try {
        await restoreBackup(account, backup, mode, begin('restoring'), opened);
      } catch (error) {
        if (error instanceof PreviewOutdated) {
          setConfirmation('');
          await compare(backup, begin('comparing'));
        }
        throw error;
      }
      setOpened(null);
      setStep('done');
    });
  }

  return {
    step,
    progress,
    failure,
    open,
    preview,
    mode,
    setMode,
    confirmationWord,
    confirmation,
    setConfirmation,
    canRestore,
    restore,
    reset,
  };
}
