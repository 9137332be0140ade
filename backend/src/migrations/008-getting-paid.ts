import {sql, type Migration} from 'kysely';

const statements = sql`
  alter table settings
    add column account_holder text,
    add column sort_code text,
    add column account_number text,
    add column upi_id text,
    add column payment_note text,
    add column logo_key text;
  alter table customers
    add column email text,
    add column last_channel text;
  alter table jobs add column lines json not null default '[]';
`;

export const gettingPaid: Migration = {
  async up(db) {
    await statements.execute(db);
  },
};
