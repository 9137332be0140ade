import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {OnProgress} from '../data/book/LocalBook';
import {
  BackupRefusal,
  describeProblem,
} from '../documents/backup/BackupRefusal';
import {useErrorText} from './useErrorText';

type Stage = 'writing' | 'checking' | 'comparing' | 'restoring';
/** Shows that a stage has begun, and gives the way to report on it. */
type Begin = (stage: Stage) => OnProgress;

export interface WorkState {
  /** Null when nothing is under way. `ratio` runs from 0 to 1, and is null while unknown. */
  progress: {label: string; ratio: number | null} | null;
  /** Worded. */
  failure: string | null;
}

interface Work extends WorkState {
  /** False if the task failed, or another is under way. */
  run(task: (begin: Begin) => Promise<void>): Promise<boolean>;
  clearFailure(): void;
}

/** Runs one long task of a backup or a restore at a time. */
export function useBackupWork(): Work {
  const {t} = useTranslation();
  const errorText = useErrorText();
  const [progress, setProgress] = useState<WorkState['progress']>(null);
  const [failure, setFailure] = useState<string | null>(null);
  // A ref, since a double tap comes before the next render.
  const isRunning = useRef(false);

  function begin(stage: Stage): OnProgress {
    const label = t(`backup.stages.${stage}`);
    setProgress({label, ratio: null});
    return (done, total) => setProgress({label, ratio: done / total});
  }

  async function run(task: (begin: Begin) => Promise<void>): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    setFailure(null);
    try {
      await task(begin);
      return true;
    } catch (error) {
      setFailure(
        error instanceof BackupRefusal
          ? describeProblem(error.problem, t)
          : errorText(error),
      );
      return false;
    } finally {
      isRunning.current = false;
      setProgress(null);
    }
  }

  return {progress, failure, run, clearFailure: () => setFailure(null)};
}
