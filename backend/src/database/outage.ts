import pg from 'pg';

/**
 * SQLSTATE classes and codes: connection, read-only standby, idle timeout,
 * sign-in, missing database, deadlock, resources, closed database, shutdown.
 */
const OUTAGE_STATE = /^(08|25006|25P03|28|3D|40|53|55|57)/;

/** pg gives these failures no code. */
const LOST_CONNECTION =
  /^(Connection terminated|timeout e|Query read timeout)|not queryable/;

/** Whether a retry may succeed once the database is back. */
export function isOutage(error: unknown): boolean {
  if (error instanceof AggregateError) return error.errors.some(isOutage);
  if (error instanceof pg.DatabaseError) {
    return OUTAGE_STATE.test(error.code ?? '');
  }
  if (!(error instanceof Error)) return false;
  return 'syscall' in error || LOST_CONNECTION.test(error.message);
}
