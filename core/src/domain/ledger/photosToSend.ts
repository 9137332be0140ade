import {isLive, type Job, type Settings} from '../records/records';

/** A job's new photos. For one that comes back it is all of them, since the server may have evicted them meanwhile. */
export function photosToSend(before: Job | undefined, job: Job): string[] {
  if (!before || (!isLive(before) && isLive(job))) return job.photoKeys;
  return job.photoKeys.filter(key => !before.photoKeys.includes(key));
}

export function logoToSend(
  before: Settings | undefined,
  {logoKey}: Settings,
): string[] {
  return logoKey && logoKey !== before?.logoKey ? [logoKey] : [];
}
