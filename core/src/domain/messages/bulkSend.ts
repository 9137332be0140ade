import * as v from 'valibot';

import type {Book} from '../ledger/book';
import type {Id} from '../records/fields';
import {reach, UNREACHABLE_REASONS, type Recipient} from './reach';

export const SKIP_REASONS = [
  ...UNREACHABLE_REASONS,
  'byUser',
  'stopped',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** Plain data, so that a run can be stored while WhatsApp is in front. */
export const bulkRunSchema = v.object({
  body: v.string(),
  recipients: v.array(v.string()),
  // The index of the recipient whose turn it is.
  place: v.number(),
  opened: v.number(),
  skipped: v.array(
    v.object({customerId: v.string(), reason: v.picklist(SKIP_REASONS)}),
  ),
});
export type BulkRun = v.InferOutput<typeof bulkRunSchema>;

/** Moves on to someone who can be reached. Also for a resumed run or a changed book. */
export function skipUnreachable(run: BulkRun, book: Book): BulkRun {
  const passed: BulkRun['skipped'] = [];
  for (const customerId of run.recipients.slice(run.place)) {
    const result = reach(customerId, book);
    if (!('reason' in result)) break;
    passed.push({customerId, reason: result.reason});
  }
  return withSkipped(run, passed);
}

function withSkipped(run: BulkRun, passed: BulkRun['skipped']): BulkRun {
  if (passed.length === 0) return run;
  return {
    ...run,
    place: run.place + passed.length,
    skipped: run.skipped.concat(passed),
  };
}

function skipNext(run: BulkRun, count: number, reason: SkipReason): BulkRun {
  const next = run.recipients.slice(run.place, run.place + count);
  return withSkipped(
    run,
    next.map(customerId => ({customerId, reason})),
  );
}

export function startRun(
  body: string,
  customerIds: Iterable<Id>,
  book: Book,
): BulkRun {
  const recipients = [...new Set(customerIds)];
  return skipUnreachable(
    {body, recipients, place: 0, opened: 0, skipped: []},
    book,
  );
}

export function isFinished(run: BulkRun): boolean {
  return run.place >= run.recipients.length;
}

export function currentRecipient(run: BulkRun, book: Book): Recipient | null {
  const customerId = run.recipients[run.place];
  if (customerId === undefined) return null;
  const result = reach(customerId, book);
  return 'reason' in result ? null : result;
}

export function markOpened(run: BulkRun, book: Book): BulkRun {
  if (isFinished(run)) return run;
  return skipUnreachable(
    {...run, place: run.place + 1, opened: run.opened + 1},
    book,
  );
}

export function skipCurrent(run: BulkRun, book: Book): BulkRun {
  return skipUnreachable(skipNext(run, 1, 'byUser'), book);
}

export function stopRun(run: BulkRun): BulkRun {
  return skipNext(run, run.recipients.length, 'stopped');
}

/** For the summary: only the reasons that came up. */
export function skippedByReason(
  run: BulkRun,
): {reason: SkipReason; customerIds: Id[]}[] {
  return SKIP_REASONS.map(reason => ({
    reason,
    customerIds: run.skipped
      .filter(skip => skip.reason === reason)
      .map(skip => skip.customerId),
  })).filter(({customerIds}) => customerIds.length > 0);
}
