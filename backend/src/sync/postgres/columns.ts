import type {Collection, RecordOf} from '@ustapad/core/domain/records/records';

export type ColumnType =
  | 'uuid'
  | 'text'
  | 'integer'
  | 'bigint'
  | 'date'
  | 'timestamptz'
  | 'json'
  | 'uuid[]'
  | 'text[]';

export interface Column {
  /** As the API spells it. */
  field: string;
  /** As the table spells it. */
  name: string;
  type: ColumnType;
}

type FieldTypes<C extends Collection> = Record<
  Exclude<keyof RecordOf<C>, 'ownerId'>,
  ColumnType
>;

const envelope = {
  id: 'uuid',
  createdAt: 'timestamptz',
  updatedAt: 'timestamptz',
  deletedAt: 'timestamptz',
  stamps: 'json',
} as const;

/** A new field of a record fails to compile here. It also needs a migration. */
const FIELD_TYPES: {[C in Collection]: FieldTypes<C>} = {
  settings: {
    ...envelope,
    language: 'text',
    currency: 'text',
    reminderLeadMinutes: 'integer',
    nextReceiptNo: 'integer',
    businessName: 'text',
    businessPhone: 'text',
    businessAddress: 'text',
    iban: 'text',
    country: 'text',
    paymentTermDays: 'integer',
    termAskedAt: 'timestamptz',
    setUpAnsweredAt: 'timestamptz',
    accountHolder: 'text',
    sortCode: 'text',
    accountNumber: 'text',
    upiId: 'text',
    paymentNote: 'text',
    logoKey: 'text',
  },
  groups: {...envelope, name: 'text', color: 'text'},
  tags: {...envelope, name: 'text'},
  templates: {...envelope, name: 'text', body: 'text'},
  customers: {
    ...envelope,
    name: 'text',
    phone: 'text',
    address: 'text',
    notes: 'text',
    groupId: 'uuid',
    tagIds: 'uuid[]',
    nextAppointmentAt: 'timestamptz',
    appointmentPurpose: 'text',
    appointmentNo: 'integer',
    stopOrder: 'integer',
    contactSourceId: 'text',
    email: 'text',
    lastChannel: 'text',
  },
  jobs: {
    ...envelope,
    customerId: 'uuid',
    kind: 'text',
    date: 'date',
    description: 'text',
    amount: 'bigint',
    notes: 'text',
    dueDate: 'date',
    photoKeys: 'text[]',
    lines: 'json',
  },
  installmentPlans: {
    ...envelope,
    customerId: 'uuid',
    jobIds: 'uuid[]',
    total: 'bigint',
    count: 'integer',
    frequency: 'text',
    firstDue: 'date',
    status: 'text',
  },
  installments: {
    ...envelope,
    planId: 'uuid',
    seq: 'integer',
    dueDate: 'date',
    amount: 'bigint',
  },
  payments: {
    ...envelope,
    customerId: 'uuid',
    kind: 'text',
    date: 'date',
    amount: 'bigint',
    method: 'text',
    jobId: 'uuid',
    installmentId: 'uuid',
    note: 'text',
    receiptNo: 'integer',
    correctedAt: 'timestamptz',
    deviceName: 'text',
  },
  regularJobs: {
    ...envelope,
    customerId: 'uuid',
    description: 'text',
    price: 'bigint',
    every: 'integer',
    unit: 'text',
    time: 'text',
    note: 'text',
    status: 'text',
    firstDay: 'date',
    visitNo: 'integer',
    plannedDay: 'date',
    movedTo: 'date',
  },
  closedVisits: {
    ...envelope,
    customerId: 'uuid',
    regularJobId: 'uuid',
    visitNo: 'integer',
    plannedDay: 'date',
    day: 'date',
    time: 'text',
    work: 'text',
    listedOn: 'date',
    jobId: 'uuid',
    nextDay: 'date',
  },
  activities: {
    ...envelope,
    type: 'text',
    customerId: 'uuid',
    refId: 'uuid',
    summary: 'text',
    at: 'timestamptz',
    amountBefore: 'bigint',
    amountAfter: 'bigint',
    changes: 'json',
    deviceName: 'text',
  },
};

function snakeCase(name: string): string {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

export function tableOf(collection: Collection): string {
  return snakeCase(collection);
}

export function columnsOf(collection: Collection): Column[] {
  return Object.entries(FIELD_TYPES[collection]).map(([field, type]) => ({
    field,
    name: snakeCase(field),
    type,
  }));
}
