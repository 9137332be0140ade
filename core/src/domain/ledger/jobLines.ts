import type {Money} from '../records/fields';
import type {Job, JobLine} from '../records/records';

/** Quantities are kept in hundredths. */
export const QUANTITY_OF_ONE = 100;

type Priced = Pick<JobLine, 'quantity' | 'price'>;

/** Each line is rounded by itself, so that the printed figures add up. */
export function lineAmount({quantity, price}: Priced): Money {
  return Math.round((quantity * price) / QUANTITY_OF_ONE);
}

export function linesTotal(lines: readonly Priced[]): Money {
  return lines.reduce((total, line) => total + lineAmount(line), 0);
}

/** What a bill adds to the lines to reach the job's amount. A discount is negative. */
export function adjustmentOf({
  amount,
  lines,
}: Pick<Job, 'amount' | 'lines'>): Money {
  return lines.length > 0 ? amount - linesTotal(lines) : 0;
}
