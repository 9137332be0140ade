import {stampedUnder, stampsOf} from '../merge/stamps';
import {isLive, type Job, type Settings} from '../records/records';

function undoneDeletions(job: Job): number {
  return stampedUnder(stampsOf(job), 'undeleted').length;
}

/** A device that was offline may never have seen the job deleted, and knows it only by the stamps. */
export function hasComeBack(before: Job, job: Job): boolean {
  return (
    isLive(job) &&
    (!isLive(before) || undoneDeletions(job) > undoneDeletions(before))
  );
}

/** A job's new photos. For one that comes back it is all of them, since the server may have evicted them meanwhile. */
export function photosToSend(before: Job | undefined, job: Job): string[] {
  if (!before || hasComeBack(before, job)) return job.photoKeys;
  return job.photoKeys.filter(key => !before.photoKeys.includes(key));
}

export function logoToSend(
  before: Settings | undefined,
  {logoKey}: Settings,
): string[] {
  return logoKey && logoKey !== before?.logoKey ? [logoKey] : [];
}
