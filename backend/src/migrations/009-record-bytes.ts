import {sql, type Migration} from 'kysely';

const TABLES = [
  'settings',
  'groups',
  'tags',
  'templates',
  'customers',
  'jobs',
  'installment_plans',
  'installments',
  'payments',
  'activities',
];

export const recordBytes: Migration = {
  async up(db) {
    await sql`alter table books add column record_bytes bigint not null default 0`.execute(
      db,
    );
    // A row's JSON is within a few bytes of its record's, which is near enough for a limit.
    for (const table of TABLES) {
      await sql`
        update books set record_bytes = record_bytes + stored.bytes
        from (
          select owner_id, sum(octet_length(to_json(record)::text)) as bytes
          from ${sql.table(table)} record group by owner_id
        ) stored
        where stored.owner_id = books.owner_id`.execute(db);
    }
  },
};
