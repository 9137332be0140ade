import {sql, type Migration} from 'kysely';

const statements = sql`
  alter table payments add column corrected_at timestamptz;
  alter table settings add column term_asked_at timestamptz;
`;

export const correctionsAndTerm: Migration = {
  async up(db) {
    await statements.execute(db);
  },
};
