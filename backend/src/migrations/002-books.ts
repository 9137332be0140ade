import {sql, type Migration, type RawBuilder} from 'kysely';

/**
 * Records have no foreign keys: a child may arrive before its parent, and only
 * a holder of the lock on the book's row writes or deletes them.
 *
 * The cursor index is partial so that only pulls can use it. With stale
 * statistics, a look-up by id would otherwise scan a whole book through it.
 */
function recordTable(name: string, columns: string): RawBuilder<unknown> {
  return sql.raw(`
    create table ${name} (
      owner_id uuid not null,
      id uuid not null,
      cursor bigint not null,
      created_at timestamptz not null,
      updated_at timestamptz not null,
      deleted_at timestamptz,
      ${columns},
      primary key (owner_id, id)
    );
    create index ${name}_by_cursor on ${name} (owner_id, cursor)
      where cursor > 0;
  `);
}

const statements = [
  sql`
    create table books (
      owner_id uuid primary key references accounts on delete cascade,
      epoch uuid not null default gen_random_uuid(),
      cursor bigint not null default 0,
      record_count integer not null default 0,
      next_receipt_no integer not null default 1,
      photo_bytes bigint not null default 0
    );
    comment on table books is 'Counters. Every write locks this row first';
  `,
  recordTable(
    'settings',
    `language text not null,
     currency text not null,
     reminder_lead_minutes integer not null,
     next_receipt_no integer not null,
     business_name text,
     business_phone text,
     business_address text,
     iban text,
     country text not null,
     payment_term_days integer`,
  ),
  recordTable('groups', 'name text not null, color text not null'),
  recordTable('tags', 'name text not null'),
  recordTable('templates', 'name text not null, body text not null'),
  recordTable(
    'customers',
    `name text not null,
     phone text,
     address text,
     notes text,
     group_id uuid,
     tag_ids uuid[] not null,
     next_appointment_at timestamptz,
     contact_source_id text`,
  ),
  recordTable(
    'jobs',
    `customer_id uuid not null,
     kind text not null,
     date date not null,
     description text not null,
     amount bigint not null check (amount >= 0),
     notes text,
     due_date date,
     photo_keys text[] not null`,
  ),
  recordTable(
    'installment_plans',
    `customer_id uuid not null,
     total bigint not null check (total > 0),
     count integer not null,
     frequency text not null,
     first_due date not null,
     status text not null`,
  ),
  recordTable(
    'installments',
    `plan_id uuid not null,
     seq integer not null,
     due_date date not null,
     amount bigint not null check (amount >= 0)`,
  ),
  recordTable(
    'payments',
    `customer_id uuid not null,
     kind text not null,
     date date not null,
     amount bigint not null check (amount > 0),
     method text not null,
     job_id uuid,
     installment_id uuid,
     note text,
     receipt_no integer`,
  ),
  sql`
    create unique index payments_by_receipt_no
      on payments (owner_id, receipt_no) where receipt_no is not null
  `,
  recordTable(
    'activities',
    `type text not null,
     customer_id uuid not null,
     ref_id uuid not null,
     summary text not null,
     at timestamptz not null,
     amount_before bigint,
     amount_after bigint`,
  ),
];

export const books: Migration = {
  async up(db) {
    for (const statement of statements) await statement.execute(db);
  },
};
