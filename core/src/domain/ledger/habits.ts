import {foldText} from '../customers/search';
import type {Job, Payment, PaymentMethod} from '../records/records';
import {newestFirst} from '../values/order';
import type {Ledger} from './ledger';

const MAX_OFFERED = 5;

/** How the customer last paid, or cash if they never have. */
export function lastMethodOf(ledger: Ledger | undefined): PaymentMethod {
  let last: Payment | undefined;
  for (const payment of ledger?.payments ?? []) {
    if (payment.kind !== 'payment') continue;
    if (!last || newestFirst(payment, last) < 0) last = payment;
  }
  return last?.method ?? 'cash';
}

/** The latest job of each description, newest first. */
export function latestJobs(ledgers: Iterable<Ledger>): Job[] {
  const latest = new Map<string, Job>();
  for (const {jobs} of ledgers) {
    for (const job of jobs) {
      if (job.kind !== 'work') continue;
      const other = latest.get(job.description);
      if (!other || newestFirst(job, other) < 0)
        latest.set(job.description, job);
    }
  }
  return [...latest.values()].sort(newestFirst);
}

const foldedDescriptions = new WeakMap<Job, string>();

function foldedDescriptionOf(job: Job): string {
  const folded = foldedDescriptions.get(job) ?? foldText(job.description);
  foldedDescriptions.set(job, folded);
  return folded;
}

/** The first few of `jobs` that hold every typed word, each description once. */
export function jobsLike(typed: string, jobs: readonly Job[]): Job[] {
  const words = foldText(typed).split(/\s+/);
  const found = new Map<string, Job>();
  for (const job of jobs) {
    const text = foldedDescriptionOf(job);
    if (!found.has(text) && words.every(word => text.includes(word)))
      found.set(text, job);
    if (found.size === MAX_OFFERED) break;
  }
  return [...found.values()];
}
