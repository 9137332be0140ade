import {sql, type Migration} from 'kysely';

const statements = sql`
  create table accounts (
    owner_id uuid primary key,
    email text not null unique,
    password_hash text,
    google_subject text unique,
    reset_code_hash text,
    reset_code_expires_at timestamptz,
    created_at timestamptz not null
  );

  create table sessions (
    owner_id uuid not null references accounts on delete cascade,
    session_id uuid not null,
    device_name text not null,
    token_hash text not null,
    previous_token_hash text,
    signed_in_at timestamptz not null,
    last_seen_at timestamptz not null,
    primary key (owner_id, session_id)
  );
  comment on table sessions is 'One row for each signed-in device';

  -- The columns that rate-limiter-flexible expects.
  create table attempts (
    key text primary key,
    points integer not null default 0,
    expire bigint
  );
  comment on table attempts is 'Rate limits, by a keyed hash of the subject';
`;

export const accounts: Migration = {
  async up(db) {
    await statements.execute(db);
  },
};
