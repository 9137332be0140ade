import type {Id, Money} from '../records/fields';
import {sumOf} from '../values/money';
import {jobShares, type Share} from './jobShares';
import {Reading} from './Reading';
import type {DueRecords} from './readingOrder';

/**
 * What comes off each write-off, by its id, when a job is lowered by this much.
 * What is still owed on the job goes first, and then the latest write-off.
 */
export function writeOffCuts(
  records: DueRecords,
  jobId: Id,
  loweredBy: Money,
): Map<Id, Money> {
  const reading = new Reading(records);
  const {onPlans, writtenOff} = jobShares(reading);
  const isOfJob = (share: Share): boolean => share.jobId === jobId;
  const owed =
    (reading.debts.get(jobId)?.amount ?? 0) +
    sumOf([...onPlans.values()].flat().filter(isOfJob));

  const cuts = new Map<Id, Money>();
  let left = loweredBy - owed;
  for (const {writeOffId, amount} of writtenOff.filter(isOfJob).reverse()) {
    if (left <= 0) break;
    const cut = Math.min(amount, left);
    cuts.set(writeOffId, (cuts.get(writeOffId) ?? 0) + cut);
    left -= cut;
  }
  return cuts;
}
