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
const ACTIVITY_TYPES = [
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

/** Every device writes the account's one settings record under this id. */
export const SETTINGS_ID = '00000000-0000-4000-8000-000000000001';

const envelope = {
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

const customerSchema = v.object({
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

const groupSchema = v.object({
  ...envelope,
  name: textField(1, LIMITS.groupName),
  color: v.pipe(v.string(), v.regex(/^#?[\da-z]{3,20}$/i)),
});

const tagSchema = v.object({...envelope, name: textField(1, LIMITS.tagName)});

const jobLineSchema = v.object({
  description: textField(1, LIMITS.jobDescription),
  // In hundredths, like an amount: 250 is two and a half.
  quantity: integerField(1, LIMITS.lineQuantity),
  // The price of one.
  price: moneyField(0),
});

const jobSchema = v.object({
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

const paymentSchema = v.object({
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

const installmentPlanSchema = v.object({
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
const installmentSchema = v.object({
  ...envelope,
  planId: idField,
  seq: integerField(0, LIMITS.maxInstallments),
  dueDate: dayField,
  amount: moneyField(0),
});

const regularJobSchema = v.object({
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
const closedVisitSchema = v.object({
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

const templateSchema = v.object({
  ...envelope,
  name: textField(1, LIMITS.templateName),
  body: textField(0, LIMITS.templateBody),
});

const fieldChangeSchema = v.object({
  // Not a fixed list, so that a later release can name more fields.
  field: textField(1, 40),
  before: v.nullable(textField(0, LIMITS.changedValue)),
  after: v.nullable(textField(0, LIMITS.changedValue)),
});

const activitySchema = v.object({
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

const settingsSchema = v.object({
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

interface CollectionFacts {
  schema: v.GenericSchema;
  /** What each record belongs to, and the field that holds its id. */
  parent: {collection: string; field: string} | null;
  deletedWithCustomer: boolean;
  /** The user can delete one by itself, and bring it back from Recently deleted. */
  restorable: boolean;
}

const ITS_CUSTOMER = {collection: 'customers', field: 'customerId'} as const;

/** Every collection, described once. Each comes after those that its records refer to. */
export const COLLECTION_TABLE = {
  settings: {
    schema: settingsSchema,
    parent: null,
    deletedWithCustomer: false,
    restorable: false,
  },
  groups: {
    schema: groupSchema,
    parent: null,
    deletedWithCustomer: false,
    restorable: true,
  },
  tags: {
    schema: tagSchema,
    parent: null,
    deletedWithCustomer: false,
    restorable: true,
  },
  templates: {
    schema: templateSchema,
    parent: null,
    deletedWithCustomer: false,
    restorable: true,
  },
  customers: {
    schema: customerSchema,
    parent: null,
    deletedWithCustomer: false,
    restorable: true,
  },
  jobs: {
    schema: jobSchema,
    parent: ITS_CUSTOMER,
    deletedWithCustomer: true,
    restorable: true,
  },
  installmentPlans: {
    schema: installmentPlanSchema,
    parent: ITS_CUSTOMER,
    deletedWithCustomer: true,
    restorable: false,
  },
  installments: {
    schema: installmentSchema,
    parent: {collection: 'installmentPlans', field: 'planId'},
    deletedWithCustomer: true,
    restorable: false,
  },
  payments: {
    schema: paymentSchema,
    parent: ITS_CUSTOMER,
    deletedWithCustomer: true,
    restorable: true,
  },
  regularJobs: {
    schema: regularJobSchema,
    parent: ITS_CUSTOMER,
    deletedWithCustomer: true,
    restorable: true,
  },
  closedVisits: {
    schema: closedVisitSchema,
    parent: ITS_CUSTOMER,
    deletedWithCustomer: true,
    restorable: false,
  },
  activities: {
    schema: activitySchema,
    parent: ITS_CUSTOMER,
    deletedWithCustomer: false,
    restorable: false,
  },
} as const satisfies Record<string, CollectionFacts>;

export type Collection = keyof typeof COLLECTION_TABLE;
export const COLLECTIONS = Object.keys(COLLECTION_TABLE) as Collection[];

type Records = {
  [C in Collection]: v.InferOutput<(typeof COLLECTION_TABLE)[C]['schema']>;
};
export type RecordOf<C extends Collection> = Records[C];
/** A record without the id, owner and timestamps that all records carry. */
export type FieldsOf<C extends Collection> = Omit<
  RecordOf<C>,
  keyof typeof envelope
>;
export type Change<C extends Collection = Collection> = {
  [K in C]: {collection: K; record: RecordOf<K>};
}[C];

export type Customer = RecordOf<'customers'>;
export type Group = RecordOf<'groups'>;
export type Tag = RecordOf<'tags'>;
export type Job = RecordOf<'jobs'>;
export type JobLine = v.InferOutput<typeof jobLineSchema>;
export type Payment = RecordOf<'payments'>;
export type InstallmentPlan = RecordOf<'installmentPlans'>;
export type Installment = RecordOf<'installments'>;
export type RegularJob = RecordOf<'regularJobs'>;
export type ClosedVisit = RecordOf<'closedVisits'>;
export type Template = RecordOf<'templates'>;
export type Activity = RecordOf<'activities'>;
export type FieldChange = v.InferOutput<typeof fieldChangeSchema>;
export type Settings = FieldsOf<'settings'>;

export type Language = (typeof LANGUAGES)[number];
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export type Frequency = (typeof FREQUENCIES)[number];
export type Channel = (typeof CHANNELS)[number];
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

export function isLive(record: RecordOf<Collection>): boolean {
  return record.deletedAt === null;
}
