import {sql, type Migration} from 'kysely';

const statements = sql`
  create table installation (fingerprint text not null);
  comment on table installation is
    'Where the data last ran. A different place means a restored dump';
  insert into installation values ('');
`;

export const installation: Migration = {
  async up(db) {
    await statements.execute(db);
  },
};
