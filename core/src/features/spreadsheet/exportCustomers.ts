import {labelsOf, sortByName} from '../../domain/customers/customerList';
import type {Book} from '../../domain/ledger/book';
import {
  LANGUAGES,
  type Customer,
  type Language,
} from '../../domain/records/records';
import {translatorFor} from '../../i18n/i18n';
import {guardText, joinList} from './cellText';
import type {Row} from './sheet';
import {amountCell, writeCsv, type CsvFile} from './writeCsv';

export const EXPORT_COLUMNS = [
  'name',
  'phone',
  'address',
  'group',
  'tags',
  'balance',
] as const;

function exportTitles(language: Language): string[] {
  const t = translatorFor(language);
  return EXPORT_COLUMNS.map(column =>
    t(`spreadsheet.export.columns.${column}`),
  );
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
  const title = translatorFor(language)('spreadsheet.export.fileName');
  return writeCsv(
    [title, book.today],
    [exportTitles(language), ...rows],
    language,
  );
}

function rowOf(customer: Customer, book: Book): string[] {
  const {group, tags} = labelsOf(customer, book);
  const texts = [
    customer.name,
    customer.phone ?? '',
    customer.address ?? '',
    group?.name ?? '',
    joinList(tags.map(tag => tag.name)),
  ];
  const balance = book.ledgers.get(customer.id)?.balance ?? 0;
  return [...texts.map(guardText), amountCell(balance, book.settings.language)];
}
