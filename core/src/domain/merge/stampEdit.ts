import type {Instant} from '../records/fields';
import type {Collection, RecordOf} from '../records/records';
import {deletionsOf} from './deletions';
import {setLimitOf, withCompanions} from './fieldRules';
import {
  changedFields,
  contentOf,
  stampAfter,
  stampsOf,
  withStamps,
  type Stamps,
} from './stamps';

/** `next`, with a new stamp on each part that differs from `previous`. */
export function stampEdit<C extends Collection>(
  collection: C,
  previous: RecordOf<C>,
  next: RecordOf<C>,
  now: Instant,
): RecordOf<C> {
  const stamp = stampAfter(previous.updatedAt, now);
  const stamps = new Map(Object.entries(stampsOf(previous)));

  const fields = withCompanions(collection, changedFields(previous, next));
  for (const field of fields) {
    if (field === 'deletedAt') {
      for (const time of deletionsOf(previous)) {
        stamps.delete(`deleted/${time}`);
        stamps.set(`undeleted/${time}`, stamp);
      }
      if (next.deletedAt) stamps.set(`deleted/${next.deletedAt}`, stamp);
    } else if (setLimitOf(collection, field) === undefined) {
      stamps.set(field, stamp);
    } else {
      const members = inOnlyOne(
        contentOf(previous)[field] as string[],
        contentOf(next)[field] as string[],
      );
      for (const member of members) stamps.set(`${field}/${member}`, stamp);
    }
  }
  return withStamps(next, Object.fromEntries(stamps) as Stamps);
}

function inOnlyOne(a: string[], b: string[]): string[] {
  return [...a, ...b].filter(item => a.includes(item) !== b.includes(item));
}
