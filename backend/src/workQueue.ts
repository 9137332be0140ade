import pLimit from 'p-limit';

import {ApiError} from './apiError';

type WorkQueue = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Bounds the memory and threads that heavy work can take from the ledger. */
export function workQueue(limits: {
  running: number;
  waiting: number;
}): WorkQueue {
  const queue = pLimit(limits.running);
  return async work => {
    const accepted = queue.activeCount + queue.pendingCount;
    if (accepted >= limits.running + limits.waiting) {
      throw new ApiError('unavailable', 'The server is busy.', 5);
    }
    return queue(work);
  };
}
