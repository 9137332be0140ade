import {Migrator} from 'kysely';

import type {Database} from '../database/database';
import {accounts} from './001-accounts';
import {books} from './002-books';
import {photos} from './003-photos';
import {installation} from './004-installation';
import {planJobs} from './005-plan-jobs';
import {correctionsAndTerm} from './006-corrections-and-term';
import {fieldStamps} from './007-field-stamps';
import {gettingPaid} from './008-getting-paid';
import {recordBytes} from './009-record-bytes';
import {statementLinks} from './010-statement-links';
import {regularJobs} from './011-regular-jobs';
import {endedSessions} from './012-ended-sessions';
import {emailConfirmation} from './013-email-confirmation';
import {whoAndWhat} from './014-who-and-what';
import {setUp} from './015-set-up';
import {senders} from './016-senders';

/** Only ever add to this list: a released migration has already run. */
const MIGRATIONS = {
  '001-accounts': accounts,
  '002-books': books,
  '003-photos': photos,
  '004-installation': installation,
  '005-plan-jobs': planJobs,
  '006-corrections-and-term': correctionsAndTerm,
  '007-field-stamps': fieldStamps,
  '008-getting-paid': gettingPaid,
  '009-record-bytes': recordBytes,
  '010-statement-links': statementLinks,
  '011-regular-jobs': regularJobs,
  '012-ended-sessions': endedSessions,
  '013-email-confirmation': emailConfirmation,
  '014-who-and-what': whoAndWhat,
  '015-set-up': setUp,
  '016-senders': senders,
};

/** Kysely runs these in one locked transaction, so processes may start at once. */
export async function migrate(db: Database): Promise<void> {
  const provider = {getMigrations: async () => MIGRATIONS};
  const migrator = new Migrator({db: db.withoutPlugins(), provider});
  const {error} = await migrator.migrateToLatest();
  if (error) throw error;
}
