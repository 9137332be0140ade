import {isLateBucket, type AgingBucket} from '../domain/ledger/aging';

// The colour of each status, on the phone and in the panel. A screen indexes
// these by status, so a status that is missing here is a type error there.

export type StatusTone = 'muted' | 'brand' | 'owed' | 'paid' | 'overdue';

type Tones = Record<string, StatusTone>;

export const BALANCE_TONES = {
  overdue: 'overdue',
  owes: 'owed',
  settled: 'muted',
  credit: 'paid',
} satisfies Tones;

export const JOB_TONES = {
  paid: 'paid',
  open: 'owed',
  overdue: 'overdue',
  inPlan: 'brand',
  refund: 'muted',
  partlyWrittenOff: 'muted',
  writtenOff: 'muted',
} satisfies Tones;

export const PLAN_TONES = {
  active: 'brand',
  completed: 'paid',
  covered: 'paid',
  cancelled: 'muted',
  rescheduled: 'muted',
  writtenOff: 'muted',
} satisfies Tones;

export const INSTALLMENT_TONES = {
  pending: 'muted',
  partial: 'owed',
  paid: 'paid',
  overdue: 'overdue',
  covered: 'paid',
  rescheduled: 'muted',
  writtenOff: 'muted',
} satisfies Tones;

export const VISIT_TONES = {
  done: 'brand',
  paid: 'paid',
  skipped: 'muted',
} satisfies Tones;

export const ACTIVITY_TONES = {
  jobs: 'owed',
  payments: 'paid',
  customers: 'brand',
  plans: 'brand',
  reminders: 'muted',
} satisfies Tones;

export const RESTORE_OUTCOME_TONES = {
  added: 'paid',
  changed: 'owed',
  deleted: 'overdue',
  kept: 'muted',
} satisfies Tones;

export const SYNC_TONES = {
  offline: 'owed',
  syncing: 'brand',
  synced: 'paid',
  refused: 'overdue',
  storageFull: 'overdue',
  serverFault: 'owed',
  appFault: 'overdue',
} satisfies Tones;

export function agingTone(bucket: AgingBucket): StatusTone {
  return isLateBucket(bucket) ? 'overdue' : 'owed';
}
