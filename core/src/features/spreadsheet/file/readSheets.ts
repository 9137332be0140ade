import {createYielder} from '../../../data/scheduling';
import {isFilled, type Sheet} from '../sheet';
import {decodeText} from './decodeText';
import {readDelimited} from './readDelimited';
import {readWorkbook} from './readWorkbook';
import {checkFileSize, MAX_FILLED_ROWS} from './sizeLimits';
import {UnreadableFile} from './UnreadableFile';

const ZIP = 'PK\x03\x04';
const PDF = '%PDF';
/** Also how a workbook with a password begins. */
const OLD_EXCEL = '\xd0\xcf\x11\xe0';
const MARKUP = /^\s*(<(\?xml|!doctype|html|table|meta)|\{\\rtf|[[{][\s{]*")/i;

export type Sheets = [Sheet, ...Sheet[]];

/** The sheets that hold anything. A file is judged by its content, never its name. */
export async function readFileSheets(bytes: Uint8Array): Promise<Sheets> {
  checkFileSize(bytes.length);
  const start = String.fromCharCode(...bytes.subarray(0, 4));
  if (start === '') throw new UnreadableFile('empty');
  if (start === PDF) throw new UnreadableFile('pdf');
  if (start === OLD_EXCEL) throw new UnreadableFile('oldExcel');
  if (start === ZIP) return withContent(await readWorkbook(bytes));

  const yieldIfSlow = createYielder();
  const text = decodeText(bytes);
  await yieldIfSlow();
  return readTextSheets(text);
}

export async function readTextSheets(text: string): Promise<Sheets> {
  checkFileSize(text.length);
  if (MARKUP.test(text)) throw new UnreadableFile('markup');
  return withContent([{name: '', rows: await readDelimited(text)}]);
}

function withContent(sheets: readonly Sheet[]): Sheets {
  if (sheets.some(sheet => filledRows(sheet) > MAX_FILLED_ROWS))
    throw new UnreadableFile('tooManyRows');
  const [first, ...others] = sheets.filter(sheet => filledRows(sheet) > 0);
  if (!first) throw new UnreadableFile('empty');
  return [first, ...others];
}

function filledRows({rows}: Sheet): number {
  return rows.filter(row => row.some(isFilled)).length;
}
