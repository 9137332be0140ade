import {writeOffsFor} from '../../../domain/ledger/refunds';
import type {Id, Money} from '../../../domain/records/fields';
import {isLive} from '../../../domain/records/records';
import type {Edit} from '../../db/Edit';
import type {LocalDatabase} from '../../db/LocalDatabase';
import {correctionsIn, type Correction} from './corrections';
import {writeJob, writePayment, type JobFields} from './entries';
import {logEntry} from './logEntry';
import {removeWriteOff} from './writeOffs';

/** Saves a refund, and keeps one write-off for it that lowers the bill by this much. */
export function saveRefund(
  db: LocalDatabase,
  id: Id,
  fields: JobFields,
  billLoweredBy: Money,
): Promise<Correction[]> {
  return db.save(edit => {
    writeJob(edit, id, fields);
    lowerBill(edit, id, fields, billLoweredBy);
    return correctionsIn(edit);
  });
}

function lowerBill(
  edit: Edit,
  id: Id,
  {customerId, date}: JobFields,
  billLoweredBy: Money,
): void {
  const writeOffs = writeOffsFor(
    edit.recordsOf(customerId).payments,
    id,
  ).filter(isLive);
  const kept = billLoweredBy > 0 ? writeOffs.shift() : undefined;
  for (const writeOff of writeOffs) removeWriteOff(edit, writeOff);
  if (billLoweredBy === 0) return;

  const change = {date, amount: billLoweredBy};
  if (kept) return writePayment(edit, kept.id, {...kept, ...change});
  const added = edit.create('payments', {
    ...change,
    customerId,
    kind: 'write_off',
    method: 'other',
    jobId: id,
    installmentId: null,
    note: null,
    receiptNo: null,
    correctedAt: null,
    deviceName: edit.deviceName,
  });
  logEntry(edit, 'added', {collection: 'payments', record: added});
}
