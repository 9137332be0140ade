import type {Migration} from 'kysely';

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
  'regular_jobs',
  'closed_visits',
  'activities',
];

export const senders: Migration = {
  async up(db) {
    for (const table of TABLES)
      await db.schema.alterTable(table).addColumn('sender', 'uuid').execute();
  },
};
