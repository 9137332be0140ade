import {buildSchedule} from '@ustapad/core/domain/installments/schedule';
import {
  buildLedger,
  type Ledger,
  type LedgerRecords,
} from '@ustapad/core/domain/ledger/ledger';
import type {Day, Id, Instant} from '@ustapad/core/domain/records/fields';
import type {
  Activity,
  ClosedVisit,
  Customer,
  Group,
  Installment,
  InstallmentPlan,
  Job,
  Payment,
  RecordOf,
  RegularJob,
  Tag,
  Template,
} from '@ustapad/core/domain/records/records';
import {SETTINGS_ID} from '@ustapad/core/domain/records/records';
import {defaultSettings} from '@ustapad/core/domain/settings/settings';

export const TODAY: Day = '2027-03-10';

/** Stands where a test does not care which record is pointed at. */
const SOME_ID: Id = '00000000-0000-4000-a000-ffffffffffff';
const FIRST_ENTRY = Date.parse('2020-01-01T00:00:00.000Z');

interface Envelope {
  id: Id;
  ownerId: string;
  createdAt: Instant;
  updatedAt: Instant;
  deletedAt: null;
}

let built = 0;

/** Records count as entered in the order in which a test builds them. */
function envelope(): Envelope {
  built += 1;
  const at = new Date(FIRST_ENTRY + built * 1000).toISOString();
  const id = `00000000-0000-4000-a000-${built.toString(16).padStart(12, '0')}`;
  return {id, ownerId: '', createdAt: at, updatedAt: at, deletedAt: null};
}

export function aCustomer(fields: Partial<Customer> = {}): Customer {
  return {
    ...envelope(),
    name: 'Ayşe Yılmaz',
    phone: null,
    address: null,
    notes: null,
    groupId: null,
    tagIds: [],
    nextAppointmentAt: null,
    appointmentPurpose: null,
    appointmentNo: null,
    stopOrder: null,
    contactSourceId: null,
    email: null,
    lastChannel: null,
    ...fields,
  };
}

export function aJob(fields: Partial<Job> = {}): Job {
  return {
    ...envelope(),
    customerId: SOME_ID,
    kind: 'work',
    date: '2027-01-01',
    description: 'Boiler repair',
    amount: 50_000,
    notes: null,
    dueDate: null,
    photoKeys: [],
    lines: [],
    ...fields,
  };
}

export function aPayment(fields: Partial<Payment> = {}): Payment {
  return {
    ...envelope(),
    customerId: SOME_ID,
    kind: 'payment',
    date: '2027-03-01',
    amount: 20_000,
    method: 'cash',
    jobId: null,
    installmentId: null,
    note: null,
    receiptNo: null,
    correctedAt: null,
    deviceName: null,
    ...fields,
  };
}

export function aPlan(fields: Partial<InstallmentPlan> = {}): InstallmentPlan {
  return {
    ...envelope(),
    customerId: SOME_ID,
    jobIds: [],
    total: 30_000,
    count: 3,
    frequency: 'monthly',
    firstDue: '2027-03-01',
    status: 'active',
    ...fields,
  };
}

export function anInstallment(fields: Partial<Installment> = {}): Installment {
  return {
    ...envelope(),
    planId: SOME_ID,
    seq: 1,
    dueDate: '2027-03-01',
    amount: 10_000,
    ...fields,
  };
}

export function installmentsFor(plan: InstallmentPlan): Installment[] {
  return buildSchedule(plan).map(row =>
    anInstallment({...row, planId: plan.id}),
  );
}

export function aGroup(fields: Partial<Group> = {}): Group {
  return {...envelope(), name: 'Shops', color: '#1D4ED8', ...fields};
}

export function aRegularJob(fields: Partial<RegularJob> = {}): RegularJob {
  const plannedDay = fields.plannedDay ?? TODAY;
  return {
    ...envelope(),
    customerId: SOME_ID,
    description: 'Windows',
    price: 1500,
    every: 4,
    unit: 'weeks',
    time: null,
    note: null,
    status: 'active',
    firstDay: plannedDay,
    visitNo: 1,
    plannedDay,
    movedTo: null,
    ...fields,
  };
}

export function aClosedVisit(fields: Partial<ClosedVisit> = {}): ClosedVisit {
  return {
    ...envelope(),
    customerId: SOME_ID,
    regularJobId: SOME_ID,
    visitNo: 1,
    plannedDay: TODAY,
    day: TODAY,
    time: null,
    work: 'Windows',
    listedOn: TODAY,
    jobId: SOME_ID,
    nextDay: TODAY,
    ...fields,
  };
}

export function aTag(fields: Partial<Tag> = {}): Tag {
  return {...envelope(), name: 'Boiler', ...fields};
}

export function aTemplate(fields: Partial<Template> = {}): Template {
  return {...envelope(), name: 'Reminder', body: 'Hello {name}', ...fields};
}

export function anActivity(fields: Partial<Activity> = {}): Activity {
  const record = envelope();
  return {
    ...record,
    type: 'job_added',
    customerId: SOME_ID,
    refId: SOME_ID,
    summary: '',
    at: record.createdAt,
    amountBefore: null,
    amountAfter: null,
    changes: [],
    deviceName: null,
    ...fields,
  };
}

export function someSettings(
  fields: Partial<RecordOf<'settings'>> = {},
): RecordOf<'settings'> {
  return {
    ...envelope(),
    ...defaultSettings({language: 'en', country: 'TR'}),
    id: SETTINGS_ID,
    ...fields,
  };
}

export function aLedger(
  records: Partial<LedgerRecords> = {},
  today: Day = TODAY,
): Ledger {
  return buildLedger(
    {
      customer: aCustomer(),
      jobs: [],
      payments: [],
      plans: [],
      installments: [],
      regularJobs: [],
      closedVisits: [],
      lastRemindedAt: null,
      ...records,
    },
    today,
  );
}
