import {installmentsOf, jobsOf} from '../installments/plans';
import type {Id} from '../records/fields';
import type {
  Installment,
  InstallmentPlan,
  Job,
  Payment,
} from '../records/records';
import {compareText} from '../values/order';

/** One customer's live records, in any order. */
export interface DueRecords {
  jobs: readonly Job[];
  payments: readonly Payment[];
  plans: readonly InstallmentPlan[];
  installments: readonly Installment[];
}

export interface JobEntry {
  type: 'job';
  record: Job;
}

export interface PaymentEntry {
  type: 'payment';
  record: Payment;
}

export interface PlanEntry {
  type: 'plan';
  record: InstallmentPlan;
  jobIds: ReadonlySet<Id>;
  installments: readonly Installment[];
}

type DatedEntry = JobEntry | PaymentEntry;
export type Entry = DatedEntry | PlanEntry;

/** Of entries saved together, jobs come first, then payments, then plans. */
function inOrderOfEntry(a: Entry, b: Entry): number {
  return (
    compareText(a.record.createdAt, b.record.createdAt) ||
    compareText(a.type, b.type) ||
    compareText(a.record.id, b.record.id)
  );
}

function inStatementOrder(a: DatedEntry, b: DatedEntry): number {
  const isOpening = a.record.kind === 'opening';
  if (isOpening !== (b.record.kind === 'opening')) return isOpening ? -1 : 1;
  if (a.record.date === b.record.date) return inOrderOfEntry(a, b);
  return a.record.date < b.record.date ? -1 : 1;
}

/** A payment that was corrected to name a newer plan counts as entered right after it. */
function asEntered(
  payments: readonly PaymentEntry[],
  plans: readonly PlanEntry[],
): (PaymentEntry | PlanEntry)[] {
  const planOf = new Map<Id | null, PlanEntry>(
    plans.flatMap(plan => plan.installments.map(({id}) => [id, plan] as const)),
  );

  function enteredWith(entry: Entry): Entry {
    const plan =
      entry.type === 'payment' && planOf.get(entry.record.installmentId);
    return plan && inOrderOfEntry(entry, plan) < 0 ? plan : entry;
  }

  // The sort is stable, so such a payment stays behind its plan.
  return [...plans, ...payments]
    .map(entry => ({entry, place: enteredWith(entry)}))
    .sort((a, b) => inOrderOfEntry(a.place, b.place))
    .map(({entry}) => entry);
}

/**
 * The order of a statement, with two exceptions. A plan comes right after the
 * last of its jobs and of the payments and plans entered before it. A payment
 * comes no earlier than the job or plan that it names.
 */
export function readingOrder(records: DueRecords): Entry[] {
  const dated = [
    ...records.jobs.map((record): JobEntry => ({type: 'job', record})),
    ...records.payments.map((record): PaymentEntry => ({
      type: 'payment',
      record,
    })),
  ].sort(inStatementOrder);
  const plans = records.plans
    .filter(plan => plan.status !== 'cancelled')
    .map((record): PlanEntry => ({
      type: 'plan',
      record,
      jobIds: new Set(jobsOf(records, record).map(job => job.id)),
      installments: installmentsOf(records, record),
    }));

  const canMove = plans.length > 0 || isAnyJobPaidAhead(dated);
  return canMove ? withExceptions(dated, plans) : dated;
}

function isAnyJobPaidAhead(dated: readonly DatedEntry[]): boolean {
  const namedSoFar = new Set<Id | null>();
  for (const {type, record} of dated) {
    if (type === 'payment') namedSoFar.add(record.jobId);
    else if (namedSoFar.has(record.id)) return true;
  }
  return false;
}

function withExceptions(
  dated: readonly DatedEntry[],
  plans: readonly PlanEntry[],
): Entry[] {
  const payments = dated.filter(entry => entry.type === 'payment');
  // Lines count from 1. An entry that moves goes after one of them, or after line 0.
  const lines = new Map<Id | null, number>();
  dated.forEach(({record}, index) => lines.set(record.id, index + 1));
  const lineOf = (id: Id | null): number => lines.get(id) ?? 0;
  const moved = new Set<Entry>();
  const movedAfter: Entry[][] = [];
  function move(entry: Entry, line: number): void {
    moved.add(entry);
    (movedAfter[line] ??= []).push(entry);
  }

  let lastLine = 0;
  for (const entry of asEntered(payments, plans)) {
    if (entry.type === 'plan') {
      for (const id of entry.jobIds) lastLine = Math.max(lastLine, lineOf(id));
      for (const {id} of entry.installments) lines.set(id, lastLine);
      move(entry, lastLine);
    } else {
      const {id, jobId, installmentId} = entry.record;
      const namedLine = Math.max(lineOf(jobId), lineOf(installmentId));
      if (namedLine >= lineOf(id)) move(entry, namedLine);
      lastLine = Math.max(lastLine, namedLine, lineOf(id));
    }
  }

  const order = movedAfter[0] ?? [];
  dated.forEach((entry, index) => {
    if (!moved.has(entry)) order.push(entry);
    const following = movedAfter[index + 1];
    if (following) order.push(...following);
  });
  return order;
}
