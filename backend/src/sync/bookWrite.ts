import type {BookWrite, Counters, SentChange} from './book.repository';

export interface Edits {
  changes: SentChange[];
  counters: Counters;
}

/**
 * Gives each edit a cursor value of its own. They start from the clock, so that
 * a restored database never repeats a value that a device has seen.
 */
export function assignCursors(edits: Edits, now: number): BookWrite {
  let cursor = Math.max(edits.counters.cursor, now);
  const changes = edits.changes.map(item => ({cursor: ++cursor, ...item}));
  return {changes, counters: {...edits.counters, cursor}};
}
