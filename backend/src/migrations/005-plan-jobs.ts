import {sql, type Migration} from 'kysely';

const statements = sql`
  alter table installment_plans add column job_ids uuid[] not null default '{}';
`;

export const planJobs: Migration = {
  async up(db) {
    await statements.execute(db);
  },
};
