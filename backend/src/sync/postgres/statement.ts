import type {Collection} from '@ustapad/core/domain/records/records';
import type pg from 'pg';

/** pg prepares a named statement once on each connection. */
export interface Statement {
  name?: string;
  text: string;
}

/** Everyday edits touch no more. Preparing every mix would fill the memory. */
const MOST_COLLECTIONS_PREPARED = 2;

/** One statement over whichever collections a push touches. */
export function acrossCollections(
  verb: string,
  textFor: (collections: Collection[]) => string,
): (collections: Collection[]) => Statement {
  const prepared = new Map<string, Statement>();
  return collections => {
    if (collections.length > MOST_COLLECTIONS_PREPARED) {
      return {text: textFor(collections)};
    }
    const name = `${verb} ${collections}`;
    const statement = prepared.get(name) ?? {name, text: textFor(collections)};
    prepared.set(name, statement);
    return statement;
  };
}

export async function run<Row extends pg.QueryResultRow>(
  connection: pg.Pool | pg.ClientBase,
  {name, text}: Statement,
  values: unknown[],
): Promise<Row[]> {
  return (await connection.query<Row>({name, text, values})).rows;
}
