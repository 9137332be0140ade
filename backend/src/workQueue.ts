import {Semaphore} from 'async-mutex';

import {ApiError} from './apiError';

type WorkQueue = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Bounds the memory and threads that heavy work can take from the ledger. */
export function workQueue(limits: {
  running: number;
  waiting: number;
}): WorkQueue {
  const turns = new Semaphore(limits.running);
  let accepted = 0;
  return async work => {
    if (accepted >= limits.running + limits.waiting) {
      throw new ApiError('unavailable', 'The server is busy.', 5);
    }
    accepted += 1;
    try {
      return await turns.runExclusive(work);
    } finally {
      accepted -= 1;
    }
  };
}
