import {sql, type Migration} from 'kysely';

const statements = sql`
  alter table settings add column set_up_answered_at timestamptz;
`;

export const setUp: Migration = {
  async up(db) {
    await statements.execute(db);
  },
};
