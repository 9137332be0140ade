import type {Instant} from '../records/fields';
import {LIMITS} from '../records/limits';
import type {Collection, RecordOf} from '../records/records';

/**
 * When each part of a record was last written. The keys are:
 * - `amount`: a field;
 * - `photoKeys/<key>`: a member of a set, which was removed if the set lacks it;
 * - `deleted/<time>` and `undeleted/<time>`: a deletion, and its undoing;
 * - `rest`: all that has no key of its own.
 */
export type Stamps = Record<string, Instant> & {rest: Instant};

type AnyRecord = RecordOf<Collection>;

/** Marks what the app filled in for the user, so that it loses to any edit. */
export const OLDEST_STAMP = new Date(0).toISOString();

const NEVER_STAMPED = ['id', 'ownerId', 'updatedAt', 'stamps'];

export function latest(stamps: readonly Instant[]): Instant {
  return stamps.reduce((a, b) => (b > a ? b : a), '');
}

/** The stamp for an edit made `now` to a version stamped `previous`. */
export function stampAfter(previous: Instant, now: Instant): Instant {
  return now > previous
    ? now
    : new Date(Date.parse(previous) + 1).toISOString();
}

/** A program that knows nothing of stamps may send back old ones with a new `updatedAt`. Those do not count. */
export function hasStamps(
  record: AnyRecord,
): record is AnyRecord & {stamps: Stamps} {
  const {stamps, updatedAt} = record;
  return (
    stamps?.rest !== undefined && latest(Object.values(stamps)) === updatedAt
  );
}

export function stampsOf(record: AnyRecord): Stamps {
  return hasStamps(record) ? record.stamps : {rest: record.updatedAt};
}

export function fieldStamp(stamps: Stamps, field: string): Instant {
  return stamps[field] ?? stamps.rest;
}

/** Writing a whole set also writes each member, and each absence. */
export function memberStamp(
  stamps: Stamps,
  field: string,
  member: string,
): Instant {
  return latest([
    stamps[`${field}/${member}`] ?? '',
    fieldStamp(stamps, field),
  ]);
}

/** What follows `<prefix>/` in the keys that begin so. */
export function stampedUnder(stamps: Stamps, prefix: string): string[] {
  return Object.keys(stamps)
    .filter(key => key.startsWith(`${prefix}/`))
    .map(key => key.slice(prefix.length + 1));
}

/** The values that an edit can change, those that this release does not know included. */
export function contentOf(record: AnyRecord): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(record).filter(([field]) => !NEVER_STAMPED.includes(field)),
  );
}

/** The fields of `next` that hold something else in `previous`. */
export function changedFields(previous: AnyRecord, next: AnyRecord): string[] {
  const before: Record<string, unknown> = previous;
  const after: Record<string, unknown> = next;
  return Object.keys(after).filter(
    field =>
      after[field] !== before[field] &&
      !NEVER_STAMPED.includes(field) &&
      JSON.stringify(after[field]) !== JSON.stringify(before[field]),
  );
}

/** Past the limit, the stamps are folded into one, so that no record grows without end. */
export function withStamps<Stamped extends AnyRecord>(
  record: Stamped,
  stamps: Stamps,
): Stamped {
  const all = Object.values(stamps);
  const updatedAt = latest(all);
  return {
    ...record,
    updatedAt,
    stamps: all.length > LIMITS.stampsPerRecord ? {rest: updatedAt} : stamps,
  };
}
