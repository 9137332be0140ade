import {useRef, useState} from 'react';

import type {OnProgress} from '../data/db/LocalDatabase';

/** Marks the start of a stage, and returns the function that reports its progress. */
type Begin<Stage> = (stage: Stage) => OnProgress;

export interface TaskState {
  /** Null when nothing is under way. `ratio` runs from 0 to 1, and is null while unknown. */
  progress: {label: string; ratio: number | null} | null;
  /** Why the last task failed, in the user's language. */
  failure: string | null;
}

export interface LongTask<Stage> extends TaskState {
  /** False if the task failed, or another is under way. */
  run(task: (begin: Begin<Stage>) => Promise<void>): Promise<boolean>;
  clearFailure(): void;
}

/** Runs one long task at a time, such as an import or a restore. */
export function useLongTask<Stage>(
  stageText: (stage: Stage) => string,
  failureText: (error: unknown) => string,
): LongTask<Stage> {
  const [progress, setProgress] = useState<TaskState['progress']>(null);
  const [failure, setFailure] = useState<string | null>(null);
  // A ref, since a double tap comes before the next render.
  const isRunning = useRef(false);

  function begin(stage: Stage): OnProgress {
    const label = stageText(stage);
    setProgress({label, ratio: null});
    return (done, total) => setProgress({label, ratio: done / total});
  }

  async function run(
    task: (begin: Begin<Stage>) => Promise<void>,
  ): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    setFailure(null);
    try {
      await task(begin);
      return true;
    } catch (error) {
      setFailure(failureText(error));
      return false;
    } finally {
      isRunning.current = false;
      setProgress(null);
    }
  }

  return {progress, failure, run, clearFailure: () => setFailure(null)};
}
