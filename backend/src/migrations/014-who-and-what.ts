import {sql, type Migration} from 'kysely';

const statements = sql`
  alter table payments add column device_name text;
  alter table activities
    add column changes json not null default '[]',
    add column device_name text;
`;

export const whoAndWhat: Migration = {
  async up(db) {
    await statements.execute(db);
  },
};
