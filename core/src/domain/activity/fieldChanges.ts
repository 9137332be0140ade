import type {RecordsById} from '../ledger/book';
import {LIMITS} from '../records/limits';
import type {Customer, FieldChange, Job, Payment} from '../records/records';
import {cutText} from '../values/text';

/** The fields that this release can name on an activity line. */
export const NAMED_FIELDS = [
  'name',
  'phone',
  'email',
  'address',
  'notes',
  'group',
  'tags',
  'appointment',
  'purpose',
  'visit',
  'mergedInto',
  'description',
  'date',
  'dueDate',
  'items',
  'photos',
  'method',
  'forJob',
  'forInstallment',
] as const;
export type NamedField = (typeof NAMED_FIELDS)[number];

/** Values are in no language: the user's own text, a day, a moment, a count or a method. */
type Values = Partial<Record<NamedField, string | null>>;

export function fieldChange(
  field: NamedField,
  before: string | null,
  after: string | null,
): FieldChange {
  return {
    field,
    before: before && cutText(before, LIMITS.changedValue),
    after: after && cutText(after, LIMITS.changedValue),
  };
}

function changesBetween(before: Values, after: Values): FieldChange[] {
  return NAMED_FIELDS.flatMap(field => {
    const was = before[field] || null;
    const is = after[field] || null;
    return was === is ? [] : fieldChange(field, was, is);
  });
}

function customerValues(
  customer: Customer,
  {groups, tags}: RecordsById,
): Values {
  const {name, phone, email, address, notes, groupId, tagIds} = customer;
  return {
    name,
    phone,
    email,
    address,
    notes,
    group: groupId && groups.get(groupId)?.name,
    tags: tagIds
      .flatMap(id => tags.get(id)?.name ?? [])
      .sort()
      .join(', '),
    appointment: customer.nextAppointmentAt,
    purpose: customer.appointmentPurpose,
  };
}

function jobValues(job: Job): Values {
  const {description, date, dueDate, notes, lines, photoKeys} = job;
  return {
    description,
    date,
    dueDate,
    notes,
    items: lines.map(line => line.description).join(', '),
    photos: String(photoKeys.length),
  };
}

function paymentValues(
  {date, method, note, jobId, installmentId}: Payment,
  {jobs, installments}: RecordsById,
): Values {
  return {
    date,
    method,
    notes: note,
    forJob: jobId && jobs.get(jobId)?.description,
    forInstallment: installmentId && installments.get(installmentId)?.dueDate,
  };
}

export function customerChanges(
  before: Customer,
  after: Customer,
  records: RecordsById,
): FieldChange[] {
  return changesBetween(
    customerValues(before, records),
    customerValues(after, records),
  );
}

/** Leaves out the amount, which a line holds by itself. */
export function entryChanges(
  before: Job | Payment,
  after: Job | Payment,
  records: RecordsById,
): FieldChange[] {
  const valuesOf = (entry: Job | Payment): Values =>
    'method' in entry ? paymentValues(entry, records) : jobValues(entry);
  return changesBetween(valuesOf(before), valuesOf(after));
}
