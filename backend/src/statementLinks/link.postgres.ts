import {
  SETTINGS_ID,
  type Collection,
} from '@ustapad/core/domain/records/records';
import {sql} from 'kysely';
import type pg from 'pg';

import type {Database} from '../database/database';
import {tableOf} from '../sync/postgres/columns';
import {recordJson} from '../sync/postgres/readStatements';
import {run, type Statement} from '../sync/postgres/statement';
import type {Entries, LinkRepository, Parties} from './link.repository';

/** A JSON list. In these statements $1 is the owner and $2 the customer. */
function liveRecords(collection: Collection, condition: string): string {
  return `(
    select concat('[', string_agg(${recordJson(collection)}, ','), ']')::json
    from ${tableOf(collection)}
    where owner_id = $1 and deleted_at is null and ${condition}
  )`;
}

const READ_PARTIES: Statement = {
  text: `select
    ${liveRecords('settings', `id = '${SETTINGS_ID}'`)} -> 0 as settings,
    ${liveRecords('customers', 'id = $2')} -> 0 as customer`,
};

const OF_THEIR_PLANS = `plan_id = any(array(
  select id from installment_plans where owner_id = $1 and customer_id = $2))`;

// One statement reads one snapshot, so a job is never seen without the payment that was saved with it.
const READ_ENTRIES: Statement = {
  text: `select
    ${liveRecords('jobs', 'customer_id = $2')} as jobs,
    ${liveRecords('payments', 'customer_id = $2')} as payments,
    ${liveRecords('installmentPlans', 'customer_id = $2')} as plans,
    ${liveRecords('installments', OF_THEIR_PLANS)} as installments`,
};

export function postgresLinks(db: Database, pool: pg.Pool): LinkRepository {
  const links = db.selectFrom('statementLinks').selectAll();
  return {
    find: ({ownerId, customerId}) =>
      links.where(row => row.and({ownerId, customerId})).executeTakeFirst(),

    findByTokenHash: tokenHash =>
      links.where('tokenHash', '=', tokenHash).executeTakeFirst(),

    addOrExtend(link) {
      const {expiresAt, utcOffsetMinutes} = link;
      return db
        .insertInto('statementLinks')
        .values(link)
        .onConflict(conflict =>
          conflict
            .columns(['ownerId', 'customerId'])
            .doUpdateSet({expiresAt, utcOffsetMinutes}),
        )
        .returningAll()
        .executeTakeFirstOrThrow();
    },

    async remove(ownerId, customerIds) {
      await db
        .deleteFrom('statementLinks')
        .where('ownerId', '=', ownerId)
        .where('customerId', '=', sql<string>`any(${customerIds})`)
        .execute();
    },

    async readParties({ownerId, customerId}) {
      const [found] = await run<Partial<Parties>>(pool, READ_PARTIES, [
        ownerId,
        customerId,
      ]);
      const {settings, customer} = found ?? {};
      return settings && customer ? {settings, customer} : undefined;
    },

    async readEntries({ownerId, customerId}) {
      const [entries] = await run<Entries>(pool, READ_ENTRIES, [
        ownerId,
        customerId,
      ]);
      return entries as Entries;
    },
  };
}
