import {sql, type Migration} from 'kysely';

/** A row names no account, so it can outlive a deleted one. */
export const endedSessions: Migration = {
  async up(db) {
    await sql`
      create table ended_sessions (
        token_hash text primary key,
        reason text not null,
        ended_at timestamptz not null
      );
    `.execute(db);
  },
};
