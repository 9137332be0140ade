import type {Day, Money} from '../records/fields';

/** One fact of a table's rows. A table is sorted, exported and printed by its fields. */
export type TableField<Row> = {
  id: string;
  title: string;
} & (
  | {type: 'text'; value(row: Row): string | null}
  | {type: 'number'; value(row: Row): number | null}
  | {type: 'money'; value(row: Row): Money | null}
  | {
      type: 'day';
      value(row: Row): Day | null;
      /** Sorts more finely than the day does, such as by the instant. */
      sortKey?(row: Row): string | null;
    }
);

/** How each type of value is written out. */
export interface CellWriters {
  text(text: string): string;
  day(day: Day): string;
  money(amount: Money): string;
}

export function writeCell<Row>(
  field: TableField<Row>,
  row: Row,
  write: CellWriters,
): string {
  const value = field.value(row);
  if (value === null) return '';
  if (typeof value === 'number')
    return field.type === 'money' ? write.money(value) : String(value);
  return field.type === 'day' ? write.day(value) : write.text(value);
}
