import {sql, type Migration} from 'kysely';

const statements = sql`
  alter table accounts
    add column is_email_confirmed boolean not null default false,
    add column email_code_hash text,
    add column email_code_expires_at timestamptz;

  -- Google has vouched for these addresses.
  update accounts set is_email_confirmed = true where google_subject is not null;
`;

export const emailConfirmation: Migration = {
  async up(db) {
    await statements.execute(db);
  },
};
