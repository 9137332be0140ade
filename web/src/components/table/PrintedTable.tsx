import {
  writeCell,
  type TableField,
} from '@ustapad/core/domain/tables/tableField';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';

import {useIsPrinting} from '@/hooks/useIsPrinting';

const FIGURE = 'whitespace-nowrap text-right tabular-nums';
const CELLS = {
  text: 'min-w-16 [overflow-wrap:anywhere]',
  day: 'whitespace-nowrap',
  number: FIGURE,
  money: FIGURE,
};

interface PrintedTableProps<Row> {
  fields: readonly TableField<Row>[];
  rows: readonly Row[];
  /** Says which rows these are, and what they come to. */
  caption: string;
}

/** Every row as plain text, with nothing cut short. It exists only while the browser prints. */
export function PrintedTable<Row>({
  fields,
  rows,
  caption,
}: PrintedTableProps<Row>): ReactNode {
  const format = useFormat();
  if (!useIsPrinting()) return null;

  const write = {text: String, day: format.day, money: format.money};
  const filled = fields.filter(field =>
    rows.some(row => field.value(row) !== null),
  );
  return (
    <table className="hidden w-full text-[10px] leading-snug print:table">
      <caption className="pb-2 text-left text-caption">{caption}</caption>
      <thead>
        <tr className="*:border-b *:border-ink *:p-1 *:align-bottom">
          {filled.map(({id, title, type}) => (
            <th
              key={id}
              className={CELLS[type] === FIGURE ? 'text-right' : 'text-left'}>
              {title}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((row, position) => (
          <tr
            key={position}
            className="break-inside-avoid *:border-b *:p-1 *:align-top">
            {filled.map(field => (
              <td key={field.id} className={CELLS[field.type]}>
                {writeCell(field, row, write)}
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}
