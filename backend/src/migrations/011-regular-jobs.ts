import {sql, type Migration} from 'kysely';

const ENVELOPE = `
  owner_id uuid not null,
  id uuid not null,
  cursor bigint not null,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  deleted_at timestamptz,
  stamps json`;

const statements = sql.raw(`
  alter table customers
    add column appointment_purpose text,
    add column appointment_no integer,
    add column stop_order integer;

  create table regular_jobs (${ENVELOPE},
    customer_id uuid not null,
    description text not null,
    price bigint not null,
    every integer not null,
    unit text not null,
    time text,
    note text,
    status text not null,
    first_day date not null,
    visit_no integer not null,
    planned_day date not null,
    moved_to date,
    primary key (owner_id, id)
  );
  create index on regular_jobs (owner_id, cursor) where cursor > 0;

  create table closed_visits (${ENVELOPE},
    customer_id uuid not null,
    regular_job_id uuid,
    visit_no integer not null,
    planned_day date not null,
    day date not null,
    time text,
    work text not null,
    listed_on date not null,
    job_id uuid not null,
    next_day date not null,
    primary key (owner_id, id)
  );
  create index on closed_visits (owner_id, cursor) where cursor > 0;
`);

export const regularJobs: Migration = {
  async up(db) {
    await statements.execute(db);
  },
};
