import {Semaphore} from 'async-mutex';

import {ApiError} from './ApiError';

export type WorkQueue = <Result>(
  work: () => Promise<Result>,
) => Promise<Result>;

/** Limits how much heavy work runs at once, so that it leaves memory and threads for sync. */
export function workQueue(limits: {
  running: number;
  waiting: number;
}): WorkQueue {
  const semaphore = new Semaphore(limits.running);
  let accepted = 0;
  return async work => {
    if (accepted >= limits.running + limits.waiting) {
      throw new ApiError('unavailable', 'The server is busy.', 5);
    }
    accepted += 1;
    try {
      return await semaphore.runExclusive(work);
    } finally {
      accepted -= 1;
    }
  };
}
