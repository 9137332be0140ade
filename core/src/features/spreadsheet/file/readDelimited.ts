import Papa from 'papaparse';

import {createYielder} from '../../../data/scheduling';
import {headerScore} from '../layout/headerRow';
import {TOP_ROWS, type Row} from '../sheet';
import {MAX_COLUMNS, MAX_ROWS} from './sizeLimits';
import {UnreadableFile} from './UnreadableFile';

/** The comma comes last, since it also appears in amounts and addresses. */
const SEPARATORS = ['\t', ';', '|', ','];
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*\n/i;
const ANY_CONTENT = /[^\s,;|"]/;
const SAMPLE_LENGTH = 20_000;
const ROWS_PER_STEP = 1000;

/** CSV with any usual separator, or cells copied from a spreadsheet. */
export async function readDelimited(source: string): Promise<Row[]> {
  const yieldIfSlow = createYielder();
  const lines = source.replace(/\ufeff/g, '').replace(/\r\r\n|\r\n?/g, '\n');
  let unread = lines.replace(SEPARATOR_LINE, '');
  const delimiter = SEPARATOR_LINE.exec(lines)?.[1] ?? separatorOf(unread);
  const rows: Row[] = [];
  while (unread !== '' && rows.length < MAX_ROWS) {
    await yieldIfSlow();
    const {data, errors, meta} = Papa.parse<string[]>(unread, {
      delimiter,
      newline: '\n',
      preview: Math.min(ROWS_PER_STEP, MAX_ROWS - rows.length),
      // Fast mode splits the whole text before it counts rows.
      fastMode: false,
    });
    if (errors[0]) {
      const row = rows.length + (errors[0].row ?? 0) + 1;
      throw new UnreadableFile('brokenQuotes', row);
    }
    rows.push(...data.map(rowOf));
    unread = unread.slice(meta.cursor);
  }
  // Excel may save a million empty rows after the list.
  if (ANY_CONTENT.test(unread)) throw new UnreadableFile('tooManyRows');
  return rows;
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
