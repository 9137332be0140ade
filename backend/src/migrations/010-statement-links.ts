import {sql, type Migration} from 'kysely';

const statements = sql`
  create table statement_links (
    owner_id uuid not null references books on delete cascade,
    customer_id uuid not null,
    seed text not null,
    token_hash text not null unique,
    expires_at timestamptz not null,
    utc_offset_minutes integer not null,
    primary key (owner_id, customer_id)
  );
`;

export const statementLinks: Migration = {
  async up(db) {
    await statements.execute(db);
  },
};
