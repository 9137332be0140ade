import type {Language} from '../../../domain/records/records';
import type {DateOrder} from '../rows/writtenDay';
import {isFilled, type Cell, type Row} from '../sheet';

/** What a column can hold, in the order that users choose from. */
export const COLUMN_ROLES = [
  'name',
  'surname',
  'company',
  'contact',
  'mobile',
  'phone',
  'email',
  'address',
  'balance',
  'debt',
  'paid',
  'credit',
  'side',
  'status',
  'isPaid',
  'dueDate',
  'price',
  'frequency',
  'nextVisit',
  'currency',
  'group',
  'tags',
  'notes',
  'extra',
  'ignored',
] as const;

export const MONEY_ROLES = ['balance', 'debt', 'paid', 'credit'] as const;

export type ColumnRole = (typeof COLUMN_ROLES)[number];
export type MoneyRole = (typeof MONEY_ROLES)[number];
/** By column. Null for one whose meaning the user has to give. */
export type Roles = readonly (ColumnRole | null)[];

/** How to read a sheet: first guessed, then corrected by the user. */
export interface Layout {
  /** An index into the sheet's rows; null when the list has no header. */
  headerRow: number | null;
  roles: Roles;
  /** Whose marks `1.250` is written with, once the user has said. */
  amountsIn: Language | null;
  /** How to read `03/04/2027`, once the user has said. */
  dateOrder: DateOrder | null;
}

export type Columns = Record<ColumnRole, number[]>;

export function columnsByRole({roles}: Layout): Columns {
  const entries = COLUMN_ROLES.map(wanted => [
    wanted,
    roles.flatMap((role, index) => (role === wanted ? [index] : [])),
  ]);
  return Object.fromEntries(entries) as Columns;
}

export function moneyColumns(layout: Layout): number[] {
  const columns = columnsByRole(layout);
  return MONEY_ROLES.flatMap(role => columns[role]);
}

export function filledCells(row: Row, columns: readonly number[]): Cell[] {
  return columns.map(column => row[column]).filter(isFilled);
}
