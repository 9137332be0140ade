import type {Job} from '../records/records';
import {memberStamp, stampsOf} from './stamps';

/** The photos of `before` that nobody removed, but that the merged job had no room for. */
export function crowdedOutPhotos(before: Job, merged: Job): string[] {
  const stampIn = (job: Job, key: string): string =>
    memberStamp(stampsOf(job), 'photoKeys', key);
  return before.photoKeys.filter(
    key =>
      !merged.photoKeys.includes(key) &&
      stampIn(merged, key) === stampIn(before, key),
  );
}
