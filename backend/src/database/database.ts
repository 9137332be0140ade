import type {Id} from '@ustapad/core/domain/records/fields';
import {CamelCasePlugin, Kysely, PostgresDialect, type Generated} from 'kysely';
import type pg from 'pg';

import type {StoredAccount} from '../account/account.repository';
import type {EndedSession, StoredSession} from '../auth/session.repository';
import type {Photo} from '../media/photo.repository';
import type {StoredLink} from '../statementLinks/link.repository';

/** What Kysely reaches. The synced records have their own SQL, in sync/. */
interface Tables {
  accounts: StoredAccount;
  sessions: StoredSession;
  endedSessions: EndedSession;
  books: {
    ownerId: Id;
    epoch: Generated<string>;
    cursor: Generated<number>;
    recordCount: Generated<number>;
    recordBytes: Generated<number>;
    nextReceiptNo: Generated<number>;
    photoBytes: Generated<number>;
  };
  settings: {ownerId: Id; logoKey: string | null};
  jobs: {ownerId: Id; deletedAt: Date | null; photoKeys: string[]};
  photos: Photo & {ownerId: Id};
  statementLinks: StoredLink;
  installation: {fingerprint: string};
}

export type Database = Kysely<Tables>;

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely({
    dialect: new PostgresDialect({pool}),
    plugins: [new CamelCasePlugin()],
  });
}
