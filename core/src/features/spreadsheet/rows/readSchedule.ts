import {foldText} from '../../../domain/customers/search';
import {LIMITS} from '../../../domain/records/limits';
import type {RegularJob} from '../../../domain/records/records';
import {filledCells, type ColumnRole, type Columns} from '../layout/layout';
import {isFilled, type Cell, type Row} from '../sheet';
import type {Notation} from './notation';
import {isProblem, type Frequency, type Schedule} from './outcome';
import {readAmount} from './readBalance';
import {writtenDay} from './writtenDay';

const PERIODS: readonly [RegExp, Frequency][] = [
  [/^(fortnight(ly)?|bi ?weekly|other week)$/, {count: 2, unit: 'week'}],
  [/^quarter(ly)?$/, {count: 3, unit: 'month'}],
  [/^(year(s|ly)?|annual(ly)?|yil(da|lik)?)$/, {count: 12, unit: 'month'}],
  [/^(w|wks?|wkly|week(s|ly)?|hafta(da|lik)?)$/, {count: 1, unit: 'week'}],
  [/^(m|mths?|month(s|ly)?|ay(da|lik)?)$/, {count: 1, unit: 'month'}],
  [/^(d|days?|daily|gun(de|luk)?)$/, {count: 1, unit: 'day'}],
];
const FREQUENCY = /^(?:every |her )?([1-9]\d{0,2})? ?([a-z ]*?)(?: bir)?$/;
const UNIT_IN_A_TITLE = /\b(days|months|gun|ay)\b/;

export function readSchedule(
  row: Row,
  header: Row,
  columns: Columns,
  notation: Notation,
): Schedule {
  function read<Value>(
    role: ColumnRole,
    parse: (cell: Cell) => Value | null,
  ): Value | null {
    const [cell] = filledCells(row, columns[role]);
    return cell === undefined ? null : parse(cell);
  }

  return {
    dueDate: read('dueDate', cell => writtenDay(cell, notation.dateOrder)),
    nextVisit: read('nextVisit', cell => writtenDay(cell, notation.dateOrder)),
    frequency: read('frequency', cell =>
      frequencyOf(cell, filledCells(header, columns.frequency).join(' ')),
    ),
    price: read('price', cell => {
      const amount = readAmount(cell, notation);
      return isProblem(amount) || amount < 0 ? null : amount;
    }),
  };
}

/** Null where a regular job cannot repeat that way, such as every 10 days. */
export function repeatOf(
  frequency: Frequency | null,
): Pick<RegularJob, 'every' | 'unit'> | null {
  if (!frequency) return null;
  const {count, unit} = frequency;
  const every = unit === 'day' ? count / 7 : count;
  if (!Number.isInteger(every) || every > LIMITS.repeatEvery) return null;
  return {every, unit: unit === 'month' ? 'months' : 'weeks'};
}

/** The schedule's columns whose cells could not be read, or will not be saved. */
export function unusedColumns(
  row: Row,
  columns: Columns,
  {dueDate, price, frequency, nextVisit}: Schedule,
  isOwed: boolean,
): number[] {
  const isRegular = repeatOf(frequency) !== null;
  const unused = (role: ColumnRole, isFirstSaved: boolean): number[] =>
    columns[role]
      .filter(column => isFilled(row[column]))
      .slice(isFirstSaved ? 1 : 0);
  return [
    ...unused('price', isRegular && price !== null),
    ...unused('frequency', isRegular),
    ...unused('nextVisit', nextVisit !== null),
    ...unused('dueDate', isOwed && dueDate !== null),
  ];
}

/** A bare number counts what its title names, or else weeks, as rounds do. */
function frequencyOf(cell: Cell, title: string): Frequency | null {
  const [, times, word] =
    FREQUENCY.exec(foldText(String(cell)).replace(/-/g, ' ')) ?? [];
  if (!times && !word) return null;
  const unit = word || (UNIT_IN_A_TITLE.exec(foldText(title))?.[0] ?? 'weeks');
  const period = PERIODS.find(([pattern]) => pattern.test(unit))?.[1];
  return period ? {...period, count: period.count * Number(times ?? 1)} : null;
}
