import Papa from 'papaparse';

import {fileNameOf} from '../../documents/fileName';
import {labelsOf, sortByName} from '../../domain/customers/customerList';
import type {Book} from '../../domain/ledger/book';
import {
  LANGUAGES,
  type Customer,
  type Language,
} from '../../domain/records/records';
import {NUMBER_MARKS} from '../../domain/values/money';
import {translatorFor} from '../../i18n/i18n';
import {guardText, joinList} from './cellText';
import type {Row} from './sheet';

const BOM = '\ufeff';
const SEPARATORS = {en: ',', tr: ';'};
const COLUMNS = [
  'name',
  'phone',
  'address',
  'group',
  'tags',
  'balance',
] as const;

export interface CsvFile {
  name: string;
  mimeType: string;
  /** To be written as UTF-8. It starts with the BOM. */
  text: string;
}

function exportTitles(language: Language): string[] {
  const t = translatorFor(language);
  return COLUMNS.map(column => t(`spreadsheet.export.columns.${column}`));
}

/** Under this header each row is a customer of its own, whatever its name. */
export function isOwnExport(header: Row): boolean {
  return LANGUAGES.some(
    language => exportTitles(language).join() === header.join(),
  );
}

/** Every customer by name, as Excel expects a CSV file in the book's language. */
export function exportCustomers(book: Book): CsvFile {
  const {language} = book.settings;
  const rows = sortByName(book.customers, language).map(customer =>
    rowOf(customer, book),
  );
  const csv = Papa.unparse([exportTitles(language), ...rows], {
    delimiter: SEPARATORS[language],
    // The program that opens the file may split at another separator.
    quotes: (cell: string) => /[;\t]|,\D/.test(cell),
  });
  const title = translatorFor(language)('spreadsheet.export.fileName');
  return {
    name: fileNameOf([title, book.today], 'csv'),
    mimeType: 'text/csv',
    text: `${BOM}${csv}\r\n`,
  };
}

function rowOf(customer: Customer, book: Book): string[] {
  const {decimal} = NUMBER_MARKS[book.settings.language];
  const {group, tags} = labelsOf(customer, book);
  const texts = [
    customer.name,
    customer.phone ?? '',
    customer.address ?? '',
    group?.name ?? '',
    joinList(tags.map(tag => tag.name)),
  ];
  const balance = book.ledgers.get(customer.id)?.balance ?? 0;
  return [
    ...texts.map(guardText),
    (balance / 100).toFixed(2).replace('.', decimal),
  ];
}
