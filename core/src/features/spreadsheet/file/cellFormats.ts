import {format, isDateFormat, isValidFormat} from 'numfmt';

import type {Cell} from '../sheet';
import {readXml} from './readXml';

/** Turns a stored number into what its cell shows. */
export type CellFormat = (value: number) => Cell;

const DAY = 'yyyy-mm-dd';
const CENTS = '0.00';
const DAYS_FROM_1900_TO_1904 = 1462;
const FIGURES = /\d[\d,]*(\.\d+)?/;
/** A workbook gives Excel's own formats only by their numbers. */
const BUILT_IN = {
  [CENTS]: [2, 3, 4, 5, 6, 7, 8, 37, 38, 39, 40, 41, 42, 43, 44],
  [DAY]: [14, 15, 16, 17, 22],
  'hh:mm': [18, 19, 20, 21],
  '0%': [9, 10],
};

/** The format of each of a workbook's cell styles. */
export async function readFormats(
  xml: string,
  countsFrom1904: boolean,
): Promise<CellFormat[]> {
  const codes = new Map(
    Object.entries(BUILT_IN).flatMap(([code, ids]) =>
      ids.map(id => [String(id), code] as const),
    ),
  );
  const formats: CellFormat[] = [];
  let isInCellStyles = false;
  await readXml(xml, {
    open(element, attributes, decode) {
      const {numFmtId = '', formatCode = ''} = attributes();
      if (element === 'numFmt') codes.set(numFmtId, decode(formatCode));
      else if (element === 'cellXfs') isInCellStyles = true;
      else if (element === 'xf' && isInCellStyles)
        formats.push(cellFormat(codes.get(numFmtId), countsFrom1904));
    },
    close(element) {
      if (element === 'cellXfs') isInCellStyles = false;
    },
  });
  return formats;
}

function cellFormat(
  code: string | undefined,
  countsFrom1904: boolean,
): CellFormat {
  // These would shorten a phone number to 9.05E+11.
  if (!code || /^(general|@)$|e\+/i.test(code) || !isValidFormat(code))
    return value => value;
  if (!isDateFormat(code)) return value => shownNumber(code, value);
  if (!/[dy]/i.test(code)) return value => format(code, value);
  return value =>
    format(DAY, value + (countsFrom1904 ? DAYS_FROM_1900_TO_1904 : 0));
}

/** A format adds a phone's zero, a currency or "Cr". An amount keeps the cents that its format hides. */
function shownNumber(code: string, value: number): Cell {
  const shown = format(code, value).trim();
  const isAmount =
    !Number.isInteger(value) || /^\D*\d[\d,]*[.,]\d+\D*$/.test(shown);
  if (!isAmount || shown.includes('%')) return shown;
  if (/^-?[\d,.]*$/.test(shown)) return Number(format(CENTS, value));
  return shown
    .replace(/(?<![\da-z])\.(?=\d)/i, '0.')
    .replace(FIGURES, format(CENTS, Math.abs(value)));
}
