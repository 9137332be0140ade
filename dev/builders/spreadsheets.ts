import {readFileSheets} from '@ustapad/core/features/spreadsheet/file/readSheets';
import {
  guessLayout,
  likeliestSheet,
} from '@ustapad/core/features/spreadsheet/layout/guessLayout';
import {
  previewImport,
  type Destination,
  type Preview,
  type Question,
} from '@ustapad/core/features/spreadsheet/preview';
import {columnLetter} from '@ustapad/core/features/spreadsheet/sheet';
import {strToU8, zipSync} from 'fflate';

/** `xml` is what follows `<c r="A1"`, for a formula or an error. */
type WorkbookCell = string | number | {xml: string};

const TURKISH_LETTERS: Record<string, number> = {
  Ğ: 0xd0,
  İ: 0xdd,
  Ş: 0xde,
  ğ: 0xf0,
  ı: 0xfd,
  ş: 0xfe,
};
const RELATIONSHIPS =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

export function inWindows1254(text: string): Uint8Array {
  return Uint8Array.from(
    text,
    letter => TURKISH_LETTERS[letter] ?? letter.charCodeAt(0),
  );
}

/** An .xlsx file with these sheets and a chart tab. Text goes into its XML unescaped. Style 1 has the number format. */
export function aWorkbook(
  sheets: Record<string, WorkbookCell[][]>,
  numberFormat = 'General',
): Uint8Array {
  const names = Object.keys(sheets);
  const list = names.map(
    (name, id) => `<sheet name="${name}" sheetId="${id + 1}" r:id="s${id}"/>`,
  );
  const links = names.map(
    (_, id) =>
      `<Relationship Id="s${id}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/${id}.xml"/>`,
  );
  const parts = Object.values(sheets).map((rows, id) => [
    `xl/worksheets/${id}.xml`,
    strToU8(sheetXml(rows)),
  ]);
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${list.join('')}<sheet name="Chart" r:id="c"/></sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships>${links.join('')}<Relationship Id="f" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/><Relationship Id="c" Type="${RELATIONSHIPS}/chartsheet" Target="chart.xml"/></Relationships>`,
    ),
    'xl/Styles.xml': strToU8(
      `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="${numberFormat.replaceAll('"', '&quot;')}"/></numFmts><cellXfs><xf numFmtId="0"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
    ),
    ...Object.fromEntries(parts),
  });
}

function sheetXml(rows: WorkbookCell[][]): string {
  const lines = rows.map((cells, index) => {
    const row = index + 1;
    const xml = cells.map(
      (cell, column) =>
        `<c r="${columnLetter(column)}${row}"${cellXml(cell)}</c>`,
    );
    return `<row r="${row}">${xml.join('')}</row>`;
  });
  return `<worksheet><sheetData>${lines.join('')}</sheetData></worksheet>`;
}

function cellXml(cell: WorkbookCell): string {
  if (typeof cell === 'object') return cell.xml;
  return typeof cell === 'number'
    ? `><v>${cell}</v>`
    : ` t="inlineStr"><is><t>${cell}</t></is>`;
}

/** What the import makes of a file before the user corrects anything. */
export async function firstReading(
  file: string | Uint8Array,
  book?: Destination,
): Promise<Preview | Question> {
  const bytes = typeof file === 'string' ? strToU8(file) : file;
  const sheet = likeliestSheet(await readFileSheets(bytes));
  return previewImport(sheet, guessLayout(sheet), book);
}

/** For a file that raises no question. */
export async function previewOf(
  file: string | Uint8Array,
  book?: Destination,
): Promise<Preview> {
  const reading = await firstReading(file, book);
  if (reading.kind !== 'ready')
    throw new Error(`The import asks about ${reading.kind}`);
  return reading;
}

export function balancesIn({customers}: Preview): number[] {
  return customers.map(({balance}) => balance);
}
