import {sql, type Migration} from 'kysely';

const statements = sql`
  create table photos (
    owner_id uuid not null references books on delete cascade,
    key text not null,
    jpeg bytea not null,
    uploaded_at timestamptz not null,
    primary key (owner_id, key)
  );
  -- A JPEG does not compress further.
  alter table photos alter column jpeg set storage external;
`;

export const photos: Migration = {
  async up(db) {
    await statements.execute(db);
  },
};
