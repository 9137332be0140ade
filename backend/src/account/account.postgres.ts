import type {Id} from '@ustapad/core/domain/records/fields';
import {COLLECTIONS} from '@ustapad/core/domain/records/records';
import {sql} from 'kysely';
import pg from 'pg';

import type {Database} from '../database/database';
import type {
  AccountRepository,
  NewAccount,
  StoredAccount,
} from './account.repository';

const NO_RESET_CODE = {resetCodeHash: null, resetCodeExpiresAt: null};
const NO_EMAIL_CODE = {emailCodeHash: null, emailCodeExpiresAt: null};
const UNIQUE_VIOLATION = '23505';

async function add(db: Database, account: NewAccount): Promise<boolean> {
  const added = await db
    .insertInto('accounts')
    .values(account)
    .onConflict(conflict => conflict.doNothing())
    .returning('ownerId')
    .executeTakeFirst();
  if (added) await db.insertInto('books').values(added).execute();
  return added !== undefined;
}

async function update(
  db: Database,
  ownerId: Id,
  fields: Partial<StoredAccount>,
): Promise<void> {
  await db
    .updateTable('accounts')
    .set(fields)
    .where('ownerId', '=', ownerId)
    .execute();
}

async function setConfirmedEmail(
  db: Database,
  ownerId: Id,
  email: string,
): Promise<boolean> {
  try {
    await update(db, ownerId, {
      email,
      isEmailConfirmed: true,
      ...NO_EMAIL_CODE,
      ...NO_RESET_CODE,
    });
    return true;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION)
      return false;
    throw error;
  }
}

async function remove(db: Database, ownerId: Id): Promise<void> {
  // This cascades to the book's row, and so waits for any push under way.
  await db.deleteFrom('accounts').where('ownerId', '=', ownerId).execute();
  for (const table of COLLECTIONS.map(name => sql.table(name))) {
    await sql`delete from ${table} where owner_id = ${ownerId}`.execute(db);
  }
}

export function postgresAccounts(db: Database): AccountRepository {
  return {
    add: account => db.transaction().execute(tx => add(tx, account)),

    findBy: (key, value) =>
      db
        .selectFrom('accounts')
        .selectAll()
        .where(key, '=', value)
        .executeTakeFirst(),

    linkGoogle: (ownerId, googleSubject) =>
      update(db, ownerId, {googleSubject, isEmailConfirmed: true}),

    saveResetCode: (ownerId, resetCodeHash, resetCodeExpiresAt) =>
      update(db, ownerId, {resetCodeHash, resetCodeExpiresAt}),

    async takeResetCode(ownerId, resetCodeHash) {
      const {numUpdatedRows} = await db
        .updateTable('accounts')
        .set(NO_RESET_CODE)
        .where(row => row.and({ownerId, resetCodeHash}))
        .executeTakeFirstOrThrow();
      return numUpdatedRows > 0;
    },

    setPassword: (ownerId, passwordHash, keptSession) =>
      db.transaction().execute(async tx => {
        await update(tx, ownerId, {passwordHash, ...NO_RESET_CODE});
        await tx
          .deleteFrom('sessions')
          .where('ownerId', '=', ownerId)
          .where('sessionId', 'is distinct from', keptSession)
          .execute();
      }),

    saveEmailCode: (ownerId, emailCodeHash, emailCodeExpiresAt) =>
      update(db, ownerId, {emailCodeHash, emailCodeExpiresAt}),

    setConfirmedEmail: (ownerId, email) =>
      setConfirmedEmail(db, ownerId, email),

    remove: ownerId => db.transaction().execute(tx => remove(tx, ownerId)),
  };
}
