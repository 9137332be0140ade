import type {Language} from '../../domain/records/records';
import {
  writeCell,
  type CellWriters,
  type TableField,
} from '../../domain/tables/tableField';
import {guardText} from './cellText';
import {amountCell, writeCsv, type CsvFile} from './writeCsv';

/** A table's rows as they are given, with a column for each field. */
export function exportTable<Row>(
  nameParts: readonly string[],
  {fields, rows}: {fields: readonly TableField<Row>[]; rows: readonly Row[]},
  language: Language,
): CsvFile {
  const write: CellWriters = {
    text: guardText,
    day: day => day,
    money: amount => amountCell(amount, language),
  };
  const titles = fields.map(({title}) => title);
  const cells = rows.map(row =>
    fields.map(field => writeCell(field, row, write)),
  );
  return writeCsv(nameParts, [titles, ...cells], language);
}
