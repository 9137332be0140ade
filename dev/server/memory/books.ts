import type {Caller} from '@ustapad/backend/auth/session.repository';
import type {
  AtCursor,
  BookRepository,
  BookWrite,
  LockedBook,
  Page,
  PageLimits,
  PageQuery,
  SentChange,
} from '@ustapad/backend/sync/book.repository';
import {receiptNoOf} from '@ustapad/backend/sync/ReceiptNumbers';
import {keyOf, nameOf} from '@ustapad/backend/sync/recordKey';
import type {Change} from '@ustapad/core/domain/records/records';

import {withLock, type Owner, type Owners} from './state';

function readPage(owner: Owner, query: PageQuery, limits: PageLimits): Page {
  const changes: string[] = [];
  let bytes = 0;
  let cutAt = null;
  for (const {collection, record, cursor, sender} of owner.records.values()) {
    if (cursor <= query.since || !query.collections.includes(collection))
      continue;
    if (sender && sender === query.sender) continue;
    const {ownerId} = owner.account;
    const json = JSON.stringify({collection, record: {...record, ownerId}});
    changes.push(json);
    bytes += Buffer.byteLength(json);
    if (changes.length >= limits.records || bytes >= limits.bytes) {
      cutAt = cursor;
      break;
    }
  }
  return {
    changesJson: `[${changes.join()}]`,
    cutAt,
    bookCursor: owner.counters.cursor,
    epoch: owner.epoch,
  };
}

function putLast({records}: Owner, change: AtCursor<SentChange>): void {
  const name = nameOf(keyOf(change));
  records.delete(name);
  records.set(name, change);
}

function write(owner: Owner, {changes, counters}: BookWrite): void {
  changes.forEach(change => putLast(owner, change));
  owner.counters = counters;
}

function lockedBook(owner: Owner): LockedBook {
  return {
    counters: owner.counters,
    epoch: owner.epoch,
    findRecords: async keys =>
      keys
        .flatMap(key => owner.records.get(nameOf(key)) ?? [])
        .map(({collection, record}) => ({collection, record}) as Change),
    async findTakenReceiptNos(receiptNos) {
      const taken = new Set([...owner.records.values()].map(receiptNoOf));
      return receiptNos.filter(receiptNo => taken.has(receiptNo));
    },
    write: async edits => write(owner, edits),
  };
}

export function memoryBooks(owners: Owners): BookRepository {
  function signedIn({ownerId, sessionId}: Caller): Owner | undefined {
    const owner = owners.get(ownerId);
    return owner?.sessions.has(sessionId) ? owner : undefined;
  }

  return {
    async readPage(caller, query, limits) {
      const owner = signedIn(caller);
      return owner && readPage(owner, query, limits);
    },
    async withLock(caller, work) {
      const owner = signedIn(caller);
      return owner && withLock(owner, () => work(lockedBook(owner)));
    },
  };
}
