import * as v from 'valibot';

import {
  dayField,
  idField,
  instantField,
  integerField,
  moneyField,
  photoKeyField,
  stampField,
  stampsField,
  textField,
} from './fields';
import {LIMITS} from './limits';

export const LANGUAGES = ['en', 'tr'] as const;
export const JOB_KINDS = ['work', 'opening', 'refund'] as const;
export const PAYMENT_KINDS = ['payment', 'opening', 'write_off'] as const;
export const PAYMENT_METHODS = [
  'cash',
  'card',
  'bank_transfer',
  'other',
] as const;
export const FREQUENCIES = ['weekly', 'biweekly', 'monthly'] as const;
export const CHANNELS = ['whatsapp', 'sms', 'email'] as const;
export const REGULAR_JOB_STATUSES = ['active', 'paused'] as const;
export const REPEAT_UNITS = ['weeks', 'months'] as const;
export const ACTIVITY_TYPES = [
  'customer_added',
  'customer_edited',
  'customer_deleted',
  'customer_restored',
  'job_added',
  'job_edited',
  'job_deleted',
  'job_restored',
  'payment_added',
  'payment_edited',
  'payment_deleted',
  'payment_restored',
  'plan_created',
  'plan_cancelled',
  'reminder_opened',
] as const;

export const envelope = {
  id: idField,
  ownerId: v.fallback(v.string(), ''),
  createdAt: instantField,
  updatedAt: stampField,
  deletedAt: v.nullable(instantField),
  // When each field was last written. Without them, all are as new as `updatedAt`.
  stamps: v.fallback(v.optional(stampsField), undefined),
};

const counterField = integerField(1, 999_999_999);
const timeField = v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/));
// What the device that made the record was called at the time.
const deviceNameField = v.nullish(textField(0, LIMITS.deviceName), null);

export const customerSchema = v.object({
  ...envelope,
  name: textField(1, LIMITS.customerName),
  phone: v.nullable(textField(0, LIMITS.phone)),
  address: v.nullable(textField(0, LIMITS.address)),
  notes: v.nullable(textField(0, LIMITS.notes)),
  groupId: v.nullable(idField),
  tagIds: v.pipe(v.array(idField), v.maxLength(LIMITS.tagsPerCustomer)),
  nextAppointmentAt: v.nullable(instantField),
  appointmentPurpose: v.nullish(textField(0, LIMITS.jobDescription), null),
  // Tells this one-off visit from their others.
  appointmentNo: v.nullish(counterField, null),
  // Their place among the stops of a day's list.
  stopOrder: v.nullish(counterField, null),
  contactSourceId: v.nullable(textField(0, 200)),
  email: v.nullish(textField(0, LIMITS.email), null),
  // How the last message to them was sent.
  lastChannel: v.nullish(v.picklist(CHANNELS), null),
});

export const groupSchema = v.object({
  ...envelope,
  name: textField(1, LIMITS.groupName),
  color: v.pipe(v.string(), v.regex(/^#?[\da-z]{3,20}$/i)),
});

export const tagSchema = v.object({
  ...envelope,
  name: textField(1, LIMITS.tagName),
});

export const jobLineSchema = v.object({
  description: textField(1, LIMITS.jobDescription),
  // In hundredths, like an amount: 250 is two and a half.
  quantity: integerField(1, LIMITS.lineQuantity),
  // The price of one.
  price: moneyField(0),
});

export const jobSchema = v.object({
  ...envelope,
  customerId: idField,
  kind: v.optional(v.picklist(JOB_KINDS), 'work'),
  date: dayField,
  description: textField(1, LIMITS.jobDescription),
  amount: moneyField(0),
  notes: v.nullable(textField(0, LIMITS.notes)),
  dueDate: v.nullable(dayField),
  photoKeys: v.pipe(v.array(photoKeyField), v.maxLength(LIMITS.photosPerJob)),
  // What a bill lists. Where they do not add up to `amount`, the amount rules.
  lines: v.optional(
    v.pipe(v.array(jobLineSchema), v.maxLength(LIMITS.linesPerJob)),
    () => [],
  ),
});

export const paymentSchema = v.object({
  ...envelope,
  customerId: idField,
  kind: v.optional(v.picklist(PAYMENT_KINDS), 'payment'),
  date: dayField,
  amount: moneyField(1),
  method: v.picklist(PAYMENT_METHODS),
  jobId: v.nullish(idField, null),
  installmentId: v.nullable(idField),
  note: v.nullable(textField(0, LIMITS.notes)),
  receiptNo: v.nullable(integerField(1, LIMITS.receiptNo)),
  // When something that its receipt shows was last changed.
  correctedAt: v.nullish(instantField, null),
  deviceName: deviceNameField,
});

export const installmentPlanSchema = v.object({
  ...envelope,
  customerId: idField,
  // With none, the plan is for the jobs entered before it or dated by `firstDue`.
  jobIds: v.optional(
    v.pipe(v.array(idField), v.maxLength(LIMITS.jobsPerPlan)),
    () => [],
  ),
  total: moneyField(1),
  count: integerField(LIMITS.minInstallments, LIMITS.maxInstallments),
  frequency: v.picklist(FREQUENCIES),
  firstDue: dayField,
  // Completion is worked out from the payments; only cancelling is a choice.
  status: v.pipe(
    v.picklist(['active', 'completed', 'cancelled']),
    v.transform(status => (status === 'cancelled' ? status : 'active')),
  ),
});

// `paidAmount` and `status` are worked out from the payments, never stored.
export const installmentSchema = v.object({
  ...envelope,
  planId: idField,
  seq: integerField(0, LIMITS.maxInstallments),
  dueDate: dayField,
  amount: moneyField(0),
});

export const regularJobSchema = v.object({
  ...envelope,
  customerId: idField,
  description: textField(1, LIMITS.jobDescription),
  price: moneyField(0),
  every: integerField(1, LIMITS.repeatEvery),
  unit: v.picklist(REPEAT_UNITS),
  time: v.nullable(timeField),
  note: v.nullable(textField(0, LIMITS.notes)),
  status: v.picklist(REGULAR_JOB_STATUSES),
  // Months are counted from this day.
  firstDay: dayField,
  // These three describe the coming visit.
  visitNo: counterField,
  plannedDay: dayField,
  movedTo: v.nullable(dayField),
});

// A visit that was done or skipped. It was done if the job `jobId` exists.
export const closedVisitSchema = v.object({
  ...envelope,
  customerId: idField,
  regularJobId: v.nullable(idField),
  visitNo: counterField,
  plannedDay: dayField,
  day: dayField,
  time: v.nullable(timeField),
  work: textField(0, LIMITS.jobDescription),
  listedOn: dayField,
  jobId: idField,
  nextDay: dayField,
});

export const templateSchema = v.object({
  ...envelope,
  name: textField(1, LIMITS.templateName),
  body: textField(0, LIMITS.templateBody),
});

export const fieldChangeSchema = v.object({
  // Not a fixed list, so that a later release can name more fields.
  field: textField(1, 40),
  before: v.nullable(textField(0, LIMITS.changedValue)),
  after: v.nullable(textField(0, LIMITS.changedValue)),
});

export const activitySchema = v.object({
  ...envelope,
  type: v.picklist(ACTIVITY_TYPES),
  customerId: idField,
  refId: idField,
  // Only the user's own text: the feed words the rest in the current language.
  summary: textField(0, LIMITS.notes),
  at: instantField,
  amountBefore: v.nullish(moneyField(0), null),
  amountAfter: v.nullish(moneyField(0), null),
  // What an edit changed, other than the amount.
  changes: v.optional(
    v.pipe(v.array(fieldChangeSchema), v.maxLength(LIMITS.changesPerLine)),
    () => [],
  ),
  deviceName: deviceNameField,
});

export const settingsSchema = v.object({
  ...envelope,
  language: v.picklist(LANGUAGES),
  // The symbol as it is shown, such as "₺".
  currency: textField(1, LIMITS.currency),
  reminderLeadMinutes: integerField(0, LIMITS.reminderLeadMinutes),
  // The server keeps the real counter; this value can only raise it.
  nextReceiptNo: integerField(1, LIMITS.receiptNo),
  businessName: v.nullish(textField(0, LIMITS.businessName), null),
  businessPhone: v.nullish(textField(0, LIMITS.phone), null),
  businessAddress: v.nullish(textField(0, LIMITS.address), null),
  iban: v.nullish(textField(0, LIMITS.iban), null),
  country: v.nullish(v.pipe(v.string(), v.regex(/^[A-Z]{2}$/)), 'TR'),
  paymentTermDays: v.nullish(integerField(0, LIMITS.paymentTermDays), null),
  // When the owner last answered whether they want a payment term.
  termAskedAt: v.nullish(instantField, null),
  // When the owner set their business up, or put that off.
  setUpAnsweredAt: v.nullish(instantField, null),
  accountHolder: v.nullish(textField(0, LIMITS.accountHolder), null),
  sortCode: v.nullish(textField(0, LIMITS.accountNumber), null),
  accountNumber: v.nullish(textField(0, LIMITS.accountNumber), null),
  upiId: v.nullish(textField(0, LIMITS.upiId), null),
  // How to pay, in the owner's own words.
  paymentNote: v.nullish(textField(0, LIMITS.paymentNote), null),
  logoKey: v.nullish(photoKeyField, null),
});
