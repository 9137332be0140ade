import {writeOffsFor} from '../../../domain/ledger/refunds';
import {writeOffCuts} from '../../../domain/ledger/writeOffCuts';
import type {Money} from '../../../domain/records/fields';
import {isLive, type Job, type Payment} from '../../../domain/records/records';
import type {Edit} from '../../db/Edit';
import {logEntry} from './logEntry';

// What was written off on a job follows that job, or it would turn into a credit.

type Cut = [writeOff: Payment, amount: Money];

export function lowerWriteOffs(edit: Edit, job: Job, loweredBy: Money): void {
  for (const [writeOff, cut] of cutsFor(edit, job, loweredBy)) {
    if (cut === writeOff.amount) removeWriteOff(edit, writeOff);
    else lowerWriteOff(edit, writeOff, cut);
  }
}

/** What goes with a job names it and shares its `deletedAt`, so that it can come back with it. */
export function removeWriteOffsOf(edit: Edit, job: Job): void {
  const link = {jobId: job.id, installmentId: null};
  for (const [writeOff, cut] of cutsFor(edit, job, job.amount)) {
    if (cut === writeOff.amount) removeWriteOff(edit, {...writeOff, ...link});
    else {
      // It forgave other debts too, so the job's part becomes a write-off of its own.
      const jobId = writeOff.jobId === job.id ? null : writeOff.jobId;
      lowerWriteOff(edit, {...writeOff, jobId}, cut);
      const {customerId, kind, method, date, note} = writeOff;
      edit.createDeleted('payments', {
        customerId,
        kind,
        method,
        date,
        note,
        ...link,
        amount: cut,
        receiptNo: null,
        correctedAt: null,
        deviceName: edit.deviceName,
      });
    }
  }
}

export function reviveWriteOffsOf(edit: Edit, deletedJob: Job): void {
  for (const writeOff of writeOffsNaming(edit, deletedJob)) {
    if (writeOff.deletedAt === deletedJob.deletedAt)
      reviveWriteOff(edit, writeOff);
  }
}

export function removeWriteOff(edit: Edit, record: Payment): void {
  edit.remove('payments', record);
  logEntry(edit, 'deleted', {collection: 'payments', record});
}

export function reviveWriteOff(edit: Edit, record: Payment): void {
  edit.revive('payments', record);
  logEntry(edit, 'restored', {collection: 'payments', record});
}

function lowerWriteOff(edit: Edit, writeOff: Payment, cut: Money): void {
  const record = edit.put('payments', {
    ...writeOff,
    amount: writeOff.amount - cut,
  });
  logEntry(edit, 'edited', {collection: 'payments', record}, writeOff);
}

function cutsFor(edit: Edit, job: Job, loweredBy: Money): Cut[] {
  if (job.kind === 'refund')
    return writeOffsNaming(edit, job)
      .filter(isLive)
      .map(writeOff => [writeOff, writeOff.amount]);
  const ledger = edit.book.ledgers.get(job.customerId);
  if (!ledger) return [];
  return [...writeOffCuts(ledger, job.id, loweredBy)].map(([id, cut]) => [
    edit.get('payments', id),
    cut,
  ]);
}

function writeOffsNaming(edit: Edit, job: Job): Payment[] {
  return writeOffsFor(edit.recordsOf(job.customerId).payments, job.id);
}
