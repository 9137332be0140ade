import {
  COLLECTIONS,
  type Collection,
} from '@ustapad/core/domain/records/records';
import type pg from 'pg';

/** pg prepares a named statement once on each connection. */
export interface Statement {
  name?: string;
  text: string;
}

export function forEachCollection(
  verb: string,
  textFor: (collection: Collection) => string,
): Record<Collection, Statement> {
  return Object.fromEntries(
    COLLECTIONS.map(collection => [
      collection,
      {name: `${verb} ${collection}`, text: textFor(collection)},
    ]),
  ) as Record<Collection, Statement>;
}

export async function run<Row extends pg.QueryResultRow>(
  connection: pg.Pool | pg.ClientBase,
  {name, text}: Statement,
  values: unknown[],
): Promise<Row[]> {
  return (await connection.query<Row>({name, text, values})).rows;
}
