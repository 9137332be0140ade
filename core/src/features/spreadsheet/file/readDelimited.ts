import Papa from 'papaparse';

import {headerScore} from '../layout/headerRow';
import {TOP_ROWS, type Row} from '../sheet';
import {MAX_COLUMNS, MAX_ROWS} from './sizeLimits';
import {UnreadableFile} from './UnreadableFile';

/** The comma comes last, since it also appears in amounts and addresses. */
const SEPARATORS = ['\t', ';', '|', ','];
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*\n/i;
const ANY_CONTENT = /[^\s,;|"]/;
const SAMPLE_LENGTH = 20_000;

/** CSV with any usual separator, or cells copied from a spreadsheet. */
export function readDelimited(source: string): Row[] {
  const lines = source.replace(/^\ufeff/, '').replace(/\r\r\n|\r\n?/g, '\n');
  const text = lines.replace(SEPARATOR_LINE, '');
  const {data, errors, meta} = Papa.parse<string[]>(text, {
    delimiter: SEPARATOR_LINE.exec(lines)?.[1] ?? separatorOf(text),
    preview: MAX_ROWS,
    // Fast mode splits the whole text before it counts rows.
    fastMode: false,
  });
  if (errors[0])
    throw new UnreadableFile('brokenQuotes', (errors[0].row ?? 0) + 1);
  // Excel may save a million empty rows after the list.
  if (ANY_CONTENT.test(text.slice(meta.cursor)))
    throw new UnreadableFile('tooManyRows');
  return data.map(rowOf);
}

function rowOf(cells: string[]): Row {
  if (ANY_CONTENT.test(cells.slice(MAX_COLUMNS).join('')))
    throw new UnreadableFile('tooManyColumns');
  return cells.slice(0, MAX_COLUMNS).map(cell => cell.trim());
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
