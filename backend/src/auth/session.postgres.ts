import pg from 'pg';

import type {Database} from '../database/database';
import type {SessionRepository} from './session.repository';

const FOREIGN_KEY_VIOLATION = '23503';

function ignoreMissingAccount(error: unknown): void {
  const code = error instanceof pg.DatabaseError && error.code;
  if (code !== FOREIGN_KEY_VIOLATION) throw error;
}

export function postgresSessions(db: Database): SessionRepository {
  const sessions = db.selectFrom('sessions').selectAll();
  return {
    async add(session) {
      await db
        .insertInto('sessions')
        .values(session)
        .execute()
        .catch(ignoreMissingAccount);
    },

    find: ({ownerId, sessionId}) =>
      sessions.where(row => row.and({ownerId, sessionId})).executeTakeFirst(),

    list: ownerId => sessions.where('ownerId', '=', ownerId).execute(),

    async rotate({ownerId, sessionId}, rotation) {
      await db
        .updateTable('sessions')
        .set(rotation)
        .where(row => row.and({ownerId, sessionId}))
        .where('tokenHash', '=', rotation.previousTokenHash)
        .execute();
    },

    async rename({ownerId, sessionId}, deviceName) {
      await db
        .updateTable('sessions')
        .set({deviceName})
        .where(row => row.and({ownerId, sessionId}))
        .execute();
    },

    async remove({ownerId, sessionId}) {
      const {numDeletedRows} = await db
        .deleteFrom('sessions')
        .where(row => row.and({ownerId, sessionId}))
        .executeTakeFirstOrThrow();
      return numDeletedRows > 0;
    },

    async removeUnseenSince(time) {
      await db.deleteFrom('sessions').where('lastSeenAt', '<', time).execute();
    },

    async rememberEnded(ended) {
      if (ended.length === 0) return;
      await db
        .insertInto('endedSessions')
        .values(ended)
        .onConflict(conflict =>
          conflict.column('tokenHash').doUpdateSet(({ref}) => ({
            reason: ref('excluded.reason'),
            endedAt: ref('excluded.endedAt'),
          })),
        )
        .execute();
    },

    findEnded: tokenHash =>
      db
        .selectFrom('endedSessions')
        .selectAll()
        .where('tokenHash', '=', tokenHash)
        .executeTakeFirst(),

    async forgetEndedBefore(time) {
      await db
        .deleteFrom('endedSessions')
        .where('endedAt', '<', time)
        .execute();
    },
  };
}
