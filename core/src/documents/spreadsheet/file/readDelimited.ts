import Papa from 'papaparse';

import {headerScore} from '../layout/headerRow';
import {isFilled, TOP_ROWS, type Row} from '../sheet';
import {
  checkCellPlace,
  checkRowNumber,
  MAX_COLUMNS,
  MAX_ROWS,
} from './sizeLimits';
import {UnreadableFile} from './UnreadableFile';

/** The comma comes last, since it also appears in amounts and addresses. */
const SEPARATORS = ['\t', ';', '|', ','];
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*\n/i;
const SAMPLE_LENGTH = 20_000;

/** CSV with any usual separator, or cells copied from a spreadsheet. */
export function readDelimited(source: string): Row[] {
  const lines = source.replace(/\r\r\n|\r\n?/g, '\n');
  const text = lines.replace(SEPARATOR_LINE, '');
  const rows: Row[] = [];
  Papa.parse<string[]>(text, {
    delimiter: SEPARATOR_LINE.exec(lines)?.[1] ?? separatorOf(text),
    step: ({data, errors}) => {
      const number = rows.length + 1;
      checkRowNumber(number);
      if (errors.length > 0) throw new UnreadableFile('brokenQuotes', number);
      const row = data.map(cell => cell.trim());
      const width = row.map(isFilled).lastIndexOf(true) + 1;
      if (width > 0) checkCellPlace(number, width);
      if (number <= MAX_ROWS) rows.push(row.slice(0, MAX_COLUMNS));
    },
  });
  return rows;
}

/**
 * The one that gives the best header, or else splits the most lines.
 * Papa Parse's own guess takes decimal commas for separators.
 */
function separatorOf(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const lines = sample.replace(/"[^"]*"/g, '').split('\n');
  const candidates = SEPARATORS.map(delimiter => {
    const {data} = Papa.parse<string[]>(sample, {delimiter, preview: TOP_ROWS});
    return {
      delimiter,
      titles: Math.max(0, ...data.map(headerScore)),
      lines: lines.filter(line => line.includes(delimiter)).length,
    };
  });
  return candidates.reduce((best, next) =>
    (next.titles - best.titles || next.lines - best.lines) > 0 ? next : best,
  ).delimiter;
}
