import Papa from 'papaparse';

import {fileNameOf} from '../../documents/fileName';
import type {Money} from '../../domain/records/fields';
import type {Language} from '../../domain/records/records';
import {NUMBER_MARKS} from '../../domain/values/money';

const BOM = '\ufeff';
const SEPARATORS = {en: ',', tr: ';'};

export interface CsvFile {
  name: string;
  mimeType: string;
  /** To be written as UTF-8. It starts with the BOM. */
  text: string;
}

export function amountCell(amount: Money, language: Language): string {
  return (amount / 100).toFixed(2).replace('.', NUMBER_MARKS[language].decimal);
}

/** As Excel expects them in that language. */
export function csvLines(rows: string[][], language: Language): string {
  const csv = Papa.unparse(rows, {
    delimiter: SEPARATORS[language],
    // The program that opens the file may split at another separator.
    quotes: (cell: string) => /[;\t]|,\D/.test(cell),
  });
  return `${csv}\r\n`;
}

export function csvFile(nameParts: readonly string[], lines: string): CsvFile {
  return {
    name: fileNameOf(nameParts, 'csv'),
    mimeType: 'text/csv',
    text: BOM + lines,
  };
}

export function writeCsv(
  nameParts: readonly string[],
  rows: string[][],
  language: Language,
): CsvFile {
  return csvFile(nameParts, csvLines(rows, language));
}
