import {sql} from 'kysely';

import type {Database} from '../database/database';
import type {AttemptRepository} from './attempt.repository';

export function postgresAttempts(db: Database): AttemptRepository {
  return {
    add(key, now, expiresAt) {
      const isRunning = sql`attempts.expires_at > ${now}`;
      return db
        .insertInto('attempts')
        .values({key, count: 1, expiresAt})
        .onConflict(conflict =>
          conflict.column('key').doUpdateSet({
            count: sql`case when ${isRunning}
              then attempts.count + 1 else 1 end`,
            expiresAt: sql`case when ${isRunning}
              then attempts.expires_at else excluded.expires_at end`,
          }),
        )
        .returning(['count', 'expiresAt'])
        .executeTakeFirstOrThrow();
    },

    async remove(keys) {
      await db.deleteFrom('attempts').where('key', 'in', keys).execute();
    },

    async removeExpired(now) {
      await db.deleteFrom('attempts').where('expiresAt', '<=', now).execute();
    },
  };
}
