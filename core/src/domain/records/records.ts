import type * as v from 'valibot';

import {
  activitySchema,
  closedVisitSchema,
  customerSchema,
  groupSchema,
  installmentPlanSchema,
  installmentSchema,
  jobSchema,
  paymentSchema,
  regularJobSchema,
  settingsSchema,
  tagSchema,
  templateSchema,
  type ACTIVITY_TYPES,
  type CHANNELS,
  type FREQUENCIES,
  type LANGUAGES,
  type PAYMENT_METHODS,
  type envelope,
  type fieldChangeSchema,
  type jobLineSchema,
} from './schemas';

export {
  CHANNELS,
  FREQUENCIES,
  JOB_KINDS,
  LANGUAGES,
  PAYMENT_KINDS,
  PAYMENT_METHODS,
  REGULAR_JOB_STATUSES,
  REPEAT_UNITS,
} from './schemas';

/** Every device writes the account's one settings record under this id. */
export const SETTINGS_ID = '00000000-0000-4000-8000-000000000001';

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
