import {foldText} from '../customers/search';
import type {Job, JobLine, Payment, PaymentMethod} from '../records/records';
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

/** The latest line of each description, newest first. */
export function latestLines(ledgers: Iterable<Ledger>): JobLine[] {
  const itemised = [...ledgers]
    .flatMap(({jobs}) => jobs.filter(job => job.lines.length > 0))
    .sort(newestFirst);
  const latest = new Map<string, JobLine>();
  for (const line of itemised.flatMap(job => job.lines))
    if (!latest.has(line.description)) latest.set(line.description, line);
  return [...latest.values()];
}

const foldedDescriptions = new WeakMap<Job | JobLine, string>();

function foldedDescriptionOf(item: Job | JobLine): string {
  const folded = foldedDescriptions.get(item) ?? foldText(item.description);
  foldedDescriptions.set(item, folded);
  return folded;
}

/** The first few of `items` that hold every typed word, each description once. */
export function describedLike<Item extends Job | JobLine>(
  typed: string,
  items: readonly Item[],
): Item[] {
  const words = foldText(typed).split(/\s+/);
  const found = new Map<string, Item>();
  for (const item of items) {
    const text = foldedDescriptionOf(item);
    if (!found.has(text) && words.every(word => text.includes(word)))
      found.set(text, item);
    if (found.size === MAX_OFFERED) break;
  }
  return [...found.values()];
}
