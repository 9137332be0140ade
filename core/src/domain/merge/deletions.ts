import type {Instant} from '../records/fields';
import type {Collection, RecordOf} from '../records/records';
import {
  fieldStamp,
  latest,
  stampedUnder,
  stampsOf,
  type Stamps,
} from './stamps';

type AnyRecord = RecordOf<Collection>;

/**
 * Each device that deletes a record adds a deletion, known by its time. The
 * record stays deleted until all are undone, and `deletedAt` is the earliest.
 */
export function deletionsOf(record: AnyRecord): Instant[] {
  if (record.deletedAt === null) return [];
  return [
    ...new Set([
      record.deletedAt,
      ...stampedUnder(stampsOf(record), 'deleted'),
    ]),
  ];
}

/** A write to `deletedAt` as a whole, such as a restore's, overrules every deletion before it. */
function deletionStamp(stamps: Stamps, time: Instant): Instant {
  return latest([
    stamps[`deleted/${time}`] ?? stamps[`undeleted/${time}`] ?? '',
    fieldStamp(stamps, 'deletedAt'),
  ]);
}

export function mergeDeletions(
  server: AnyRecord,
  device: AnyRecord,
): {deletedAt: Instant | null; stamps: Record<string, Instant>} {
  const [onServer, onDevice] = [stampsOf(server), stampsOf(device)];
  const overruledUpTo = latest([
    fieldStamp(onServer, 'deletedAt'),
    fieldStamp(onDevice, 'deletedAt'),
  ]);
  const times = new Set([
    ...deletionsOf(server),
    ...deletionsOf(device),
    ...stampedUnder(onServer, 'undeleted'),
    ...stampedUnder(onDevice, 'undeleted'),
  ]);

  const inForce: Instant[] = [];
  const stamps: Record<string, Instant> = {};
  for (const time of times) {
    const isDeviceLater =
      deletionStamp(onDevice, time) > deletionStamp(onServer, time);
    const stamp = deletionStamp(isDeviceLater ? onDevice : onServer, time);
    const isInForce = deletionsOf(isDeviceLater ? device : server).includes(
      time,
    );
    if (isInForce) inForce.push(time);
    if (stamp > overruledUpTo)
      stamps[`${isInForce ? 'deleted' : 'undeleted'}/${time}`] = stamp;
  }
  return {deletedAt: inForce.sort()[0] ?? null, stamps};
}
