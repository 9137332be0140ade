import type {Cell, Row} from '../sheet';
import type {CellFormat} from './cellFormats';
import {readXml, type Attributes} from './readXml';
import {checkCellPlace} from './sizeLimits';

/** Excel writes a carriage return as `_x000D_`. */
const ESCAPE = /_x([\dA-F]{4})_/g;

export async function readSharedStrings(xml: string): Promise<string[]> {
  const strings: string[] = [];
  const pieces: string[] = [];
  await readXml(xml, {
    close(element, text) {
      if (element === 't') pieces.push(text);
      // A pronunciation guide, which the cell does not show.
      else if (element === 'rPh') pieces.pop();
      else if (element === 'si')
        strings.push(plainText(pieces.splice(0).join('')));
    },
  });
  return strings;
}

export async function readWorksheet(
  xml: string,
  strings: readonly string[],
  formats: readonly CellFormat[],
): Promise<Row[]> {
  const rows: Cell[][] = [];
  let row = 0;
  let column = 0;
  let cell: Attributes = {};
  let value = '';
  let formula = '';

  function shownCell(): Cell {
    const {t: type = 'n', s: style = 0} = cell;
    // A formula with no result must not look empty, which would mean no debt.
    if (value === '') return type === 'str' ? '' : formula;
    if (type === 's') return strings[Number(value)] ?? '#REF!';
    if (type === 'b') return value === '1' ? 'TRUE' : 'FALSE';
    const number = Number(value);
    if (type !== 'n' || !Number.isFinite(number)) return plainText(value);
    return formats[Number(style)]?.(number) ?? number;
  }

  function place(shown: Cell): void {
    if (shown === '') return;
    checkCellPlace(row, column);
    (rows[row - 1] ??= [])[column - 1] = shown;
  }

  await readXml(xml, {
    // A row or cell with no address follows the one before it.
    open(element, attributes) {
      if (element === 'row') {
        row = Number(attributes().r ?? row + 1);
        column = 0;
      } else if (element === 'c') {
        cell = attributes();
        column = cell.r ? columnNumber(cell.r) : column + 1;
        value = formula = '';
      }
    },
    close(element, text) {
      if (element === 'v' || element === 't') value += text;
      else if (element === 'f') formula = `=${text}`;
      else if (element === 'c') place(shownCell());
    },
  });
  return withoutGaps(rows);
}

function withoutGaps(rows: readonly (Row | undefined)[]): Row[] {
  const length = rows.reduce(
    (widest, cells) => Math.max(widest, cells?.length ?? 0),
    0,
  );
  return Array.from(rows, cells => {
    const filled = new Array<Cell>(cells ? length : 0).fill('');
    cells?.forEach((cell, column) => (filled[column] = cell));
    return filled;
  });
}

/** `AA7` is in column 27. */
function columnNumber(address: string): number {
  let number = 0;
  for (const letter of address.replace(/\d+$/, ''))
    number = number * 26 + letter.charCodeAt(0) - 64;
  return number;
}

function plainText(text: string): string {
  return text
    .replace(ESCAPE, (_, code: string) =>
      String.fromCharCode(parseInt(code, 16)),
    )
    .replace(/\r+\n?/g, '\n')
    .trim();
}
