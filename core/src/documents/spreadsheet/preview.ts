import type {Money} from '../../domain/fields';
import {knownPeople} from '../../domain/knownPeople';
import {LIMITS} from '../../domain/limits';
import type {Customer} from '../../domain/records';
import {isOwnExport} from './exportCustomers';
import {headerOf} from './layout/headerRow';
import type {Layout} from './layout/layout';
import {currencyIn} from './rows/currency';
import {sortByCurrency} from './rows/mixedCurrencies';
import type {SkippedRow} from './rows/outcome';
import {readRows, type SortedRows} from './rows/readRows';
import {repeatedPeople} from './rows/samePerson';
import {surveyMarks, type AmbiguousAmount} from './rows/survey';
import type {Row, Sheet} from './sheet';

/** What the user has to settle before the list can be imported. */
export type Question =
  | {kind: 'nameColumn'}
  | {kind: 'columnRole'; column: number}
  | {kind: 'tooManyRows'}
  | {kind: 'decimalMark'; unsettled: AmbiguousAmount};

export interface Preview extends SortedRows {
  kind: 'ready';
  owed: Money;
  /** What customers are in credit by, as a positive amount. */
  credit: Money;
  /** The list's currency, where it is not the book's. */
  foreignCurrency: string | null;
  /** The amount that the user was asked about. */
  unsettled: AmbiguousAmount | null;
}

export interface Destination {
  customers: readonly Customer[];
  currency: string | null;
}

const NO_BOOK: Destination = {customers: [], currency: null};
const NAME_ROLES = ['name', 'surname', 'company'] as const;

/** What importing the sheet would do. It changes nothing. */
export function previewImport(
  {rows}: Sheet,
  layout: Layout,
  book: Destination = NO_BOOK,
): Preview | Question {
  if (!NAME_ROLES.some(role => layout.roles.includes(role)))
    return {kind: 'nameColumn'};
  if (layout.roles.includes(null))
    return {kind: 'columnRole', column: layout.roles.indexOf(null)};

  const {language, unsettled} = surveyMarks(rows, layout);
  if (unsettled && !layout.amountsIn) return {kind: 'decimalMark', unsettled};

  const read = readRows(rows, layout, {
    language: layout.amountsIn ?? language,
    isConfirmed: layout.amountsIn !== null,
  });
  return read.customers.length + read.heldBack.length > LIMITS.spreadsheetRows
    ? {kind: 'tooManyRows'}
    : {kind: 'ready', unsettled, ...compareRows(read, rows, layout, book)};
}

/** Sets aside the rows that read well alone, but clash with other rows or with the book. */
function compareRows(
  read: SortedRows,
  rows: readonly Row[],
  layout: Layout,
  book: Destination,
): Omit<Preview, 'kind' | 'unsettled'> {
  const known = knownPeople(book.customers);
  const onFile = read.customers
    .filter(customer => known.has(customer))
    .map(({row}) => ({row, reason: 'onFile' as const}));
  const newcomers = without(read.customers, onFile);

  const repeated = isOwnExport(headerOf(rows, layout.headerRow))
    ? []
    : repeatedPeople(newcomers);
  const bookCurrency =
    book.currency && (currencyIn(book.currency) ?? book.currency);
  const currencies = sortByCurrency(read.customers, rows, layout, bookCurrency);
  const clashes = repeated.concat(
    without(without(currencies.others, onFile), repeated),
  );

  const customers = without(newcomers, clashes);
  return {
    customers,
    heldBack: read.heldBack.concat(clashes).sort(byRow),
    leftOut: read.leftOut.concat(onFile).sort(byRow),
    owed: customers.reduce((sum, {balance}) => sum + Math.max(balance, 0), 0),
    credit: customers.reduce((sum, {balance}) => sum - Math.min(balance, 0), 0),
    foreignCurrency: currencies.main === bookCurrency ? null : currencies.main,
  };
}

function without<T extends {row: number}>(
  items: readonly T[],
  skipped: readonly SkippedRow[],
): T[] {
  const rows = new Set(skipped.map(({row}) => row));
  return items.filter(({row}) => !rows.has(row));
}

function byRow(a: SkippedRow, b: SkippedRow): number {
  return a.row - b.row;
}
