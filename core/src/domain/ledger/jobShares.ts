import type {Id, Money} from '../records/fields';
import {isWriteOff, type Reading, type Settlement} from './Reading';

/** An amount that belongs to one job. */
export interface Share {
  jobId: Id;
  amount: Money;
}

export interface WrittenOffShare extends Share {
  writeOffId: Id;
}

interface JobShares {
  /** By plan id: each job that the plan took over, with what is left of it there. */
  onPlans: Map<Id, Share[]>;
  writtenOff: WrittenOffShare[];
}

function isNamedBy({entry}: Settlement, {jobId}: Share): boolean {
  return entry.type === 'plan'
    ? entry.jobIds.has(jobId)
    : entry.record.jobId === jobId;
}

/** Lowers a plan's shares, those that the settlement names first, and returns what came off each. */
function takeFrom(shares: readonly Share[], settlement: Settlement): Share[] {
  const named = shares.filter(share => isNamedBy(settlement, share));
  const taken: Share[] = [];
  let left = settlement.amount;
  for (const share of [...named, ...shares]) {
    const amount = Math.min(share.amount, left);
    if (amount === 0) continue;
    share.amount -= amount;
    left -= amount;
    taken.push({jobId: share.jobId, amount});
  }
  return taken;
}

/** Follows each job's debt through the plans. Money on a plan goes to its oldest job first. */
export function jobShares({settlements}: Reading): JobShares {
  const onPlans = new Map<Id, Share[]>();
  const writtenOff: WrittenOffShare[] = [];

  function sharesOn(planId: Id): Share[] {
    const shares = onPlans.get(planId) ?? [];
    onPlans.set(planId, shares);
    return shares;
  }

  for (const settlement of settlements) {
    const {entry, debt, amount} = settlement;
    const settled = debt.planId
      ? takeFrom(sharesOn(debt.planId), settlement)
      : [{jobId: debt.id, amount}];
    if (entry.type === 'plan') sharesOn(entry.record.id).push(...settled);
    else if (isWriteOff(settlement))
      writtenOff.push(
        ...settled.map(share => ({...share, writeOffId: entry.record.id})),
      );
  }
  return {onPlans, writtenOff};
}
