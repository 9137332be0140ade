import {strToU8, zipSync} from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import type {Cell, Sheet} from '../sheet';
import {checkCellPlace, checkRowNumber} from './sizeLimits';
import {unpackWorkbook} from './unpackWorkbook';
import {UnreadableFile} from './UnreadableFile';

const ROW_NUMBER = /[<:]row\s[^<>]{0,500}?\br=["']([^"']*)/g;
const FILLED_CELL =
  /[<:]c\s[^<>]{0,200}?\br=["']([A-Z]+)(\d+)["'][^<>/]{0,200}>(?!<\/)/g;
const ERROR_TYPE = /([<:]c\s[^<>]{0,200}?\bt=)["']e["']/g;
const FORMULA_WITH_NO_RESULT =
  /<c (r="\w+")(?![^<>]*t="str")[^<>]*><f\b[^<>]*>(?:([^<]*)<\/f>)?(?:<v ?\/>|<v><\/v>)?<\/c>/g;

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const sheets = await readXlsxFile(repack(await unpackWorkbook(bytes)));
    return sheets.map(({sheet, data}) => ({
      name: sheet,
      rows: data.map(row => row.map(cellOf)),
    }));
  } catch (error) {
    throw error instanceof UnreadableFile
      ? error
      : new UnreadableFile('damaged');
  }
}

/** Uncompressed, because the library unpacks large parts in a Worker, which phones lack. */
function repack(parts: ReadonlyMap<string, string>): Uint8Array {
  if (!Array.from(parts.keys()).some(path => path.startsWith('xl/')))
    throw new UnreadableFile('otherArchive');

  const files = Array.from(parts, ([path, xml]) => {
    if (!xml.includes('sheetData')) return [path, strToU8(xml)] as const;
    checkExtent(xml);
    return [path, strToU8(showFailedFormulas(xml))] as const;
  });
  return zipSync(Object.fromEntries(files), {level: 0});
}

/** The library fills in every cell up to the farthest one. */
function checkExtent(xml: string): void {
  for (const [, row] of xml.matchAll(ROW_NUMBER)) {
    checkRowNumber(Number(row));
  }
  for (const [, letters = '', row] of xml.matchAll(FILLED_CELL)) {
    checkCellPlace(Number(row), columnNumber(letters));
  }
}

function columnNumber(letters: string): number {
  let number = 0;
  for (const letter of letters)
    number = number * 26 + letter.charCodeAt(0) - 64;
  return number;
}

/** The library reads `#REF!` or an uncalculated formula as empty, which would mean no debt. */
function showFailedFormulas(xml: string): string {
  return xml
    .replace(ERROR_TYPE, '$1"str"')
    .replace(FORMULA_WITH_NO_RESULT, '<c $1 t="str"><v>=$2</v></c>');
}

function cellOf(value: unknown): Cell {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return typeof value === 'number' ? value : String(value ?? '');
}
