import type pg from 'pg';

/** pg prepares a named statement once on each connection. */
export interface Statement {
  name?: string;
  text: string;
}

export async function run<Row extends pg.QueryResultRow>(
  connection: pg.Pool | pg.ClientBase,
  {name, text}: Statement,
  values: unknown[],
): Promise<Row[]> {
  return (await connection.query<Row>({name, text, values})).rows;
}
