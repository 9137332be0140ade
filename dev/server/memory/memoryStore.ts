import {randomUUID} from 'node:crypto';

import type {Store} from '@ustapad/backend/store';
import {RECEIPT_GAP_AFTER_RESTORE} from '@ustapad/backend/sync/ReceiptNumbers';
import {Wakeups} from '@ustapad/backend/sync/Wakeups';
import {RateLimiterMemory} from 'rate-limiter-flexible';

import {memoryAccounts} from './accounts';
import {memoryBooks} from './books';
import {memoryLinks} from './links';
import {memoryPhotos} from './photos';
import {memorySessions} from './sessions';
import type {Owner, Owners} from './state';

export interface MemoryStore extends Store {
  /** Stands in for `pg_dump`. */
  dump(): Owner[];
  /** Stands in for restoring a dump and starting the server on it. */
  restore(dump: Owner[]): void;
}

function copyOf(owner: Owner): Owner {
  return {
    ...owner,
    sessions: new Map(owner.sessions),
    records: new Map(owner.records),
    photos: new Map(owner.photos),
    links: new Map(owner.links),
  };
}

function inNewEpoch(owner: Owner): Owner {
  const {cursor, nextReceiptNo} = owner.counters;
  return {
    ...copyOf(owner),
    epoch: randomUUID(),
    counters: {
      ...owner.counters,
      cursor: cursor + 1,
      nextReceiptNo: nextReceiptNo + RECEIPT_GAP_AFTER_RESTORE,
    },
  };
}

export function createMemoryStore(): MemoryStore {
  const owners: Owners = new Map();
  const wakeups = new Wakeups();
  return {
    accounts: memoryAccounts(owners),
    sessions: memorySessions(owners),
    books: memoryBooks(owners),
    photos: memoryPhotos(owners),
    links: memoryLinks(owners),
    wakeups,
    createAttemptCounter: limit => new RateLimiterMemory(limit),
    ping: () => Promise.resolve(),
    dump: () => [...owners.values()].map(copyOf),
    restore(dump) {
      owners.clear();
      dump.forEach(owner =>
        owners.set(owner.account.ownerId, inNewEpoch(owner)),
      );
      wakeups.wakeAll();
    },
  };
}
