import type {Attachment} from '../../../domain/ledger/attachments';
import type {Day, Id, Money} from '../../../domain/records/fields';
import {
  isLive,
  type Change,
  type FieldsOf,
  type Job,
  type Payment,
  type RecordOf,
} from '../../../domain/records/records';
import {dueDateByTerm} from '../../../domain/settings/paymentTerm';
import {translatorFor} from '../../../i18n/i18n';
import type {Edit} from '../../db/Edit';
import type {LocalDatabase} from '../../db/LocalDatabase';
import {repeatJob, type Repetition} from '../visits/regularJobs';
import {correctionsIn, type Correction} from './corrections';
import {logEntry} from './logEntry';
import {lowerWriteOffs, reviveWriteOff} from './writeOffs';

/** Without `lines`, a job keeps those that it has. */
export type JobFields = Omit<FieldsOf<'jobs'>, 'lines'> &
  Partial<Pick<Job, 'lines'>>;
export type PaymentFields = Omit<
  FieldsOf<'payments'>,
  'receiptNo' | 'correctedAt' | 'deviceName'
>;

/** A payment that is saved together with the job that it is for. */
export type PaymentWithJob = Pick<Payment, 'id' | 'date' | 'amount' | 'method'>;

interface JobExtras {
  attachment?: Attachment;
  payment?: PaymentWithJob;
  repetition?: Repetition;
}

const SHOWN_ON_RECEIPT = ['amount', 'date', 'method'] as const;

/** Adds the job, or corrects the one with this id. Saving twice saves once. */
export function saveJob(
  db: LocalDatabase,
  id: Id,
  fields: JobFields,
  {attachment, payment, repetition}: JobExtras = {},
): Promise<Correction[]> {
  return db.saveFor(fields.customerId, edit => {
    writeJob(edit, id, fields);
    if (attachment) attach(edit, attachment, id);
    if (payment) payJob(edit, payment, fields.customerId, id);
    if (repetition) repeatJob(edit, fields, repetition);
    return correctionsIn(edit);
  });
}

function payJob(
  edit: Edit,
  {id, ...paid}: PaymentWithJob,
  customerId: Id,
  jobId: Id,
): void {
  writePayment(edit, id, {
    ...paid,
    customerId,
    kind: 'payment',
    jobId,
    installmentId: null,
    note: null,
  });
}

export function writeJob(edit: Edit, id: Id, fields: JobFields): void {
  const before = edit.find('jobs', id);
  const job = edit.save('jobs', id, {lines: before?.lines ?? [], ...fields});
  if (!job) return;
  logSaved(edit, {collection: 'jobs', record: job}, before);
  // `saveRefund` keeps a refund's write-off in step.
  if (before && job.amount < before.amount && job.kind !== 'refund')
    lowerWriteOffs(edit, job, before.amount - job.amount);
}

function attach(
  edit: Edit,
  {paymentIds, planIds, writeOffs, deletedJob}: Attachment,
  jobId: Id,
): void {
  for (const id of paymentIds)
    edit.put('payments', {...edit.get('payments', id), jobId});
  for (const writeOff of writeOffs) reviveWriteOff(edit, {...writeOff, jobId});
  for (const id of planIds) {
    const plan = edit.get('installmentPlans', id);
    const jobIds = plan.jobIds.map(old =>
      old === deletedJob?.id ? jobId : old,
    );
    edit.put('installmentPlans', {...plan, jobIds});
  }
}

/** Adds the payment, or corrects the one with this id. Saving twice saves once. */
export function savePayment(
  db: LocalDatabase,
  id: Id,
  fields: PaymentFields,
): Promise<Correction[]> {
  return db.saveFor(fields.customerId, edit => {
    writePayment(edit, id, fields);
    return correctionsIn(edit);
  });
}

export function writePayment(edit: Edit, id: Id, fields: PaymentFields): void {
  const before = edit.find('payments', id);
  const isCorrected =
    before && SHOWN_ON_RECEIPT.some(name => fields[name] !== before[name]);
  const payment = edit.save('payments', id, {
    ...fields,
    receiptNo: before?.receiptNo ?? null,
    correctedAt: isCorrected ? edit.now : (before?.correctedAt ?? null),
    deviceName: before ? before.deviceName : edit.deviceName,
  });
  if (payment)
    logSaved(edit, {collection: 'payments', record: payment}, before);
}

/** Carries a debt over from the notebook, or a credit if `balance` is negative. */
export function addOpeningBalance(
  edit: Edit,
  customerId: Id,
  balance: Money,
  importedId?: Id,
  dueDate: Day | null = null,
): void {
  if (balance === 0) return;
  const {today, settings} = edit.book;
  const opening = {
    customerId,
    kind: 'opening',
    date: today,
    amount: Math.abs(balance),
  } as const;
  // Another phone may have imported this balance too, and its correction or deletion stays.
  const create = <C extends 'jobs' | 'payments'>(
    collection: C,
    fields: FieldsOf<C>,
  ): RecordOf<C> =>
    importedId
      ? edit.createDefault(collection, fields, importedId)
      : edit.create(collection, fields);
  if (balance > 0) {
    const record = create('jobs', {
      ...opening,
      description: translatorFor(settings.language)('terms.jobKind.opening'),
      notes: null,
      dueDate: dueDate ?? dueDateByTerm(today, settings.paymentTermDays),
      photoKeys: [],
      lines: [],
    });
    logEntry(edit, 'added', {collection: 'jobs', record});
  } else {
    const record = create('payments', {
      ...opening,
      method: 'other',
      jobId: null,
      installmentId: null,
      note: null,
      receiptNo: null,
      correctedAt: null,
      deviceName: edit.deviceName,
    });
    logEntry(edit, 'added', {collection: 'payments', record});
  }
}

function logSaved(
  edit: Edit,
  entry: Change<'jobs' | 'payments'>,
  before?: Job | Payment,
): void {
  if (!before) logEntry(edit, 'added', entry);
  else if (isLive(before)) logEntry(edit, 'edited', entry, before);
}
