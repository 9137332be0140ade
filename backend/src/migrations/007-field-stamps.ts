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
  'activities',
];

export const fieldStamps: Migration = {
  async up(db) {
    for (const table of TABLES)
      await db.schema.alterTable(table).addColumn('stamps', 'json').execute();
  },
};
