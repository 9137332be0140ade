import {LIMITS} from '../../../domain/records/limits';
import {TOP_ROWS} from '../sheet';
import {UnreadableFile} from './UnreadableFile';

export const MAX_COLUMNS = 200;
/** Titles and the header come on top of the limit that users are told. */
export const MAX_FILLED_ROWS = LIMITS.spreadsheetRows + TOP_ROWS;
/** Some lists have an empty row after each customer. */
export const MAX_ROWS = 2 * MAX_FILLED_ROWS;

export function checkFileSize(bytes: number): void {
  if (bytes > LIMITS.spreadsheetBytes) throw new UnreadableFile('tooLarge');
}

/** Refuses a filled cell that lies too far down or across. Both count from 1. */
export function checkCellPlace(row: number, column: number): void {
  if (row > MAX_ROWS) throw new UnreadableFile('tooManyRows');
  if (column > MAX_COLUMNS) throw new UnreadableFile('tooManyColumns');
}
