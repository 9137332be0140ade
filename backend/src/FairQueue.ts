import type {Id} from '@ustapad/core/domain/records/fields';
import {Mutex} from 'async-mutex';

import {ApiError} from './ApiError';
import {workQueue, type WorkQueue} from './workQueue';

/** Far more than all the devices of one account have under way. */
const CALLS_PER_ACCOUNT = 100;
const WAITING_ACCOUNTS = 5000;

/** Runs one call of each account at a time, so that no account can take all of the database's connections. */
export class FairQueue {
  private readonly enqueue: WorkQueue;
  private readonly accounts = new Map<Id, {mutex: Mutex; calls: number}>();

  constructor(running: number) {
    this.enqueue = workQueue({running, waiting: WAITING_ACCOUNTS});
  }

  async run<Result>(ownerId: Id, work: () => Promise<Result>): Promise<Result> {
    const account = this.accounts.get(ownerId) ?? {
      mutex: new Mutex(),
      calls: 0,
    };
    if (account.calls >= CALLS_PER_ACCOUNT)
      throw new ApiError('too_many_requests', 'Too many calls at once.', 5);
    this.accounts.set(ownerId, account);
    account.calls += 1;
    try {
      return await account.mutex.runExclusive(() => this.enqueue(work));
    } finally {
      account.calls -= 1;
      if (account.calls === 0) this.accounts.delete(ownerId);
    }
  }
}
