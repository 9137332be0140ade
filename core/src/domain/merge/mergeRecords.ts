import type {Instant} from '../records/fields';
import type {Collection, Payment, RecordOf} from '../records/records';
import {mergeDeletions} from './deletions';
import {setLimitOf} from './fieldRules';
import {
  changedFields,
  contentOf,
  fieldStamp,
  hasStamps,
  latest,
  memberStamp,
  stampedUnder,
  stampsOf,
  withStamps,
  type Stamps,
} from './stamps';

interface Version {
  values: Record<string, unknown>;
  stamps: Stamps;
}

/**
 * Joins two versions of a record. Each field takes its last write, and on a
 * tie the server's. Returns `server` itself when `device` adds nothing to it.
 */
export function mergeRecords<C extends Collection>(
  collection: C,
  server: RecordOf<C>,
  device: RecordOf<C>,
): RecordOf<C> {
  // Without stamps we cannot tell what was changed, so the record loses whole.
  if (!hasStamps(device) && device.updatedAt <= server.updatedAt) return server;

  const fields = mergeFields(collection, versionOf(server), versionOf(device));
  const deletions = mergeDeletions(server, device);
  const stamps = {...fields.stamps, ...deletions.stamps};
  const merged: RecordOf<C> = {
    ...device,
    ...fields.values,
    deletedAt: deletions.deletedAt,
    ...(collection === 'payments' && {
      receiptNo: receiptNoOf(server as Payment, device as Payment),
    }),
  };

  if (!hasStamps(device) && Object.keys(stamps).length === 1) return merged;
  const addsNothing =
    isSame(stamps, stampsOf(server)) &&
    changedFields(server, merged).length === 0;
  return addsNothing ? server : withStamps(merged, stamps);
}

function versionOf(record: RecordOf<Collection>): Version {
  return {values: contentOf(record), stamps: stampsOf(record)};
}

function mergeFields(
  collection: Collection,
  server: Version,
  device: Version,
): Version {
  const values = {...server.values, ...device.values};
  const stamps: Stamps = {
    rest: latest([server.stamps.rest, device.stamps.rest]),
  };
  for (const field of Object.keys(values)) {
    const [later, earlier] =
      writtenAt(device, field) > writtenAt(server, field)
        ? [device, server]
        : [server, device];
    const stamp = writtenAt(later, field);
    values[field] = later.values[field];
    if (stamp !== stamps.rest) stamps[field] = stamp;

    const limit = setLimitOf(collection, field);
    if (limit === undefined) continue;
    const set = mergeSet(field, later, earlier);
    values[field] = set.members.slice(0, limit);
    Object.assign(stamps, set.stamps);
  }
  return {values, stamps};
}

/** A version from a release that lacks the field has never written it. */
function writtenAt({values, stamps}: Version, field: string): Instant {
  return field in values ? fieldStamp(stamps, field) : '';
}

/** Applies the later additions and removals of `other` to the set in `base`. */
function mergeSet(
  field: string,
  base: Version,
  other: Version,
): {members: string[]; stamps: Record<string, Instant>} {
  const members = new Set(base.values[field] as string[]);
  const stamps: Record<string, Instant> = {};
  for (const member of stampedUnder(base.stamps, field))
    stamps[`${field}/${member}`] = memberStamp(base.stamps, field, member);

  const inOther = new Set(other.values[field] as string[] | undefined);
  for (const member of stampedUnder(other.stamps, field)) {
    const stamp = memberStamp(other.stamps, field, member);
    if (stamp <= memberStamp(base.stamps, field, member)) continue;
    stamps[`${field}/${member}`] = stamp;
    if (inOther.has(member)) members.add(member);
    else members.delete(member);
  }
  return {members: [...members], stamps};
}

/** The server gives out numbers. One that it lacks is kept only on a version that has yet to reach it. */
function receiptNoOf(server: Payment, device: Payment): number | null {
  const isUnsent = device.updatedAt > server.updatedAt;
  return server.receiptNo ?? (isUnsent ? device.receiptNo : null);
}

function isSame(a: Stamps, b: Stamps): boolean {
  return Object.keys({...a, ...b}).every(key => a[key] === b[key]);
}
