import type {Day, Money} from '../../../domain/records/fields';

/** Every `count` days, weeks or months. */
export interface Frequency {
  count: number;
  unit: 'day' | 'week' | 'month';
}

/** When the balance is due, and the customer's place on a round. */
export interface Schedule {
  dueDate: Day | null;
  /** For each visit. */
  price: Money | null;
  frequency: Frequency | null;
  nextVisit: Day | null;
}

export interface ListedCustomer extends Schedule {
  /** As the spreadsheet numbers it, from 1. */
  row: number;
  name: string;
  phone: string | null;
  email: string | null;
  address: string | null;
  notes: string | null;
  group: string | null;
  tags: string[];
  /** Negative for a credit. */
  balance: Money;
}

/** The row is a customer's, and needs the user's attention. */
export type HoldReason =
  | 'noName'
  | 'extraCells'
  | 'missingCells'
  | 'oneCell'
  | 'otherTable'
  | 'tooLong'
  | 'damagedPhone'
  | 'unreadableAmount'
  | 'tooManyDecimals'
  | 'amountTooLarge'
  | 'unclearSign'
  | 'balanceMissing'
  | 'doesNotAddUp'
  | 'markedPaid'
  | 'otherCurrency'
  | 'samePerson'
  | 'sameMobile';

/** The row needs no importing. */
export type LeaveReason = 'title' | 'remark' | 'header' | 'total' | 'onFile';

export interface Problem<Reason = HoldReason> {
  reason: Reason;
  /** What the reason's sentence quotes. */
  value?: string | number;
}

export type SkippedRow<Reason = HoldReason | LeaveReason> = Problem<Reason> & {
  row: number;
};

export function isProblem<T>(result: T | Problem): result is Problem {
  return typeof result === 'object' && result !== null && 'reason' in result;
}
