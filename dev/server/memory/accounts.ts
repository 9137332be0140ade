import {randomUUID} from 'node:crypto';

import type {
  AccountKey,
  AccountRepository,
  NewAccount,
  StoredAccount,
} from '@ustapad/backend/account/account.repository';
import type {Id} from '@ustapad/core/domain/records/fields';

import type {Owner, Owners} from './state';

const NO_RESET_CODE = {resetCodeHash: null, resetCodeExpiresAt: null};
const NO_EMAIL_CODE = {emailCodeHash: null, emailCodeExpiresAt: null};

function newOwner(account: NewAccount): Owner {
  return {
    account: {...account, ...NO_RESET_CODE, ...NO_EMAIL_CODE},
    sessions: new Map(),
    counters: {cursor: 0, recordCount: 0, recordBytes: 0, nextReceiptNo: 1},
    epoch: randomUUID(),
    records: new Map(),
    photos: new Map(),
    links: new Map(),
    photoBytes: 0,
  };
}

export function memoryAccounts(owners: Owners): AccountRepository {
  function find(
    key: AccountKey,
    value: string | null,
  ): StoredAccount | undefined {
    const accounts = [...owners.values()].map(owner => owner.account);
    return accounts.find(account => value !== null && account[key] === value);
  }

  function update(ownerId: Id, fields: Partial<StoredAccount>): void {
    const owner = owners.get(ownerId);
    if (owner) owner.account = {...owner.account, ...fields};
  }

  return {
    async add(account) {
      if (find('email', account.email)) return false;
      if (find('googleSubject', account.googleSubject)) return false;
      owners.set(account.ownerId, newOwner(account));
      return true;
    },
    findBy: async (key, value) => find(key, value),
    linkGoogle: async (ownerId, googleSubject) =>
      update(ownerId, {googleSubject, isEmailConfirmed: true}),
    saveResetCode: async (ownerId, resetCodeHash, resetCodeExpiresAt) =>
      update(ownerId, {resetCodeHash, resetCodeExpiresAt}),
    async takeResetCode(ownerId, hash) {
      if (owners.get(ownerId)?.account.resetCodeHash !== hash) return false;
      update(ownerId, NO_RESET_CODE);
      return true;
    },
    async setPassword(ownerId, passwordHash, keptSession) {
      update(ownerId, {passwordHash, ...NO_RESET_CODE});
      owners.get(ownerId)?.sessions.forEach((_session, id, sessions) => {
        if (id !== keptSession) sessions.delete(id);
      });
    },
    saveEmailCode: async (ownerId, emailCodeHash, emailCodeExpiresAt) =>
      update(ownerId, {emailCodeHash, emailCodeExpiresAt}),
    async setConfirmedEmail(ownerId, email) {
      const holder = find('email', email);
      if (holder && holder.ownerId !== ownerId) return false;
      update(ownerId, {
        email,
        isEmailConfirmed: true,
        ...NO_EMAIL_CODE,
        ...NO_RESET_CODE,
      });
      return true;
    },
    async remove(ownerId) {
      owners.delete(ownerId);
    },
  };
}
